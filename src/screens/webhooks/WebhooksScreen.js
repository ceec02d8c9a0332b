import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Notice,
  Pill,
  Screen,
  StackHeader,
} from '../../components/ui';
import { UndeliveredAlerts } from '../../components/webhooks/UndeliveredAlerts';
import { getUrlHost } from '../../domain/webhookRequest';
import { useAppState } from '../../hooks/useRuntime';
import { joinDetails } from '../../lib/text';
import { getWebhookStatus, WEBHOOK_CAVEAT } from '../../lib/webhookText';

export function WebhooksScreen({ navigation }) {
  const webhooks = useAppState((state) => state.webhooks);
  const deliveries = useAppState((state) => state.webhookDeliveries);
  const alerts = useAppState((state) => state.coPilots).flatMap((coPilot) => coPilot.alerts);
  const isLinked = ({ id }) =>
    alerts.some((alert) => alert.enabled && alert.webhookIds.includes(id));

  return (
    <Screen
      header={<StackHeader title="Webhooks" />}
      footer={
        <Button
          label="Add webhook"
          icon="add"
          onPress={() => navigation.navigate('WebhookEditor')}
        />
      }
    >
      {webhooks.length === 0 ? (
        <EmptyState
          mood="attentive"
          title="Let a friend know"
          message="An alert can also message someone you trust, on Discord, Slack, Telegram and more. Nothing is sent until you set it up."
        />
      ) : (
        <ListGroup footnote={WEBHOOK_CAVEAT}>
          {webhooks.map((webhook) => (
            <ListRow
              key={webhook.id}
              icon="paper-plane-outline"
              title={webhook.name}
              detail={joinDetails([webhook.method, webhook.url && getUrlHost(webhook.url)])}
              trailing={<Pill {...getWebhookStatus(webhook, deliveries)} />}
              onPress={() => navigation.navigate('WebhookEditor', { webhook })}
            />
          ))}
        </ListGroup>
      )}
      <UndeliveredAlerts />
      {!webhooks.every(isLinked) && (
        <Notice
          icon="link-outline"
          title="One more step"
          message={`No alert uses “${webhooks.find((webhook) => !isLinked(webhook)).name}” yet. Open a co-pilot, then an alert, and pick it under “Also send it to”.`}
        >
          <Button
            label="Open co-pilots"
            variant="outlined"
            isCompact
            onPress={() => navigation.navigate('CoPilots')}
          />
        </Notice>
      )}
    </Screen>
  );
}
