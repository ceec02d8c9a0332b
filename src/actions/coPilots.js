import { findById, removeById, upsertById } from '../domain/collections';
import { createCoPilotSnapshot } from '../domain/coPilots';
import { listReminderPhotos } from '../domain/photos';
import { assertCanAddItem } from './billing';
import { getTimestamp, saveStateValue } from './contextHelpers';
import { saveRecordWithAlerts } from './events/limitAlerts';
import { writeAndReleasePhotos } from './photos/photoCleanup';
import { runMutation } from './runMutation';

function saveCoPilots(context, coPilots) {
  const previousFileNames = context.store.getState().coPilots.flatMap(listReminderPhotos);
  const photos = { previousFileNames, fileNames: coPilots.flatMap(listReminderPhotos) };
  return writeAndReleasePhotos(context, photos, () =>
    saveStateValue(context, 'coPilots', coPilots),
  );
}

/** Updates the custom co-pilot `values.id`, or else creates one. Resolves with the co-pilot. */
export function saveCoPilot(context, values) {
  return runMutation(context, async () => {
    const { coPilots } = context.store.getState();
    const isNew = !findById(coPilots, values.id);
    if (isNew) assertCanAddItem(context, 'coPilots');

    const id = isNew ? context.services.random.createId() : values.id;
    const coPilot = { ...values, id, builtIn: false, updatedAt: getTimestamp(context) };
    await saveCoPilots(context, upsertById(coPilots, coPilot));
    return coPilot;
  });
}

export function deleteCoPilot(context, coPilotId) {
  return runMutation(context, () =>
    saveCoPilots(context, removeById(context.store.getState().coPilots, coPilotId)),
  );
}

/** Replaces the active event's snapshot. A changed limit can fire or revert its limit alerts. */
export function applyCoPilotToActiveEvent(context, coPilot) {
  return runMutation(context, async () => {
    const { activeRecord } = context.store.getState();
    if (activeRecord?.event.coPilotId !== coPilot.id) return;

    const event = {
      ...activeRecord.event,
      coPilotSnapshot: createCoPilotSnapshot(coPilot),
      updatedAt: getTimestamp(context),
    };
    await saveRecordWithAlerts(context, {
      record: { ...activeRecord, event },
      previousRecord: activeRecord,
    });
  });
}
