import { formatRatio } from '../../lib/text';
import { Card, Notice, ProgressBar, Text } from '../ui';

/** Shows the progress or the error of `useTransfer`; `children` are the buttons shown when idle. */
export function TransferFooter({ progress, errorMessage, progressLabel, children }) {
  if (progress !== null) {
    return (
      <Card gap="sm">
        <Text variant="strong">
          {progressLabel} {formatRatio(progress)}
        </Text>
        <ProgressBar label={progressLabel} ratio={progress} />
      </Card>
    );
  }
  return (
    <>
      {errorMessage && <Notice tone="red" icon="alert-circle-outline" message={errorMessage} />}
      {children}
    </>
  );
}
