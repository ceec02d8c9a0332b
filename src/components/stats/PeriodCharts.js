import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useRuntime';
import {
  describeChange,
  listComplianceBars,
  listDailyBars,
  listEventBars,
} from '../../lib/statsText';
import { formatCount } from '../../lib/text';
import { TONE_ROLES } from '../../theme/palettes';
import { BarChart } from '../charts/BarChart';
import { Card, Cat, Column, Icon, ListGroup, ListRow, MainFigure, Pill, Row, Text } from '../ui';

export function DailyUnitsCard({ stats, period }) {
  const formatter = useFormatter();
  const { weeklyGoalGrams } = useSettings();
  const title = `${formatter.unitLabels.plural} per day`;
  const change = describeChange(stats, period, formatter);
  const hasGoal = period.range === 'week' && weeklyGoalGrams !== null;
  return (
    <Card gap="sm">
      <Column>
        <Text role="heading" variant="eyebrow" color="foregroundTertiary">
          {title}
        </Text>
        <Row justify="space-between" gap="xs" canWrap>
          <MainFigure
            variant="display"
            value={formatter.formatUnits(stats.grams)}
            unit={
              hasGoal ? `of your ${formatter.formatPlanUnits(weeklyGoalGrams)} a week` : 'in all'
            }
          />
          <Pill tone="green" label={formatCount(stats.dryDayCount, 'dry day')} />
        </Row>
        {change && (
          <Row gap="xs">
            <Icon name={change.icon} size={15} color={TONE_ROLES[change.tone].content} />
            <Text variant="caption" color={TONE_ROLES[change.tone].content}>
              {change.label}
            </Text>
          </Row>
        )}
      </Column>
      <BarChart title={title} bars={listDailyBars(stats, period, formatter)} />
    </Card>
  );
}

export function EventCharts({ stats, period }) {
  const formatter = useFormatter();
  if (stats.events.length === 0) {
    return (
      <ListGroup>
        <ListRow
          leading={<Cat mood="asleep" size={44} />}
          title={`No events in this ${period.range}`}
          detail="Event and pace charts appear once you’ve landed one."
        />
      </ListGroup>
    );
  }

  const charts = [
    {
      title: `${formatter.unitLabels.plural} per event`,
      bars: listEventBars(stats, period, formatter),
    },
    {
      title: 'Pace compliance, %',
      bars: listComplianceBars(stats, period),
      color: 'paceGreen',
      axisMax: 100,
    },
  ];
  return charts.map((chart) => (
    <Card key={chart.title} gap="sm">
      <Text role="heading" variant="eyebrow" color="foregroundTertiary">
        {chart.title}
      </Text>
      <BarChart height={120} {...chart} />
    </Card>
  ));
}
