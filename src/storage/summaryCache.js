import { getMonthSummaryDescriptor, getYearSummaryDescriptor, LIFETIME_SUMMARY } from './keys';

/** Summaries are removed before a write that affects them and rebuilt when missing or damaged. */
export function createSummaryCache({ jsonStore, enqueueWrite, logger }) {
  let historyRevision = 0;

  /** Removes the summaries of `months`, then calls `writeHistory`. Runs in the write queue. */
  async function invalidateAndWrite({ months, affectsEventTotals }, writeHistory) {
    const descriptors = months.map(getMonthSummaryDescriptor);
    if (affectsEventTotals) {
      descriptors.push(
        LIFETIME_SUMMARY,
        ...months.map((month) => getYearSummaryDescriptor(month.slice(0, 4))),
      );
    }
    try {
      await jsonStore.removeKeys([...new Set(descriptors.map(({ key }) => key))]);
      await writeHistory();
    } finally {
      historyRevision += 1;
    }
  }

  /**
   * Builds outside the write queue, so that a rebuild never delays a tap, and stores the result
   * only if history did not change meanwhile. Calling it from a queued write would deadlock.
   */
  async function readOrBuild(descriptor, buildSummary) {
    const cachedSummary = await jsonStore.readValue(descriptor);
    if (cachedSummary) return cachedSummary;

    const revisionAtStart = historyRevision;
    const summary = await buildSummary();
    // A failed cache write is only logged: history must stay readable on a full disk.
    await enqueueWrite(async () => {
      if (historyRevision === revisionAtStart) await jsonStore.writeValue(descriptor, summary);
    }).catch(logger.logError);
    return summary;
  }

  return { invalidateAndWrite, readOrBuild };
}
