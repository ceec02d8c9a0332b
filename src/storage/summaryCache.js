import { listYears } from '../domain/dates';
import { SUMMARY_VERSION } from '../domain/schemas/summary';
import { getSummaryDescriptor } from './keys';

/** Summaries are removed before a write that affects them and rebuilt when missing or damaged. */
export function createSummaryCache({ jsonStore, enqueueWrite, logger }) {
  let historyRevision = 0;

  /** Removes the summaries of `months`, then calls `writeHistory`. Runs in the write queue. */
  async function invalidateAndWrite({ months, affectsEventTotals }, writeHistory) {
    const periods = affectsEventTotals ? [...months, ...listYears(months), 'lifetime'] : months;
    try {
      await jsonStore.removeKeys(periods.map((period) => getSummaryDescriptor(period).key));
      await writeHistory();
    } finally {
      historyRevision += 1;
    }
  }

  /**
   * Builds outside the write queue, so that a rebuild never delays a tap, and stores the result
   * only if history did not change meanwhile. Calling it from a queued write would deadlock.
   */
  async function readOrBuildSummary(period, buildSummary) {
    const descriptor = getSummaryDescriptor(period);
    const stored = await jsonStore.readValue(descriptor);
    if (stored) return stored.summary;

    const revisionAtStart = historyRevision;
    const summary = await buildSummary();
    // A failed cache write is only logged: history must stay readable on a full disk.
    await enqueueWrite(async () => {
      if (historyRevision === revisionAtStart) {
        await jsonStore.writeValue(descriptor, { version: SUMMARY_VERSION, summary });
      }
    }).catch(logger.logError);
    return summary;
  }

  return { invalidateAndWrite, readOrBuildSummary };
}
