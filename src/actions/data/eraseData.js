// These functions run in the write queue.
import { createSeededPresets, DEFAULT_SETTINGS } from '../../domain/seedData';
import { FORMAT_VERSION_KEY } from '../../storage/formatVersion';
import { PENDING_DELETION } from '../../storage/keys';
import { EMPTY_USER_STATE } from '../../store/appStore';
import { getTimestamp, saveStateValue } from '../contextHelpers';

async function eraseAndReseed(context, settings) {
  const { jsonStore, summaryCache, historyIndex, days } = context.storage;
  const { notifier, photoStore, files } = context.services;

  await notifier.cancel((await notifier.listPending()).map(({ id }) => id));
  await notifier.dismissAll();
  historyIndex.resetMemory();
  days.resetMemory();
  const keys = (await jsonStore.listKeys()).filter(
    (key) => key !== FORMAT_VERSION_KEY && key !== PENDING_DELETION.key,
  );
  await summaryCache.invalidateAndWrite({ months: [] }, () => jsonStore.removeKeys(keys));
  await photoStore.deleteAllPhotos();
  await files.clearCache();

  await saveStateValue(context, 'settings', settings);
  await saveStateValue(context, 'presets', createSeededPresets(settings.unitStandard));
  await jsonStore.removeKeys([PENDING_DELETION.key]);
}

/** Keeps only the display choices from onboarding, because the app stays on the tabs. */
export async function eraseData(context) {
  const { store, storage } = context;
  const { unitStandard, volumeUnit, weightUnit, tone, theme, mode } = store.getState().settings;
  const settings = {
    ...DEFAULT_SETTINGS,
    unitStandard,
    volumeUnit,
    weightUnit,
    tone,
    theme,
    mode,
    firstUsedAt: getTimestamp(context),
  };

  // On a full disk the journal cannot be written, and deleting is how the user frees space.
  await storage.jsonStore
    .writeValue(PENDING_DELETION, settings)
    .catch(context.services.logger.logError);
  store.setState({ ...EMPTY_USER_STATE, settings });
  try {
    await eraseAndReseed(context, settings);
  } catch (error) {
    // The next load completes the deletion before any new data can be written.
    store.setState({ isLoaded: false, loadError: error });
    throw error;
  }
}

export async function finishInterruptedDeletion(context) {
  const settings = await context.storage.jsonStore.readValue(PENDING_DELETION);
  if (settings) await eraseAndReseed(context, settings);
}
