import { findById } from '../../domain/collections';
import { isQueued, isUndelivered } from '../../domain/webhookDelivery';
import { useActions } from '../../hooks/useActions';
import { useAppState } from '../../hooks/useRuntime';
import { describeResult, getDeliveryStatus } from '../../lib/webhookText';
import { Button, Notice, Row } from '../ui';

function DeliveryNotice({ delivery, webhook }) {
  const actions = useActions();
  const { label, tone } = getDeliveryStatus(delivery);
  const hasResult = delivery.status !== null || delivery.errorCode !== null;
  const sentences = [
    `Your ${delivery.values.time} alert hasn’t reached them.`,
    hasResult && describeResult(delivery),
    isQueued(delivery) && 'It will be sent as soon as it can.',
  ];
  return (
    <Notice
      tone={tone}
      icon="paper-plane-outline"
      title={`${webhook.name}: ${label}`}
      message={sentences.filter(Boolean).join(' ')}
    >
      {!isQueued(delivery) && (
        <Row gap="sm">
          {delivery.errorCode !== 'expired' && (
            <Button
              label="Retry"
              variant="outlined"
              isCompact
              isFlexible
              onPress={() => actions.retryDelivery(delivery.id)}
            />
          )}
          <Button
            label="Dismiss"
            variant="outlined"
            isCompact
            isFlexible
            onPress={() => actions.dismissDelivery(delivery.id)}
          />
        </Row>
      )}
    </Notice>
  );
}

export function UndeliveredAlerts() {
  const webhooks = useAppState((state) => state.webhooks);
  const deliveries = useAppState((state) => state.webhookDeliveries);
  return deliveries.filter(isUndelivered).map((delivery) => {
    const webhook = findById(webhooks, delivery.webhookId);
    return webhook && <DeliveryNotice key={delivery.id} delivery={delivery} webhook={webhook} />;
  });
}
