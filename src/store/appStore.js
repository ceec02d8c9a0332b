import { createStore } from 'zustand/vanilla';
import { createSeededPresets, DEFAULT_SETTINGS } from '../domain/seedData';

/** The part of the state that "Delete all data" resets. */
export const EMPTY_USER_STATE = {
  settings: DEFAULT_SETTINGS,
  presets: createSeededPresets(DEFAULT_SETTINGS.unitStandard),
  // Custom co-pilots only; the built-in ones are constants.
  coPilots: [],
  webhooks: [],
  webhookDeliveries: [],
  activeRecord: null,
  unreadableKeys: [],
  progress: null,
  progressError: null,
  toast: null,
  banners: [],
  celebration: null,
};

export function canSystemDeliver({ notifPermission, isSchedulingFailed }) {
  return notifPermission === 'granted' && !isSchedulingFailed;
}

export function createAppStore({ clock, localization }) {
  return createStore(() => ({
    ...EMPTY_USER_STATE,
    isLoaded: false,
    loadError: null,
    now: clock.getNow(),
    locale: localization.getLocale(),
    premium: false,
    notifPermission: 'unknown',
    isSchedulingFailed: false,
  }));
}
