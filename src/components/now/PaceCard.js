import { StyleSheet } from 'react-native';
import { getMinutesSince } from '../../domain/dates';
import { findLatestAlcoholicDrink, sumGrams } from '../../domain/entries';
import { calculateGreenTime, calculatePace, getLimitGrams, getPaceStatus } from '../../domain/pace';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { describeTotalOfLimit } from '../../lib/eventText';
import { formatDuration } from '../../lib/text';
import { TONE_ROLES } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { PaceChart } from '../charts/PaceChart';
import { Column, Divider, Figures, LeadCard, MainFigure, Row, Text } from '../ui';
import { TrafficLight } from './TrafficLight';

const EYEBROWS = {
  green: 'Green',
  yellow: 'Yellow · Ease off',
  red: 'Red · Take a break',
  overLimit: 'Red · Time to stop',
};

function Headline({ record, pace }) {
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const totalText = describeTotalOfLimit(record, formatter);

  if (pace.isOverLimit) {
    return (
      <>
        <Text variant="title">Over your limit</Text>
        <Text color="foregroundSecondary">{totalText}</Text>
        <Text variant="caption" color="foregroundSecondary">
          {pace.minutesToGreen > 0
            ? `${formatDuration(pace.minutesToGreen)} ahead of your pace`
            : 'Not ahead of your pace'}
        </Text>
      </>
    );
  }
  if (pace.color === 'green') {
    return (
      <>
        <Text variant={isNarrow ? 'display' : 'hero'}>On pace</Text>
        <Text color="foregroundSecondary">{totalText}</Text>
      </>
    );
  }
  return (
    <>
      <MainFigure value={pace.minutesToGreen} unit="min" />
      <Text color="foregroundSecondary">
        to green, at {formatter.formatTime(calculateGreenTime(record))}
      </Text>
    </>
  );
}

function describeTimeSinceDrink(entries, now) {
  const drink = findLatestAlcoholicDrink(entries);
  if (!drink) return '–';
  const minutes = getMinutesSince(drink.at, now);
  return minutes < 1 ? 'Just now' : formatDuration(minutes);
}

export function PaceCard({ record, now, hasChart }) {
  const formatter = useFormatter();
  const { event, entries } = record;
  const pace = calculatePace({ event, entries, now });
  const color = pace.isOverLimit ? 'red' : pace.color;
  const { content: colorRole } = TONE_ROLES[color];
  // The pace formula ignores the limit, but more than the limit is never shown as allowed.
  const allowedGrams = Math.min(
    pace.allowedUnits * event.coPilotSnapshot.gramsPerUnit,
    getLimitGrams(event.coPilotSnapshot),
  );

  return (
    <LeadCard tone={color} gap={hasChart ? 'xs' : 'sm'} style={styles.card}>
      <Row gap="lg">
        <TrafficLight color={color} />
        <Column isFlexible accessible>
          <Text variant="eyebrow" color={colorRole}>
            {EYEBROWS[getPaceStatus(pace)]}
          </Text>
          <Headline record={record} pace={pace} />
        </Column>
      </Row>
      {hasChart && <PaceChart record={record} now={now} color={colorRole} height={92} />}
      <Column gap="sm">
        <Divider />
        <Figures
          figures={[
            {
              value: `${formatter.formatUnits(sumGrams(entries))} / ${formatter.formatUnits(allowedGrams)}`,
              label: 'had / allowed',
            },
            { value: describeTimeSinceDrink(entries, now), label: 'since last drink' },
            { value: formatDuration(getMinutesSince(event.startedAt, now)), label: 'elapsed' },
          ]}
        />
      </Column>
    </LeadCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
