import { findById, removeById, upsertById } from '../domain/collections';
import { assertCanAddItem } from './billing';
import { getTimestamp, saveStateValue } from './contextHelpers';
import { runMutation } from './runMutation';

/** Stores `presets` in the given order, renumbering those whose index changed. */
function savePresets(context, presets) {
  const updatedAt = getTimestamp(context);
  const orderedPresets = presets.map((preset, order) =>
    preset.order === order ? preset : { ...preset, order, updatedAt },
  );
  return saveStateValue(context, 'presets', orderedPresets);
}

/** Updates the preset `values.id`, or else appends a new one. */
export function savePreset(context, values) {
  return runMutation(context, () => {
    const { presets } = context.store.getState();
    const storedPreset = findById(presets, values.id);
    if (!storedPreset) assertCanAddItem(context, 'presets');

    const id = storedPreset?.id ?? context.services.random.createId();
    return savePresets(
      context,
      upsertById(presets, { ...storedPreset, ...values, id, updatedAt: getTimestamp(context) }),
    );
  });
}

export function deletePreset(context, presetId) {
  return runMutation(context, () =>
    savePresets(context, removeById(context.store.getState().presets, presetId)),
  );
}

export function movePreset(context, presetId, targetIndex) {
  return runMutation(context, () => {
    const { presets } = context.store.getState();
    const reorderedPresets = removeById(presets, presetId);
    reorderedPresets.splice(targetIndex, 0, findById(presets, presetId));
    return savePresets(context, reorderedPresets);
  });
}
