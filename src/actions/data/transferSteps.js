/** Runs `steps` in order and reports the completed ratio (0-1) whenever its percentage changes. */
export async function runSteps(steps, onProgress) {
  let reportedPercent = 0;
  for (const [index, runStep] of steps.entries()) {
    await runStep();
    const percent = Math.floor(((index + 1) / steps.length) * 100);
    // Awaited, so that a screen can draw a frame between synchronous steps.
    if (percent > reportedPercent) await onProgress?.(percent / 100);
    reportedPercent = percent;
  }
}

/** One damaged record must not stop a transfer: calls `onSkip` for it and resolves with null. */
export async function skipUnreadableRecord(operation, onSkip) {
  try {
    return await operation();
  } catch (error) {
    if (error.code !== 'record_unreadable') throw error;
    onSkip();
    return null;
  }
}
