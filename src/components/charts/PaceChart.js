import { Circle, Line, Path } from 'react-native-svg';
import {
  createTimestampInOffset,
  getMinutesSince,
  getWallClockTime,
  MS_PER_MINUTE,
} from '../../domain/dates';
import { sumGrams } from '../../domain/entries';
import { calculatePace, listConsumptionSteps } from '../../domain/pace';
import { useFormatter } from '../../hooks/useFormatter';
import { describePlan } from '../../lib/coPilotText';
import { formatDuration } from '../../lib/text';
import { useColors } from '../../theme/ThemeProvider';
import { buildPolyline } from './ChartParts';
import { PlanAxes } from './PlanAxes';

const MIN_ACTIVE_MINUTES = 180;
const MIN_LANDED_MINUTES = 70;

/** `now` is needed only for an active event. `color` is the palette role of the drinks line. */
export function PaceChart({ record, now, color = 'primary', height = 116 }) {
  const colors = useColors();
  const formatter = useFormatter();
  const { startedAt, endedAt, coPilotSnapshot: coPilot } = record.event;
  const endTime = endedAt ? new Date(endedAt) : now;
  const pace = calculatePace({ ...record, now: endTime });
  const steps = listConsumptionSteps(record);
  const elapsedMinutes = Math.max(getMinutesSince(startedAt, endTime), steps.at(-1).elapsedMinutes);
  const greenMinutes = elapsedMinutes + (endedAt || pace.isOverLimit ? 0 : pace.minutesToGreen);

  function formatTick(minutes) {
    const timestamp = createTimestampInOffset(
      Date.parse(startedAt) + minutes * MS_PER_MINUTE,
      startedAt,
    );
    return formatter.formatHour(getWallClockTime(timestamp).getHours());
  }

  function renderDrinks(getX, getY) {
    const points = steps.flatMap((step, index) => [
      [getX(step.elapsedMinutes), getY(step.units)],
      [getX(steps[index + 1]?.elapsedMinutes ?? elapsedMinutes), getY(step.units)],
    ]);
    const [x, y] = points.at(-1);
    return (
      <>
        {greenMinutes > elapsedMinutes && (
          <>
            <Line
              x1={x}
              x2={getX(greenMinutes)}
              y1={y}
              y2={y}
              stroke={colors[color]}
              strokeWidth={2}
              strokeDasharray="2 4"
            />
            <Circle cx={getX(greenMinutes)} cy={y} r={4} fill={colors.paceGreen} />
          </>
        )}
        <Path
          d={buildPolyline(points)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={3}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle cx={x} cy={y} r={5.5} fill={colors[color]} stroke={colors.card} strokeWidth={2} />
      </>
    );
  }

  return (
    <PlanAxes
      coPilot={coPilot}
      totalMinutes={
        endedAt
          ? Math.max(MIN_LANDED_MINUTES, elapsedMinutes * 1.04)
          : Math.max(MIN_ACTIVE_MINUTES, greenMinutes * 1.25)
      }
      maxUnits={Math.max(coPilot.limitUnits, pace.consumedUnits)}
      firstTickMinutes={(60 - getWallClockTime(startedAt).getMinutes()) % 60}
      formatTick={formatTick}
      height={height}
      summary={`Pace chart: ${formatter.formatAmount(sumGrams(record.entries))} in ${formatDuration(elapsedMinutes)}. Plan: ${describePlan(coPilot, formatter)}`}
    >
      {renderDrinks}
    </PlanAxes>
  );
}
