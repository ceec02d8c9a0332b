import { useWatch } from 'react-hook-form';
import { LiveUnits, StrengthField, VolumeField } from '../../components/entries/DrinkInputs';
import {
  Chip,
  EditorScreen,
  Field,
  FormField,
  Grid,
  ListGroup,
  SegmentedControl,
  SwitchRow,
  TextField,
} from '../../components/ui';
import { useActions } from '../../hooks/useActions';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useSettings } from '../../hooks/useRuntime';
import { getPresetFormValues, PRESET_EMOJIS, presetFormSchema } from '../../lib/forms/presetForm';
import { ENTRY_TYPE_LABELS } from '../../lib/labels';
import { DRINK_SIZES_ML, getWaterSizesMl } from '../../lib/servings';

const KIND_OPTIONS = Object.keys(PRESET_EMOJIS).map((kind) => ({
  value: kind,
  label: ENTRY_TYPE_LABELS[kind].label,
}));

function EmojiField({ emojis, value, onChange }) {
  const columnCount = useIsNarrow() ? 4 : 6;
  return (
    <Field label="Symbol">
      <Grid
        role="radiogroup"
        aria-label="Symbol"
        items={emojis}
        columnCount={columnCount}
        renderItem={(emoji) => (
          <Chip
            role="radio"
            isFlexible
            label={emoji}
            textVariant="heading"
            isSelected={emoji === value}
            onPress={() => onChange(emoji)}
          />
        )}
      />
    </Field>
  );
}

export function PresetEditorScreen({ route }) {
  const preset = route.params?.preset ?? {};
  const actions = useActions();
  const settings = useSettings();
  const { form, submitForm, confirmDeletion } = useEditorForm({
    schema: presetFormSchema,
    defaultValues: getPresetFormValues(preset, { settings, formatter: useFormatter() }),
    saveValues: (values) => actions.savePreset({ ...values, id: preset.id }),
  });
  const { control } = form;
  const { kind, volume, abv } = useWatch({ control });
  const deletePreset = () =>
    confirmDeletion(
      { title: `Delete “${preset.name}”?`, message: 'What you’ve logged with it is kept.' },
      () => actions.deletePreset(preset.id),
    );

  function changeKind(nextKind) {
    form.setValue('kind', nextKind, { shouldDirty: true });
    form.setValue('emoji', PRESET_EMOJIS[nextKind][0]);
    form.clearErrors();
  }

  return (
    <EditorScreen
      form={form}
      title={preset.id ? 'Edit preset' : 'New preset'}
      onSave={submitForm}
      onDelete={preset.id && deletePreset}
      footer={kind === 'drink' && <LiveUnits volume={volume} abv={abv} />}
    >
      <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={changeKind} />
      <FormField
        control={control}
        name="name"
        component={TextField}
        label="Name"
        placeholder="The usual"
      />
      {kind !== 'food' && (
        <FormField
          control={control}
          name="volume"
          component={VolumeField}
          sizesMl={
            kind === 'drink'
              ? DRINK_SIZES_ML[settings.unitStandard]
              : getWaterSizesMl(settings.volumeUnit)
          }
        />
      )}
      {kind === 'drink' && <FormField control={control} name="abv" component={StrengthField} />}
      <FormField
        control={control}
        name="emoji"
        component={EmojiField}
        emojis={PRESET_EMOJIS[kind]}
      />
      <ListGroup>
        <FormField
          control={control}
          name="quickButton"
          component={SwitchRow}
          icon="grid-outline"
          title="Quick button"
          detail="Show it on Now during an event"
        />
      </ListGroup>
    </EditorScreen>
  );
}
