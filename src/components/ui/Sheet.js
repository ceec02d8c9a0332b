import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Text } from './Text';

const PREFERRED_HEIGHT = 660;

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Close"
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

/** Open it with `sheetRef.current.present()`. `onDismiss` runs after it has closed. */
export function Sheet({ sheetRef, title, footer, onDismiss, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const height = Math.min(
    PREFERRED_HEIGHT + insets.bottom,
    useWindowDimensions().height - insets.top - spacing.xl,
  );
  const snapPoints = useMemo(() => [height], [height]);
  const [isOpen, setIsOpen] = useState(false);
  useBackButton(isOpen, () => sheetRef.current.dismiss());

  return (
    <BottomSheetModal
      ref={sheetRef}
      snapPoints={snapPoints}
      topInset={insets.top}
      enableDynamicSizing={false}
      // Dragging the content would compete with the iOS picker wheel.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      // An accessible container would hide its fields from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={(index) => setIsOpen(index >= 0)}
      onDismiss={onDismiss}
    >
      <View
        style={styles.body}
        accessibilityViewIsModal
        onAccessibilityEscape={() => sheetRef.current.dismiss()}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </BottomSheetScrollView>
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      </View>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.leadCard,
    borderTopRightRadius: radii.leadCard,
    backgroundColor: colors.mode === 'dark' ? colors.card : colors.background,
  },
  handleArea: { alignItems: 'center', paddingVertical: spacing.md },
  handle: {
    width: 40,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.outlineStrong,
  },
  body: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
