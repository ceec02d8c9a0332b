import { getLastActivityTimestamp } from '../../domain/events';
import { isRecordOverLimit } from '../../domain/pace';
import { useFormatter } from '../../hooks/useFormatter';
import { describeTotalOfLimit } from '../../lib/eventText';
import { PACE_STATUS_LABELS } from '../../lib/labels';
import { joinDetails } from '../../lib/text';
import { Button, Cat, Column, LeadCard, Pill, Text } from '../ui';

export function InactiveCard({ record, message, onEnd }) {
  const formatter = useFormatter();
  const isOverLimit = isRecordOverLimit(record);
  const tone = isOverLimit ? 'red' : 'neutral';
  return (
    <LeadCard tone={tone}>
      <Column gap="sm" isCentered>
        <Cat mood="asleep" size={104} />
        <Text role="heading" variant="title">
          Still out?
        </Text>
        <Text color="foregroundSecondary" isCentered>
          {message}
        </Text>
        <Pill
          tone={tone}
          label={joinDetails([
            isOverLimit && PACE_STATUS_LABELS.overLimit,
            describeTotalOfLimit(record, formatter),
          ])}
        />
      </Column>
      <Button
        label={`Land at ${formatter.formatTime(getLastActivityTimestamp(record))}`}
        icon="airplane"
        onPress={onEnd}
      />
      <Text variant="caption" color="foregroundSecondary" isCentered>
        Or log something to carry on.
      </Text>
    </LeadCard>
  );
}
