import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Banner } from '../components/app/Banner';
import { Celebration } from '../components/app/Celebration';
import { FailureView } from '../components/app/FailureView';
import { Toast } from '../components/app/Toast';
import { ConfirmProvider } from '../components/ui';
import { useAppState, useRuntime, useServices } from '../hooks/useRuntime';
import { getUserMessage } from '../lib/errors';
import { useColors } from '../theme/ThemeProvider';
import { useAppFonts } from '../theme/useAppFonts';
import { RootStack } from './RootStack';

const DOCUMENT_TITLE = { enabled: false };

function getNavigationTheme({ mode, background, card, foreground, primary, outline }) {
  return {
    ...DefaultTheme,
    dark: mode === 'dark',
    colors: { background, card, primary, text: foreground, border: outline, notification: primary },
  };
}

function LoadedApp() {
  return (
    <NavigationContainer theme={getNavigationTheme(useColors())} documentTitle={DOCUMENT_TITLE}>
      <ConfirmProvider>
        <BottomSheetModalProvider>
          <RootStack />
        </BottomSheetModalProvider>
        <Celebration />
        <Banner />
        <Toast />
      </ConfirmProvider>
    </NavigationContainer>
  );
}

/** Keeps the splash screen up until the fonts and the stored state have loaded. */
export function AppRoot() {
  const { actions } = useRuntime();
  const { systemUi, logger } = useServices();
  const colors = useColors();
  const isLoaded = useAppState((state) => state.isLoaded);
  const loadError = useAppState((state) => state.loadError);
  const canRender = useAppFonts() && (isLoaded || loadError !== null);

  useEffect(() => actions.startLifecycle(), [actions]);
  useEffect(() => {
    if (canRender) systemUi.hideSplashScreen();
  }, [canRender, systemUi]);

  if (!canRender) return null;
  return (
    <>
      <StatusBar style={colors.mode === 'dark' ? 'light' : 'dark'} />
      {isLoaded ? (
        <LoadedApp />
      ) : (
        <FailureView
          title="Purrpace couldn’t open"
          message={getUserMessage(loadError)}
          actionLabel="Retry"
          onAction={() => actions.refreshState().catch(logger.logError)}
        />
      )}
    </>
  );
}
