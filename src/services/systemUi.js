import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { logger } from './logger';

/** Keeps the splash screen visible until `hideSplashScreen`. */
export function createSystemUi() {
  SplashScreen.preventAutoHideAsync().catch(logger.logError);
  return {
    hideSplashScreen: () => SplashScreen.hide(),

    /** Makes the keyboard, native pickers and root view follow the app's theme. */
    applyTheme({ mode, backgroundColor }) {
      Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
      setBackgroundColorAsync(backgroundColor).catch(logger.logError);
    },
  };
}
