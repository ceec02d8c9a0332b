import pLimit from 'p-limit';
import { createStorage } from '../storage/createStorage';
import { createAppStore } from '../store/appStore';
import { createQueryClient } from '../store/queryClient';
import * as activityActions from './activities/activityActions';
import { dismissCelebration, refreshProgress } from './activities/refreshProgress';
import { waitUntilIdle } from './backgroundTasks';
import { purchaseUnlock, refreshPaidStatus, restoreUnlock } from './billing';
import * as coPilotActions from './coPilots';
import { deleteAllData } from './data/deleteAllData';
import { exportData } from './data/exportData';
import { importBackup, pickBackup } from './data/importData';
import * as entryActions from './entries/entryActions';
import * as eventActions from './events/eventActions';
import { startLifecycle } from './lifecycle';
import { loadState } from './loadState';
import { dismissBanner } from './notifications/banners';
import { handleNotificationAction } from './notifications/handleNotificationAction';
import { createNotificationState } from './notifications/notificationState';
import * as permissionActions from './notifications/permissions';
import { discardDraftPhotos, pickPhoto } from './photos/photoActions';
import * as presetActions from './presets';
import { refreshState } from './runMutation';
import * as settingsActions from './settings';
import { shareCard } from './shareCard';
import * as toastActions from './toast';
import * as webhookActions from './webhooks/webhookActions';

const ACTIONS = {
  ...activityActions,
  ...coPilotActions,
  ...entryActions,
  ...eventActions,
  ...permissionActions,
  ...presetActions,
  ...settingsActions,
  ...toastActions,
  ...webhookActions,
  deleteAllData,
  discardDraftPhotos,
  dismissBanner,
  dismissCelebration,
  exportData,
  handleNotificationAction,
  importBackup,
  loadState,
  pickBackup,
  pickPhoto,
  purchaseUnlock,
  refreshPaidStatus,
  refreshProgress,
  refreshState,
  restoreUnlock,
  shareCard,
  startLifecycle,
  waitUntilIdle,
};

/** Builds the app's state and actions from `services`, outside React. */
export function createRuntime(services) {
  const context = {
    services,
    storage: createStorage(services),
    store: createAppStore(services),
    queryClient: createQueryClient(),
    notifications: createNotificationState(),
    enqueueProgressRefresh: pLimit(1),
    inFlightDeliveryIds: new Set(),
    backgroundTasks: new Set(),
    timers: new Map(),
  };
  const actions = Object.fromEntries(
    Object.entries(ACTIONS).map(([name, action]) => [name, (...args) => action(context, ...args)]),
  );
  return {
    actions,
    store: context.store,
    storage: context.storage,
    queryClient: context.queryClient,
  };
}
