import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useRuntime, useServices } from '../../hooks/useRuntime';
import { getUserMessage, isInputError } from '../../lib/errors';

const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/**
 * Runs one step of an export or import. `runTransfer(operation)` calls `operation(onProgress)`.
 * `progress` is 0-1 while it runs and null otherwise.
 */
export function useTransfer() {
  const { logger } = useServices();
  const { actions } = useRuntime();
  const runExclusive = useExclusiveTask();
  const [progress, setProgress] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  usePreventRemove(progress !== null, () =>
    actions.showToast({ message: 'One moment, nearly done' }),
  );

  function reportProgress(ratio) {
    setProgress(ratio);
    return waitForFrame();
  }

  async function runOperation(operation) {
    setErrorMessage(null);
    try {
      await reportProgress(0);
      await operation(reportProgress);
    } catch (error) {
      if (!isInputError(error)) logger.logError(error);
      setErrorMessage(getUserMessage(error));
    } finally {
      setProgress(null);
    }
  }

  return {
    progress,
    errorMessage,
    runTransfer: (operation) => runExclusive(() => runOperation(operation)),
  };
}
