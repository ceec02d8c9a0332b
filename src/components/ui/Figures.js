import { StyleSheet } from 'react-native';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A row of `figures` (`{ value, label }[]`) that wraps when the text is large. */
export function Figures({ figures }) {
  return (
    <Row gap="sm" align="flex-start" canWrap>
      {figures.map(({ value, label }) => (
        <Column key={label} accessible style={styles.figure}>
          <Text variant="figure">{value}</Text>
          <Text variant="caption" color="foregroundSecondary">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** A large number with its unit on the same baseline. */
export function MainFigure({ value, unit, variant = 'hero' }) {
  return (
    <Row align="baseline" canWrap accessible style={styles.mainFigure}>
      <Text variant={variant}>{value}</Text>
      {variant === 'hero' ? (
        <Text variant="heading">{unit}</Text>
      ) : (
        <Text color="foregroundSecondary">{unit}</Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
  mainFigure: { columnGap: 8, rowGap: 0 },
});
