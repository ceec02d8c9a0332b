import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/tokens';

/** Returns the distances from the bottom of the screen to the floating tab bar's edges. */
export function useTabBarSpace() {
  const bottomEdge = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return { bottomEdge, topEdge: bottomEdge + sizes.tabBar };
}
