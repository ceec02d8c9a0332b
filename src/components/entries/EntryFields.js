import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useSettings } from '../../hooks/useRuntime';
import { ENTRY_TYPE_LABELS } from '../../lib/labels';
import { FOOD_NAMES, getWaterSizesMl, TRANSPORT_NAMES } from '../../lib/servings';
import { PhotoField } from '../photos/PhotoField';
import { StickerField } from '../stickers/StickerField';
import { Chip, ChipSelect, Column, FormField, Grid, TextField } from '../ui';
import { DrinkFields } from './DrinkFields';
import { VolumeField } from './DrinkInputs';

export function EntryTypeField({ value, onChange }) {
  const isNarrow = useIsNarrow();
  return (
    <Grid
      role="radiogroup"
      aria-label="Type"
      items={Object.entries(ENTRY_TYPE_LABELS)}
      columnCount={3}
      renderItem={([type, { label, icon }]) => (
        <Chip
          role="radio"
          isFlexible
          label={label}
          icon={isNarrow ? null : icon}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      )}
    />
  );
}

function SuggestedNameField({ suggestions, label, ...props }) {
  return (
    <Column gap="md">
      <ChipSelect
        label={label}
        options={suggestions.map((name) => ({ value: name, label: name }))}
        value={props.value}
        onChange={props.onChange}
        isFlexible
      />
      <TextField label="Name" {...props} />
    </Column>
  );
}

function WaterFields({ form }) {
  const { volumeUnit } = useSettings();
  return (
    <FormField
      control={form.control}
      name="water.volume"
      component={VolumeField}
      sizesMl={getWaterSizesMl(volumeUnit)}
    />
  );
}

function FoodFields({ form }) {
  return (
    <FormField
      control={form.control}
      name="food.name"
      component={SuggestedNameField}
      label="What did you eat?"
      suggestions={FOOD_NAMES}
    />
  );
}

function NoteFields({ form }) {
  return (
    <>
      <FormField
        control={form.control}
        name="note.text"
        component={TextField}
        label="What happened?"
        placeholder="A funny moment, a name, a song…"
        multiline
      />
      <FormField control={form.control} name="note.stickerId" component={StickerField} />
    </>
  );
}

function PhotoFields({ form, photoPicker }) {
  return (
    <>
      <FormField
        control={form.control}
        name="photo.photoUri"
        component={PhotoField}
        label="Picture"
        picker={photoPicker}
      />
      <FormField
        control={form.control}
        name="photo.text"
        component={TextField}
        label="Caption (optional)"
      />
    </>
  );
}

function TransportFields({ form }) {
  return (
    <>
      <FormField
        control={form.control}
        name="transport.name"
        component={SuggestedNameField}
        label="How are you travelling?"
        suggestions={TRANSPORT_NAMES}
      />
      <FormField
        control={form.control}
        name="transport.text"
        component={TextField}
        label="Details (optional)"
        placeholder="Where to, and who with"
      />
    </>
  );
}

export const FIELDS_BY_TYPE = {
  drink: DrinkFields,
  water: WaterFields,
  food: FoodFields,
  note: NoteFields,
  photo: PhotoFields,
  transport: TransportFields,
};
