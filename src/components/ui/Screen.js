import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarSpace } from '../../hooks/useTabBarSpace';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

// The room kept between the focused field and the pinned footer.
const ERROR_MESSAGE_HEIGHT = 32;

/** The safe area and background, for a screen that brings its own list. */
export function ScreenFrame({ children }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.widthLimit}>{children}</View>
    </View>
  );
}

/** Returns the `contentContainerStyle` of a tab, which leaves room for the tab bar and a toast. */
export function useTabContentStyle() {
  return [
    useStyles().content,
    { paddingBottom: useTabBarSpace().topEdge + sizes.target + spacing.lg },
  ];
}

/**
 * A scrolling screen with a fixed `header` and a `footer` that stays above the keyboard.
 * A change of `contentKey` resets the scroll position. `list` replaces the scroll view.
 */
export function Screen({ header, footer, isTab, gap = 'md', contentKey, list, children }) {
  const [footerHeight, setFooterHeight] = useState(0);
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const tabContentStyle = useTabContentStyle();
  const stackContentStyle = [
    styles.content,
    { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
  ];
  return (
    <ScreenFrame>
      {header}
      {list ?? (
        <KeyboardAwareScrollView
          key={contentKey}
          bottomOffset={footerHeight + ERROR_MESSAGE_HEIGHT}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[
            isTab ? tabContentStyle : stackContentStyle,
            { gap: spacing[gap] },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

export function TabHeader({ title, eyebrow, subtitle, children }) {
  return (
    <Row gap="sm" style={useStyles().tabHeader}>
      <Column isFlexible>
        {eyebrow && (
          <Text variant="caption" color="foregroundSecondary">
            {eyebrow}
          </Text>
        )}
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="foregroundSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

export function StackHeader({ title, children }) {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={useStyles().stackHeader}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <Column isFlexible>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  widthLimit: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
  tabHeader: { minHeight: 58, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  stackHeader: { minHeight: 56, paddingLeft: spacing.xs, paddingRight: spacing.sm },
}));
