import { StyleSheet, Text as NativeText } from 'react-native';
import { useColors } from '../../theme/ThemeProvider';
import { typography } from '../../theme/tokens';

// Text that is already large scales less, as the system's own titles do.
const MAX_FONT_SCALES = {
  hero: 1.15,
  display: 1.2,
  title: 1.3,
  figure: 1.3,
  small: 1.4,
  eyebrow: 1.5,
};
const DEFAULT_MAX_FONT_SCALE = 2;

/** `variant` names a typography token and `color` a palette role. */
export function Text({ variant = 'body', color = 'foreground', isCentered, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});

const MAX_LARGE_TITLE_LENGTH = 24;

/** Shows a user's title in full, at a smaller size if it is long. */
export function WrappingTitle({ children }) {
  return (
    <Text role="heading" variant={children.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>
      {children}
    </Text>
  );
}
