// A button carries everything that its tap needs, so it works after its preset has been deleted.
import { filterByType, findLatestEntry, getPresetEntryValues } from '../domain/entries';
import { findPresets } from '../domain/reminders';
import { MAX_QUICK_PRESET_COUNT } from '../domain/schemas/coPilot';
import { findPresetOfKind } from '../domain/seedData';

function createLogButton({ type, name, emoji, volumeMl, abv }) {
  return { type: 'log', label: name, entryValues: { type, name, emoji, volumeMl, abv } };
}

const createPresetButton = (preset) => createLogButton(getPresetEntryValues(preset));

export function createUndoButton({ id, eventId, at, name }) {
  return { type: 'undo', label: 'Undo', entry: { id, eventId, at, name } };
}

export function createEndEventButton(event, { atLastActivity }) {
  return { type: 'endEvent', label: 'Land', eventId: event.id, atLastActivity };
}

/** `kind` is 'water' or 'food'. */
export function createKindButton(kind, state) {
  return createPresetButton(findPresetOfKind(kind, state));
}

/** Logs outside events, so that morning water does not revive an event that was never landed. */
export function createHydrationButton(state) {
  const button = createKindButton('water', state);
  return { ...button, entryValues: { ...button.entryValues, eventId: null } };
}

export function listReminderButtons(reminder, presets) {
  return findPresets(presets, reminder.quickPresetIds).map(createPresetButton);
}

/** The likeliest next taps: the last drink again, water, then the co-pilot's and quick presets. */
export function listLikelyButtons({ record, presets, settings }) {
  const reminderPresetIds =
    record?.event.coPilotSnapshot.reminders.flatMap(({ quickPresetIds }) => quickPresetIds) ?? [];
  const presetButtons = [
    ...findPresets(presets, reminderPresetIds),
    ...presets.filter(({ quickButton }) => quickButton),
  ].map(createPresetButton);
  const lastDrink = findLatestEntry(filterByType(record?.entries ?? [], 'drink'));
  const drinkButton = lastDrink
    ? createLogButton(lastDrink)
    : presetButtons.find(({ entryValues }) => entryValues.type === 'drink');

  return [drinkButton, createKindButton('water', { presets, settings }), ...presetButtons]
    .filter(Boolean)
    .filter(
      (button, index, buttons) =>
        buttons.findIndex(({ label }) => label === button.label) === index,
    )
    .slice(0, MAX_QUICK_PRESET_COUNT);
}
