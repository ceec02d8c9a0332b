import { z } from 'zod';
import { getCoPilotGramsPerUnit } from '../../domain/alcohol';
import { findById } from '../../domain/collections';
import { DEFAULT_CO_PILOT } from '../../domain/coPilots';
import { roundHalfUp } from '../../domain/numbers';
import { MAX_MESSAGE_LENGTH } from '../../domain/schemas/common';
import {
  ALERT_KINDS,
  alertSchema,
  coPilotSnapshotSchema,
  reminderSchema,
} from '../../domain/schemas/coPilot';
import { createNameField, createTextField } from '../fieldSchemas';

const DEFAULT_THRESHOLDS = { water: 90, food: 180, near_limit: 80, over_limit: 100, time: 240 };

const messageField = createTextField({ maxLength: MAX_MESSAGE_LENGTH });

export const coPilotFormSchema = coPilotSnapshotSchema.extend({
  name: createNameField('Give your co-pilot a name'),
  reminders: z.array(reminderSchema.extend({ text: messageField })),
  alerts: z.array(alertSchema.extend({ message: messageField })),
});

/** Returns the default co-pilot's plan in the unit of `unitStandard`. */
export function createCoPilotDraft(unitStandard) {
  const gramsPerUnit = getCoPilotGramsPerUnit(unitStandard);
  const convertUnits = (units) => (units * DEFAULT_CO_PILOT.gramsPerUnit) / gramsPerUnit;
  const roundToHalf = (units) => Math.round(units * 2) / 2;
  return {
    ...DEFAULT_CO_PILOT,
    name: '',
    gramsPerUnit,
    paceUnitsPerHour: roundHalfUp(convertUnits(DEFAULT_CO_PILOT.paceUnitsPerHour)),
    startAllowanceUnits: roundToHalf(convertUnits(DEFAULT_CO_PILOT.startAllowanceUnits)),
    limitUnits: roundToHalf(convertUnits(DEFAULT_CO_PILOT.limitUnits)),
  };
}

export function createReminderDraft(id) {
  return { id, text: '', imageUri: null, intervalMin: 60, quickPresetIds: [], enabled: true };
}

/** Adds the missing alert kinds, switched off, and drops links to deleted presets and webhooks. */
export function getCoPilotFormValues(coPilot, { presets, webhooks }) {
  const alerts = ALERT_KINDS.map(
    (kind) =>
      coPilot.alerts.find((alert) => alert.kind === kind) ?? {
        id: kind,
        kind,
        thresholdValue: DEFAULT_THRESHOLDS[kind],
        message: '',
        webhookIds: [],
        enabled: false,
      },
  );
  return {
    ...coPilot,
    reminders: coPilot.reminders.map((reminder) => ({
      ...reminder,
      quickPresetIds: reminder.quickPresetIds.filter((id) => findById(presets, id)),
    })),
    alerts: alerts.map((alert) => ({
      ...alert,
      webhookIds: alert.webhookIds.filter((id) => findById(webhooks, id)),
    })),
  };
}
