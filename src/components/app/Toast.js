import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useActions } from '../../hooks/useActions';
import { useAppState } from '../../hooks/useRuntime';
import { useTabBarSpace } from '../../hooks/useTabBarSpace';
import { PALETTES } from '../../theme/palettes';
import {
  createThemedStyles,
  PaletteContext,
  useColors,
  useThemeName,
} from '../../theme/ThemeProvider';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Button, Icon, PassiveOverlay, Row, Text } from '../ui';

function ToastContent({ toast }) {
  const styles = useStyles();
  const actions = useActions();
  return (
    <View style={styles.toast}>
      <View style={[StyleSheet.absoluteFill, styles.surface]} />
      <Row gap="sm" isFlexible style={styles.message}>
        <Icon
          name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
          color={toast.isError ? 'paceRed' : 'foreground'}
        />
        <Text
          variant={toast.isError ? 'label' : 'strong'}
          numberOfLines={toast.isError ? undefined : 1}
          ellipsizeMode="middle"
        >
          {toast.message}
        </Text>
      </Row>
      {toast.undoEntry && (
        <Button
          label="Undo"
          variant="plain"
          isCompact
          onPress={() => actions.undoEntry(toast.undoEntry)}
        />
      )}
    </View>
  );
}

/** Uses the opposite mode's palette to stand out. Only its Undo button takes touches. */
export function Toast() {
  const toast = useAppState((state) => state.toast);
  const oppositePalette = PALETTES[useThemeName()][useColors().mode === 'dark' ? 'light' : 'dark'];
  const { topEdge } = useTabBarSpace();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  return (
    <PassiveOverlay bottom={topEdge + spacing.sm}>
      <PaletteContext value={oppositePalette}>
        <ToastContent toast={toast} />
      </PaletteContext>
    </PassiveOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    pointerEvents: 'box-none',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  surface: {
    pointerEvents: 'none',
    borderRadius: radii.card - 2,
    backgroundColor: colors.cardInset,
    boxShadow: colors.cardShadow,
  },
  message: {
    pointerEvents: 'none',
    paddingLeft: spacing.lg - 2,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
}));
