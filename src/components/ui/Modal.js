// The only importer of react-native-modal.
import { Pressable, ScrollView, View } from 'react-native';
import NativeModal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Text } from './Text';

const ANIMATION_MS = 180;

/** A dialog at the bottom of the screen, in reach of a thumb. `onHidden` follows its animation. */
export function Dialog({ isVisible, title, onCancel, onHidden, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <NativeModal
      isVisible={isVisible}
      aria-label={title}
      customBackdrop={
        <Pressable role="button" aria-label="Close" onPress={onCancel} style={styles.backdrop} />
      }
      onBackButtonPress={onCancel}
      onModalHide={onHidden}
      animationIn={useReducedMotion() ? 'fadeIn' : 'fadeInUp'}
      animationOut="fadeOut"
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      backdropOpacity={0.6}
      statusBarTranslucent
      style={[
        styles.dialogArea,
        { marginTop: insets.top, marginBottom: insets.bottom + spacing.md },
      ]}
    >
      <View style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.dialogContent}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </NativeModal>
  );
}

/** Shows `children` over the screen, `bottom` points up, and lets every other touch through. */
export function PassiveOverlay({ bottom, children }) {
  return (
    <NativeModal
      isVisible
      coverScreen={false}
      hasBackdrop={false}
      // The default handler would consume Android's back button.
      onBackButtonPress={null}
      animationIn="fadeIn"
      animationInTiming={ANIMATION_MS}
      style={[useStyles().overlayArea, { marginBottom: bottom }]}
    >
      {children}
    </NativeModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: '#000000' },
  dialogArea: { justifyContent: 'flex-end', alignItems: 'center', margin: spacing.md },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderRadius: radii.leadCard,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  dialogContent: { gap: spacing.md, padding: spacing.xl - 4 },
  overlayArea: { justifyContent: 'flex-end', alignItems: 'center', margin: spacing.lg },
}));
