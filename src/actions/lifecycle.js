import { shallow } from 'zustand/vanilla/shallow';
import { floorToMinute, MS_PER_MINUTE } from '../domain/dates';
import { runInBackground } from './backgroundTasks';
import { refreshPaidStatus } from './billing';
import { getNow } from './contextHelpers';
import { removeExpiredBanners, showDueBanners } from './notifications/banners';
import { recoverPhotos } from './photos/photoActions';
import { refreshState } from './runMutation';
import { cancelAllTimers, cancelTimer, setTimer } from './timers';
import { processWebhookQueue } from './webhooks/processWebhookQueue';

function handleMinuteTick(context) {
  const dueAt = floorToMinute(getNow(context)) + MS_PER_MINUTE;
  setTimer(context, { name: 'minuteTick', dueAt }, () => {
    runInBackground(context, handleMinuteTick(context));
  });
  removeExpiredBanners(context);
  // Precedes the refresh, which drops items that are due from the schedule.
  showDueBanners(context);
  return refreshState(context);
}

async function enterForeground(context) {
  const { services, store, notifications } = context;
  const locale = services.localization.getLocale();
  if (!shallow(locale, store.getState().locale)) store.setState({ locale });
  notifications.shouldRescheduleAll = services.systemSettings.canAlarmsBeStale;

  await handleMinuteTick(context);
  await refreshPaidStatus(context);
}

async function handleLaunch(context) {
  await enterForeground(context);
  await recoverPhotos(context);
  // Removes copies of backups and cards. A sync in progress needs its picture copies until it ends.
  await context.notifications.enqueueSync(context.services.files.clearCache);
}

async function leaveForeground(context) {
  cancelTimer(context, 'minuteTick');
  // Sends the deliveries held for Undo before JavaScript is suspended.
  await processWebhookQueue(context);
}

/** Loads the state and keeps it current while screens are mounted. Returns a stop function. */
export function startLifecycle(context) {
  const { appState, network } = context.services;
  const unsubscribeFromAppState = appState.subscribe((isActive) =>
    runInBackground(context, isActive ? enterForeground(context) : leaveForeground(context)),
  );
  const unsubscribeFromNetwork = network.subscribe(() =>
    runInBackground(context, processWebhookQueue(context)),
  );
  runInBackground(context, handleLaunch(context));

  return () => {
    unsubscribeFromAppState();
    unsubscribeFromNetwork();
    cancelAllTimers(context);
  };
}
