import { z } from 'zod';
import { coPilotSchema } from '../domain/schemas/coPilot';
import { presetSchema } from '../domain/schemas/preset';
import { settingsSchema } from '../domain/schemas/settings';
import { deliverySchema, webhookSchema } from '../domain/schemas/webhook';

const DESCRIPTORS = [
  { key: 'settings', schema: settingsSchema },
  { key: 'presets', schema: z.array(presetSchema) },
  { key: 'coPilots', schema: z.array(coPilotSchema) },
  { key: 'webhooks', schema: z.array(webhookSchema) },
  { key: 'webhookDeliveries', schema: z.array(deliverySchema), isDerived: true },
];

/** The small values that are read at launch and mirrored in the store under the same names. */
export function createStateRepository(jsonStore) {
  /** Returns `{ storedState, unreadableKeys }`; `storedState` omits missing and unreadable keys. */
  async function readState() {
    const { values, unreadableKeys } = await jsonStore.readMany(DESCRIPTORS);
    const pairs = DESCRIPTORS.map(({ key }, index) => [key, values[index]]);
    return {
      storedState: Object.fromEntries(pairs.filter(([, value]) => value !== null)),
      unreadableKeys,
    };
  }

  const writeValue = (key, value) =>
    jsonStore.writeValue(
      DESCRIPTORS.find((descriptor) => descriptor.key === key),
      value,
    );

  return { readState, writeValue };
}
