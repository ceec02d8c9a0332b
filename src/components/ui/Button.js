import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  outlined: 'foreground',
  tonal: 'foreground',
  water: 'water',
  destructive: 'paceRed',
  plain: 'onPrimaryContainer',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isFlexible,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isCompact ? 'strong' : 'subheading'}
        color={color}
        isCentered
        numberOfLines={2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, variant, color, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      pressDepth={0.1}
      style={[styles.iconButton, styles[variant], style]}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.primaryButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.field + 2,
  },
  compact: {
    minHeight: sizes.target,
    borderRadius: radii.field,
    paddingHorizontal: spacing.md + 2,
  },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  iconButton: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  primary: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1, borderColor: colors.outlineStrong, backgroundColor: colors.card },
  tonal: { backgroundColor: colors.cardInset },
  water: { backgroundColor: colors.waterContainer },
  destructive: { backgroundColor: colors.paceRedContainer },
}));
