import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

/** `gap` names a spacing token. `isFlexible` takes an equal share of the parent's free space. */
export function Column({ gap, isFlexible, isCentered, style, ...props }) {
  return (
    <View
      style={[
        { gap: spacing[gap] },
        isFlexible && styles.flexible,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = 'md',
  align = 'center',
  justify,
  canWrap,
  isFlexible,
  style,
  ...props
}) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      style={[styles.row, layout, canWrap && styles.wrapping, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().outline }]} />;
}

/** Lays `items` out in equal columns; a short last row keeps the column width. */
export function Grid({ items, columnCount, gap = 'sm', renderItem, ...props }) {
  const cell = { width: `${Math.floor(10000 / columnCount) / 100}%`, padding: spacing[gap] / 2 };
  return (
    <View style={[styles.row, styles.wrapping, { margin: -cell.padding }]} {...props}>
      {items.map((item, index) => (
        <View key={index} style={cell}>
          {renderItem(item)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
  centered: { alignItems: 'center' },
  divider: { height: 1 },
});
