import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AlertFields } from '../../components/coPilots/AlertFields';
import { PlanFields } from '../../components/coPilots/PlanFields';
import { ReminderFields } from '../../components/coPilots/ReminderFields';
import { ChipSelect, EditorScreen, FormField, TextField } from '../../components/ui';
import { useActions } from '../../hooks/useActions';
import { useConfirm } from '../../hooks/useConfirm';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useRuntime } from '../../hooks/useRuntime';
import {
  coPilotFormSchema,
  createCoPilotDraft,
  getCoPilotFormValues,
} from '../../lib/forms/coPilotForm';
import { TONE_OPTIONS } from '../../lib/labels';

const TONE_CHOICES = [
  { value: null, label: 'Same as the app' },
  ...TONE_OPTIONS.map(({ value, label }) => ({ value, label })),
];

function getInitialCoPilot({ coPilot, isCopy }, settings) {
  if (!coPilot) return createCoPilotDraft(settings.unitStandard);
  return isCopy ? { ...coPilot, name: `${coPilot.name} copy` } : coPilot;
}

export function CoPilotEditorScreen({ route: { params = {} } }) {
  const actions = useActions();
  const { store } = useRuntime();
  const requestConfirmation = useConfirm();
  const editedId = params.isCopy ? undefined : params.coPilot?.id;
  const [defaultValues] = useState(() =>
    getCoPilotFormValues(getInitialCoPilot(params, store.getState().settings), store.getState()),
  );

  async function saveValues(values) {
    const result = await actions.saveCoPilot({ ...values, id: editedId });
    const activeEvent = store.getState().activeRecord?.event;
    if (!result.ok || activeEvent?.coPilotId !== result.value.id) return result;

    const prompt = {
      title: 'Use these changes now?',
      message: `“${activeEvent.title}” is flying with this co-pilot.`,
      confirmLabel: 'Apply now',
      cancelLabel: 'From the next event',
    };
    return (await requestConfirmation(prompt))
      ? actions.applyCoPilotToActiveEvent(result.value)
      : result;
  }

  const { form, submitForm, confirmDeletion } = useEditorForm({
    schema: coPilotFormSchema,
    defaultValues,
    saveValues,
  });
  const { control } = form;
  const coPilot = useWatch({ control });
  const deleteCoPilot = () =>
    confirmDeletion(
      { title: `Delete “${defaultValues.name}”?`, message: 'Events that used it are kept.' },
      () => actions.deleteCoPilot(editedId),
    );

  return (
    <EditorScreen
      form={form}
      title={editedId ? 'Edit co-pilot' : 'New co-pilot'}
      onSave={submitForm}
      onDelete={editedId && deleteCoPilot}
    >
      <FormField
        control={control}
        name="name"
        component={TextField}
        label="Name"
        placeholder="Work drinks"
      />
      <PlanFields control={control} coPilot={coPilot} />
      <FormField
        control={control}
        name="tone"
        component={ChipSelect}
        label="Tone"
        options={TONE_CHOICES}
      />
      <ReminderFields control={control} coPilot={coPilot} />
      <AlertFields control={control} coPilot={coPilot} />
    </EditorScreen>
  );
}
