import { Button, EmptyState, Screen } from '../ui';

export function FailureView({ title, message, actionLabel, onAction }) {
  return (
    <Screen footer={<Button label={actionLabel} onPress={onAction} />}>
      <EmptyState mood="concerned" title={title} message={message} />
    </Screen>
  );
}
