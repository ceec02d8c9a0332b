import { Line, Path } from 'react-native-svg';
import { clampNumber } from '../../domain/numbers';
import { calculateAllowedUnits, calculateMinutesToAllow, getLimitGrams } from '../../domain/pace';
import { useFormatter } from '../../hooks/useFormatter';
import { useColors } from '../../theme/ThemeProvider';
import { buildPolyline, ChartCanvas, ChartLabel } from './ChartParts';

const LABEL_HEIGHT = 18;
const TICK_SPACING = 62;
const TICK_HALF_WIDTH = 20;

/** Draws the allowed area, the limit and hourly ticks; `children(getX, getY)` draws over them. */
export function PlanAxes({
  coPilot,
  totalMinutes,
  maxUnits,
  firstTickMinutes,
  formatTick,
  height,
  summary,
  children,
}) {
  const colors = useColors();
  const formatter = useFormatter();
  const getY = (units) => LABEL_HEIGHT + (height - 2 * LABEL_HEIGHT - 2) * (1 - units / maxUnits);
  const limitMinutes = clampNumber(
    calculateMinutesToAllow(coPilot, coPilot.limitUnits),
    0,
    totalMinutes,
  );
  const limitY = getY(coPilot.limitUnits);

  function renderPlot(width) {
    const getX = (minutes) => 6 + ((width - 13) * minutes) / totalMinutes;
    const allowedPoints = [0, limitMinutes, totalMinutes].map((minutes) => [
      getX(minutes),
      getY(Math.min(coPilot.limitUnits, calculateAllowedUnits(coPilot, minutes))),
    ]);
    const tickStepMinutes = 60 * Math.ceil(((totalMinutes / 60) * TICK_SPACING) / width);
    const tickCount = Math.floor((totalMinutes - firstTickMinutes) / tickStepMinutes) + 1;
    const ticks = Array.from(
      { length: tickCount },
      (_, index) => firstTickMinutes + index * tickStepMinutes,
    ).filter((minutes) => getX(minutes) < width - TICK_HALF_WIDTH);
    return (
      <>
        <Path
          d={buildPolyline([...allowedPoints, [getX(totalMinutes), getY(0)], [getX(0), getY(0)]])}
          fill={colors.paceGreen}
          fillOpacity={0.11}
        />
        <Line x1={0} x2={width} y1={limitY} y2={limitY} stroke={colors.outlineStrong} />
        <Path
          d={buildPolyline(allowedPoints)}
          fill="none"
          stroke={colors.paceGreen}
          strokeOpacity={0.8}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        <ChartLabel
          x={0}
          y={limitY - 5}
          anchor="start"
        >{`Limit ${formatter.formatPlanUnits(getLimitGrams(coPilot))}`}</ChartLabel>
        {ticks.map((minutes) => {
          const isAtEdge = getX(minutes) < TICK_HALF_WIDTH;
          return (
            <ChartLabel
              key={minutes}
              x={isAtEdge ? 0 : getX(minutes)}
              y={height - 3}
              anchor={isAtEdge ? 'start' : 'middle'}
            >
              {formatTick(minutes)}
            </ChartLabel>
          );
        })}
        {children?.(getX, getY)}
      </>
    );
  }

  return (
    <ChartCanvas height={height} summary={summary}>
      {renderPlot}
    </ChartCanvas>
  );
}
