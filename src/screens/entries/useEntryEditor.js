import { findEntryTimeError } from '../../domain/events';
import { useActions } from '../../hooks/useActions';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppState, useServices, useSettings } from '../../hooks/useRuntime';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { entryFormSchema, getEntryFormValues } from '../../lib/forms/entryForm';
import { TIME_ERROR_MESSAGES } from '../../lib/timeErrors';
import { getEventQuery } from '../../store/historyQueries';

/** Edits `entry`, or adds one of `type` to `eventId` (null for none), timed `at` or now. */
export function useEntryEditor({ entry, eventId = entry.eventId, type = 'drink', at = null }) {
  const actions = useActions();
  const { clock } = useServices();
  const formContext = {
    settings: useSettings(),
    presets: useAppState((state) => state.presets),
    formatter: useFormatter(),
  };
  const event = useStoredQuery(getEventQuery, eventId, { enabled: eventId !== null }).data?.event;

  function saveEntry(values, canExtendEvent) {
    return entry
      ? actions.updateEntry(entry, { changes: values, canExtendEvent })
      : actions.logEntry({ ...values, eventId }, { canExtendEvent });
  }

  function saveValues(values) {
    const isTimeChanged = values.at && values.at !== entry?.at;
    const errorCode =
      isTimeChanged && findEntryTimeError({ at: values.at, event, now: clock.getNow() });
    if (!errorCode) return saveEntry(values, false);
    return {
      ok: false,
      fieldError: { name: 'at', type: errorCode, message: TIME_ERROR_MESSAGES[errorCode] },
    };
  }

  const { form, submitForm, submitWith, confirmDeletion } = useEditorForm({
    schema: entryFormSchema,
    defaultValues: getEntryFormValues(entry ?? { type, at }, formContext),
    saveValues,
  });

  return {
    form,
    submitForm,
    extendEventAndSubmit: () => submitWith((values) => saveEntry(values, true)),
    deleteEntry: () =>
      confirmDeletion(
        {
          title: `Delete “${entry.name}”?`,
          message: 'Your totals will be worked out again without it.',
        },
        () => actions.undoEntry(entry),
      ),
  };
}
