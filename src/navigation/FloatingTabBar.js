import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { useTabBarSpace } from '../hooks/useTabBarSpace';
import { createThemedStyles, useColors } from '../theme/ThemeProvider';
import { applyOpacity, radii, sizes, spacing } from '../theme/tokens';

const TAB_ICONS = {
  Now: 'speedometer',
  History: 'albums',
  Stats: 'stats-chart',
  Tools: 'dice',
  More: 'ellipsis-horizontal-circle',
};

// VoiceOver has no trait for the role 'tab'.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// Android draws no blur, so its bar must be almost opaque to stay legible.
const TINT_OPACITY = Platform.OS === 'android' ? 0.98 : 0.8;

export function FloatingTabBar({ state, navigation }) {
  const styles = useStyles();
  const { mode, background } = useColors();
  const { bottomEdge } = useTabBarSpace();

  function selectTab(route) {
    // Lists subscribe to tabPress to scroll to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.area, { paddingBottom: bottomEdge }]}>
      <LinearGradient
        colors={[applyOpacity(background, 0), background]}
        locations={[0, 0.7]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.bar}>
        <BlurView intensity={50} tint={mode} style={[StyleSheet.absoluteFill, styles.blur]} />
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'onPrimaryContainer' : 'foregroundSecondary';
            return (
              <Touchable
                key={route.key}
                role={TAB_ROLE}
                aria-label={route.name}
                aria-selected={isSelected}
                pressDepth={0.1}
                onPress={() => selectTab(route)}
                style={styles.tab}
              >
                <Icon
                  name={TAB_ICONS[route.name] + (isSelected ? '' : '-outline')}
                  size={24}
                  color={color}
                />
                <Text variant="small" color={color} maxFontSizeMultiplier={1.2}>
                  {route.name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
  },
  bar: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderRadius: radii.leadCard + 2,
    boxShadow: colors.floatingShadow,
  },
  blur: { borderRadius: radii.leadCard + 2, overflow: 'hidden' },
  tabs: {
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.leadCard + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: applyOpacity(colors.card, TINT_OPACITY),
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
