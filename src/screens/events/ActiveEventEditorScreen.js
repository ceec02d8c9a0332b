import { PlannedEndField } from '../../components/events/PlannedEndField';
import { DateTimeField, EditorScreen, FormField, TextField } from '../../components/ui';
import { useActions } from '../../hooks/useActions';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useServices } from '../../hooks/useRuntime';
import { createActiveEventSchema } from '../../lib/forms/eventForms';

export function ActiveEventEditorScreen({ route }) {
  const {
    event: { id, title, startedAt, plannedEndAt },
    entries,
  } = route.params.record;
  const actions = useActions();
  const { form, submitForm } = useEditorForm({
    schema: createActiveEventSchema(entries, useServices().clock),
    defaultValues: { title, startedAt, plannedEndAt },
    saveValues: (values) => actions.updateEvent(id, values),
  });

  return (
    <EditorScreen form={form} title="Edit this event" onSave={submitForm}>
      <FormField control={form.control} name="title" component={TextField} label="Title" />
      <FormField
        control={form.control}
        name="startedAt"
        component={DateTimeField}
        label="Started"
      />
      <FormField control={form.control} name="plannedEndAt" component={PlannedEndField} />
    </EditorScreen>
  );
}
