import { LandedEventLoader } from '../../components/events/LandedEventLoader';
import { ReviewFields } from '../../components/events/ReviewFields';
import { DateTimeField, EditorScreen, FormField, TextField } from '../../components/ui';
import { useActions } from '../../hooks/useActions';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useServices } from '../../hooks/useRuntime';
import { createEventEditorSchema } from '../../lib/forms/eventForms';

function EventForm({ record }) {
  const actions = useActions();
  const { id, title, startedAt, endedAt, ratings, notes, coverUri } = record.event;
  const { form, submitForm } = useEditorForm({
    schema: createEventEditorSchema(record.entries, useServices().clock),
    defaultValues: { title, startedAt, endedAt, ratings, notes, coverUri },
    saveValues: (values) => actions.updateEvent(id, values),
  });

  return (
    <EditorScreen form={form} title="Edit event" onSave={submitForm}>
      <FormField control={form.control} name="title" component={TextField} label="Title" />
      <FormField control={form.control} name="startedAt" component={DateTimeField} label="Start" />
      <FormField control={form.control} name="endedAt" component={DateTimeField} label="End" />
      <ReviewFields control={form.control} />
    </EditorScreen>
  );
}

export function EventEditorScreen({ route }) {
  return (
    <LandedEventLoader eventId={route.params.eventId} title="Edit event">
      {(record) => <EventForm record={record} />}
    </LandedEventLoader>
  );
}
