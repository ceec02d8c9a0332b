import { isThemeAvailable } from '../domain/freeTier';
import { createSeededPresets } from '../domain/seedData';
import { getDefaultVolumeUnit } from '../domain/volume';
import { createUnlockError } from './billing';
import { getTimestamp, saveStateValue } from './contextHelpers';
import { runMutation } from './runMutation';

/** Applies onboarding answers in memory, so that the screens preview them before they are saved. */
export function previewSettings(context, changes) {
  context.store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

/** Keeps the seed `updatedAt`, so that the settings in a backup replace onboarding answers. */
export function completeOnboarding(context, { unitStandard }) {
  return runMutation(context, async () => {
    await saveStateValue(context, 'presets', createSeededPresets(unitStandard));
    await saveStateValue(context, 'settings', {
      ...context.store.getState().settings,
      unitStandard,
      volumeUnit: getDefaultVolumeUnit(unitStandard),
      weightUnit: unitStandard === 'std_us' ? 'lb' : 'kg',
      firstUsedAt: getTimestamp(context),
    });
  });
}

export function updateSettings(context, changes) {
  return runMutation(context, () => {
    const { settings, premium } = context.store.getState();
    if (changes.theme && !isThemeAvailable(changes.theme, premium)) {
      throw createUnlockError('themes');
    }
    return saveStateValue(context, 'settings', {
      ...settings,
      ...changes,
      updatedAt: getTimestamp(context),
    });
  });
}
