import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The outlined box of a field whose value is picked rather than typed. */
export function FieldBox({ isHighlighted, children }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={[styles.box, isHighlighted && styles.highlighted]}>
      {children}
    </Row>
  );
}

export function FieldButton({ label, icon, text, detail, onPress }) {
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      pressDepth={0.02}
      onPress={onPress}
      style={useStyles().button}
    >
      <FieldBox>
        <Icon name={icon} size={20} color="foregroundSecondary" />
        <Text variant="strong">{text}</Text>
        <Column isFlexible />
        {detail && (
          <Text variant="caption" color="foregroundSecondary">
            {detail}
          </Text>
        )}
      </FieldBox>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flexGrow: 1, flexShrink: 1 },
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
