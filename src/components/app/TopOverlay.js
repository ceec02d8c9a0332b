import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import { Card, Reveal } from '../ui';

/** A card that floats below the status bar, so that nothing on the screen moves for it. */
export function TopOverlay({ isPassive, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.area,
        isPassive && styles.passive,
        { top: useSafeAreaInsets().top + spacing.xs },
      ]}
    >
      <Reveal style={styles.widthLimit}>
        <Card role="alert" aria-live="polite" style={styles.card}>
          {children}
        </Card>
      </Reveal>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { position: 'absolute', left: spacing.md, right: spacing.md, alignItems: 'center' },
  passive: { pointerEvents: 'none' },
  widthLimit: { width: '100%', maxWidth: sizes.maxContentWidth },
  card: { padding: spacing.md, borderColor: colors.primary, boxShadow: colors.floatingShadow },
}));
