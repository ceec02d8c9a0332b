import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { RuntimeContext, ServicesContext } from './src/hooks/useRuntime';
import { AppRoot } from './src/navigation/AppRoot';
import { ThemeProvider } from './src/theme/ThemeProvider';

export function App({ services, runtime }) {
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <ErrorBoundary services={services}>
                    <AppRoot />
                  </ErrorBoundary>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </RuntimeContext>
    </ServicesContext>
  );
}
