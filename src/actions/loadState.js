import { DEFAULT_SETTINGS } from '../domain/seedData';
import { ensureFormatVersion } from '../storage/formatVersion';
import { getTimestamp } from './contextHelpers';
import { finishInterruptedDeletion } from './data/eraseData';

/** The keychain is unavailable before the first unlock after a reboot; logging must still work. */
async function readLastKnownPaidStatus({ services }) {
  try {
    return await services.paidStatusStore.readIsPaid();
  } catch (error) {
    services.logger.logError(error);
    return false;
  }
}

async function readLaunchState(context) {
  const { storage, services } = context;
  await ensureFormatVersion(storage.jsonStore);
  await finishInterruptedDeletion(context);
  // On a full disk the move stays journalled and the app still opens.
  await storage.days.recoverInterruptedMove().catch(services.logger.logError);

  const [state, active, premium] = await Promise.all([
    storage.state.readState(),
    storage.events.readActiveRecord(),
    readLastKnownPaidStatus(context),
  ]);
  // Onboarding could not be saved over unreadable settings, so it is skipped.
  const firstUsedAt = state.unreadableKeys.includes('settings') ? getTimestamp(context) : null;
  return {
    settings: { ...DEFAULT_SETTINGS, firstUsedAt },
    ...state.storedState,
    activeRecord: active.activeRecord,
    unreadableKeys: [...state.unreadableKeys, ...active.unreadableKeys],
    premium,
  };
}

/** Runs in the write queue. */
export async function ensureStateLoaded(context) {
  if (context.store.getState().isLoaded) return;
  try {
    context.store.setState({
      ...(await readLaunchState(context)),
      isLoaded: true,
      loadError: null,
    });
  } catch (error) {
    context.store.setState({ loadError: error });
    throw error;
  }
}

export function loadState(context) {
  return context.storage.enqueueWrite(() => ensureStateLoaded(context));
}
