import { Circle, Path } from 'react-native-svg';
import { MS_PER_HOUR } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { useColors } from '../../theme/ThemeProvider';
import { buildPolyline, ChartCanvas, ChartLabel } from '../charts/ChartParts';
import { Column, LeadCard, QueryView, Text } from '../ui';
import { BAC_DISCLAIMER, useBacPoints } from './useBacPoints';

const CHART_HEIGHT = 130;
const BASE_Y = CHART_HEIGHT - 22;
const MARGIN = 8;

/** Ends at the current minute: a forecast would imply a time at which driving is safe. */
function BacCurve({ points }) {
  const colors = useColors();
  const formatter = useFormatter();
  const endMs = points.at(-1).timeMs;
  const startMs = Math.min(points[0].timeMs, endMs - MS_PER_HOUR);
  const peakPercent = Math.max(...points.map(({ percent }) => percent));
  const peakText = `Peak ${formatter.formatFixed(peakPercent, 3)}%`;

  function renderCurve(width) {
    const coordinates = [{ timeMs: startMs, percent: 0 }, ...points].map(({ timeMs, percent }) => [
      2 + ((timeMs - startMs) / (endMs - startMs)) * (width - MARGIN - 2),
      BASE_Y - (percent / peakPercent) * (BASE_Y - MARGIN),
    ]);
    const [x, y] = coordinates.at(-1);
    return (
      <>
        <Path
          d={buildPolyline([...coordinates, [x, BASE_Y]])}
          fill={colors.primary}
          fillOpacity={0.18}
        />
        <Path
          d={buildPolyline(coordinates)}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cx={x} cy={y} r={5} fill={colors.primary} />
        <ChartLabel x={0} y={CHART_HEIGHT - 4} anchor="start">
          {formatter.formatTime(new Date(startMs))}
        </ChartLabel>
        <ChartLabel x={width / 2} y={CHART_HEIGHT - 4}>
          {peakText}
        </ChartLabel>
        <ChartLabel x={width} y={CHART_HEIGHT - 4} anchor="end">
          Now
        </ChartLabel>
      </>
    );
  }

  return (
    <ChartCanvas height={CHART_HEIGHT} summary={`Estimated blood alcohol curve. ${peakText}`}>
      {renderCurve}
    </ChartCanvas>
  );
}

export function BacCard() {
  const { query, points, percentText } = useBacPoints();
  return (
    <QueryView query={query} skeletonHeights={[260]}>
      {() => (
        <LeadCard tone="neutral">
          <Column accessible>
            <Text variant="eyebrow" color="foregroundSecondary">
              Blood alcohol now
            </Text>
            <Text variant="hero">{percentText}</Text>
            <Text variant="label" color="paceRed">
              {BAC_DISCLAIMER}
            </Text>
          </Column>
          {points.length > 0 ? (
            <BacCurve points={points} />
          ) : (
            <Text variant="detail" color="foregroundSecondary">
              A curve appears here while the estimate is above zero.
            </Text>
          )}
        </LeadCard>
      )}
    </QueryView>
  );
}
