import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { TONE_ROLES } from '../../theme/palettes';
import { createThemedStyles, useColors } from '../../theme/ThemeProvider';
import { applyOpacity, radii, spacing } from '../../theme/tokens';
import { Touchable } from './Touchable';

const GRADIENT_START = { x: 0.2, y: 0 };
const GRADIENT_END = { x: 0.6, y: 0.85 };

/** With `onPress`, the whole card is one button. */
export function Card({ gap = 'md', onPress, style, ...props }) {
  const cardStyle = [useStyles().card, { gap: spacing[gap] }, style];
  if (onPress) {
    return <Touchable onPress={onPress} pressDepth={0.02} style={cardStyle} {...props} />;
  }
  return <View style={cardStyle} {...props} />;
}

/** The main card of a screen, washed with the colour of `tone`. */
export function LeadCard({ tone = 'primary', style, children, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const tint = tone === 'primary' ? colors.primary : colors[TONE_ROLES[tone].container];
  const gradientColors = [applyOpacity(tint, tone === 'primary' ? 0.24 : 1), applyOpacity(tint, 0)];
  return (
    <Card style={[styles.leadCard, style]} {...props}>
      <LinearGradient
        colors={gradientColors}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
  leadCard: { borderRadius: radii.leadCard },
  gradient: { borderRadius: radii.leadCard - 1 },
}));
