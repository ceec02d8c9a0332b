import { buildWebhookRequest } from '../../domain/webhookRequest';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { getTestValues } from '../../lib/webhookText';
import { Card, Section, Text } from '../ui';

/** `webhook` is undefined while the form is invalid. */
export function RequestPreview({ webhook }) {
  const formatter = useFormatter();
  const { clock } = useServices();
  const request =
    webhook && buildWebhookRequest({ webhook, values: getTestValues(formatter, clock.getNow()) });
  return (
    <Section title="Preview">
      <Card gap="sm">
        {request && (
          <Text variant="label">
            {request.method} {request.url}
          </Text>
        )}
        <Text variant="detail" color="foregroundSecondary">
          {request
            ? (request.body ?? 'No body')
            : 'Fill in the form to see exactly what will be sent.'}
        </Text>
      </Card>
    </Section>
  );
}
