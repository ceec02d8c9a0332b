import { useWatch } from 'react-hook-form';
import { LiveUnits } from '../../components/entries/DrinkInputs';
import { EntryTypeField, FIELDS_BY_TYPE } from '../../components/entries/EntryFields';
import { PastTimeField } from '../../components/entries/PastTimeField';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { Button, DateTimeField, Divider, EditorScreen, FormField } from '../../components/ui';
import { ENTRY_TYPE_LABELS } from '../../lib/labels';
import { useEntryEditor } from './useEntryEditor';

const EXTEND_LABELS = {
  entry_before_start: 'Move the start back and save',
  entry_after_end: 'Move the end later and save',
};

export function EntryEditorScreen({ route }) {
  const { entry, at } = route.params;
  const { form, submitForm, extendEventAndSubmit, deleteEntry } = useEntryEditor(route.params);
  const photoPicker = usePhotoPicker();
  const [type, drink] = useWatch({ control: form.control, name: ['type', 'drink'] });
  const TypeFields = FIELDS_BY_TYPE[type];
  const typeLabel = ENTRY_TYPE_LABELS[type].label.toLowerCase();
  const extendLabel = EXTEND_LABELS[form.formState.errors.at?.type];

  return (
    <EditorScreen
      form={form}
      title={entry ? `Edit ${typeLabel}` : 'Add entry'}
      saveLabel={entry ? 'Save' : `Log ${typeLabel}`}
      onSave={submitForm}
      onDelete={entry && deleteEntry}
      footer={
        extendLabel ? (
          <Button label={extendLabel} variant="outlined" isCompact onPress={extendEventAndSubmit} />
        ) : (
          type === 'drink' && <LiveUnits {...drink} />
        )
      }
    >
      {!entry && (
        <>
          <FormField control={form.control} name="type" component={EntryTypeField} />
          <Divider />
        </>
      )}
      <TypeFields form={form} photoPicker={photoPicker} />
      {entry || at ? (
        <FormField control={form.control} name="at" component={DateTimeField} label="When" />
      ) : (
        <FormField
          control={form.control}
          name="at"
          component={PastTimeField}
          label="When"
          offsetsMinutes={[15, 30]}
        />
      )}
    </EditorScreen>
  );
}
