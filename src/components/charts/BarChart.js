import { Fragment, useState } from 'react';
import { Line, Rect } from 'react-native-svg';
import { clampNumber } from '../../domain/numbers';
import { useFormatter } from '../../hooks/useFormatter';
import { useColors } from '../../theme/ThemeProvider';
import { Column, Text } from '../ui';
import { ChartCanvas, ChartLabel } from './ChartParts';

const TOP_MARGIN = 10;
const BOTTOM_MARGIN = 22;
const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 3;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function getAxisMax(maxValue) {
  if (maxValue <= 2) return 2;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  return [1, 1.2, 1.6, 2, 3, 4, 6, 8, 10]
    .map((factor) => factor * magnitude)
    .find((value) => value >= maxValue);
}

/**
 * `bars` are `{ label, value, description, isDry }`. A tap anywhere selects the nearest bar, since
 * a month's bars are too narrow to be separate targets.
 */
export function BarChart({ title, bars, color = 'primary', height = 140, axisMax: fixedAxisMax }) {
  const colors = useColors();
  const { formatNumber } = useFormatter();
  const [tappedIndex, setTappedIndex] = useState(null);
  const values = bars.map(({ value }) => value);
  const maxValue = Math.max(...values);
  const selectedIndex = clampNumber(tappedIndex ?? values.indexOf(maxValue), 0, bars.length - 1);
  const axisMax = fixedAxisMax ?? getAxisMax(maxValue);
  const axisWidth =
    10 + 7 * Math.max(formatNumber(axisMax).length, formatNumber(axisMax / 2).length);
  const baseY = height - BOTTOM_MARGIN;
  const getY = (value) => baseY - ((baseY - TOP_MARGIN) * value) / axisMax;
  const getSlotWidth = (width) => (width - axisWidth) / bars.length;

  function renderBar(bar, index, slotWidth) {
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.68);
    const centerX = axisWidth + slotWidth * (index + 0.5);
    const barHeight = Math.max(
      baseY - getY(bar.value),
      bar.value > 0 || bar.isDry ? MIN_BAR_HEIGHT : 0,
    );
    return (
      <Fragment key={index}>
        <Rect
          x={centerX - barWidth / 2}
          y={baseY - barHeight}
          width={barWidth}
          height={barHeight}
          rx={Math.min(7, barWidth / 2, barHeight / 2)}
          fill={colors[bar.isDry ? 'paceGreen' : color]}
          fillOpacity={index === selectedIndex || bar.isDry ? 1 : 0.5}
        />
        {Boolean(bar.label) && (
          <ChartLabel x={centerX} y={height - 4} isStrong={index === selectedIndex}>
            {bar.label}
          </ChartLabel>
        )}
      </Fragment>
    );
  }

  return (
    <Column gap="xs">
      <ChartCanvas
        height={height}
        summary={`${title}. Highest: ${bars[values.indexOf(maxValue)].description}`}
        // iOS maps only this legacy role, not role="slider", to the adjustable trait.
        accessibilityRole="adjustable"
        role={undefined}
        aria-valuemin={0}
        aria-valuemax={bars.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={bars[selectedIndex].description}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          setTappedIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onTap={(x, width) => setTappedIndex(Math.floor((x - axisWidth) / getSlotWidth(width)))}
      >
        {(width) => (
          <>
            {[0, axisMax / 2, axisMax].map((value) => (
              <Fragment key={value}>
                <Line
                  x1={axisWidth}
                  x2={width}
                  y1={getY(value)}
                  y2={getY(value)}
                  stroke={colors.outline}
                  strokeDasharray={value > 0 ? '3 4' : undefined}
                />
                <ChartLabel x={0} y={getY(value) + 4} anchor="start">
                  {formatNumber(value)}
                </ChartLabel>
              </Fragment>
            ))}
            {bars.map((bar, index) => renderBar(bar, index, getSlotWidth(width)))}
          </>
        )}
      </ChartCanvas>
      <Text variant="label" isCentered numberOfLines={2}>
        {bars[selectedIndex].description}
      </Text>
    </Column>
  );
}
