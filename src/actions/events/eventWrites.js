// Steps shared by the event and entry actions. All of them run in the write queue.
import { listRecordPhotos } from '../../domain/photos';
import { AppError } from '../../lib/errors';
import { getEventQuery } from '../../store/historyQueries';
import { getNow, refreshQueries } from '../contextHelpers';
import { removeOutdatedBanners } from '../notifications/banners';
import { requestStatusNotification } from '../notifications/statusRequest';
import { writeAndReleasePhotos } from '../photos/photoCleanup';

export async function readEventRecord(context, eventId) {
  const { activeRecord } = context.store.getState();
  const record =
    activeRecord?.event.id === eventId
      ? activeRecord
      : await context.storage.events.readRecord(eventId);
  if (record) return record;
  throw new AppError(`No event with id ${eventId}`, {
    code: 'event_missing',
    userMessage: 'That event has been deleted.',
  });
}

/** Updates memory after a write. `record` is null for a deleted event. */
function publishRecord(context, eventId, record) {
  const isActive = record?.event.state === 'active';
  if (isActive || context.store.getState().activeRecord?.event.id === eventId) {
    context.store.setState({ activeRecord: isActive ? record : null, now: getNow(context) });
    removeOutdatedBanners(context);
    requestStatusNotification(context);
  }
  context.queryClient.setQueryData(getEventQuery(context.storage, eventId).queryKey, record);
  refreshQueries(context);
}

export function saveEventRecord(context, record, previousRecord) {
  const eventId = record.event.id;
  const photos = {
    eventId,
    previousFileNames: listRecordPhotos(previousRecord),
    fileNames: listRecordPhotos(record),
  };
  return writeAndReleasePhotos(context, photos, async () => {
    await context.storage.events.writeRecord(record, previousRecord);
    publishRecord(context, eventId, record);
  });
}

export function removeEventRecord(context, record) {
  const eventId = record.event.id;
  const photos = { eventId, previousFileNames: listRecordPhotos(record), fileNames: [] };
  return writeAndReleasePhotos(context, photos, async () => {
    await context.storage.events.removeRecord(record);
    publishRecord(context, eventId, null);
  });
}
