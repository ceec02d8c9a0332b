import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Sends Android's back button to `onPress` while `isEnabled`. */
export function useBackButton(isEnabled, onPress) {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onPress]);
}
