import { StyleSheet, View } from 'react-native';
import { Svg, Text as SvgText } from 'react-native-svg';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useColors } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/tokens';

/** Calls `children(width)` once measured. `summary` is the chart's text for screen readers. */
export function ChartCanvas({ height, summary, onTap, children, ...props }) {
  const [width, onLayout] = useLayoutWidth();
  const responderProps = onTap && {
    onStartShouldSetResponder: () => true,
    onResponderRelease: ({ nativeEvent }) => onTap(nativeEvent.locationX, width),
  };
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={onLayout}
      style={{ height }}
      {...responderProps}
      {...props}
    >
      {width > 0 && (
        <Svg aria-hidden width={width} height={height} style={styles.drawing}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

export function ChartLabel({ x, y, anchor = 'middle', isStrong, children }) {
  const colors = useColors();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fontSize={12}
      fontFamily={isStrong ? fonts.bold : fonts.regular}
      fill={isStrong ? colors.foreground : colors.foregroundSecondary}
    >
      {children}
    </SvgText>
  );
}

/** Converts `[x, y][]` to SVG path data. */
export function buildPolyline(points) {
  return points
    .map(([x, y], index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
