import { AppError } from '../../lib/errors';
import { logEntry } from '../entries/entryActions';
import { addPhotoCandidates, deleteUnusedPhotos } from './photoCleanup';

async function storeDraftPhoto(context, asset) {
  const fileName = await context.services.photoStore.importPhoto(asset).catch((error) => {
    throw new AppError('photoStore.importPhoto failed', {
      code: 'photo_import_failed',
      userMessage:
        'That photo couldn’t be added. Check that your phone has free space, or try another.',
      cause: error,
    });
  });
  await context.storage.enqueueWrite(() => addPhotoCandidates(context, [fileName]));
  return fileName;
}

/** Resolves with the file name of a draft photo for a form, or null if the user cancels. */
export async function pickPhoto(context, source) {
  const asset = await context.services.photoPicker.pickPhoto(source);
  return asset ? storeDraftPhoto(context, asset) : null;
}

/** Deletes those of a form's draft photos that were not saved. */
export function discardDraftPhotos(context, fileNames) {
  return context.storage.enqueueWrite(() => deleteUnusedPhotos(context, fileNames));
}

/** Runs at launch: removes abandoned drafts and logs a photo whose form Android destroyed. */
export async function recoverPhotos(context) {
  await context.storage.enqueueWrite(() => deleteUnusedPhotos(context));
  const asset = await context.services.photoPicker.recoverPendingPhoto();
  if (!asset) return;
  await logEntry(context, {
    type: 'photo',
    name: 'Photo',
    photoUri: await storeDraftPhoto(context, asset),
  });
}
