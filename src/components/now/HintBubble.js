import { useWindowDimensions } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii, spacing, typography } from '../../theme/tokens';
import { Cat, Column, Row, Text } from '../ui';

const MAX_FONT_SCALE = 1.4;

/** Reserves room for its longest line, so that the buttons below keep their position. */
export function HintBubble({ mood, text }) {
  const styles = useStyles();
  const variant = useIsNarrow() ? 'detail' : 'body';
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const lineCount = fontScale > 1.1 ? 3 : 2;
  const minHeight = typography[variant].lineHeight * fontScale * lineCount + spacing.md;
  return (
    <Row gap="sm">
      <Cat mood={mood} size={54} />
      <Column isFlexible style={[styles.bubble, { minHeight }]}>
        <Text variant={variant} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderBottomLeftRadius: 6,
    backgroundColor: colors.cardInset,
  },
}));
