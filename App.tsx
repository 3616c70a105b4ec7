import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { DeviceServices } from './src/domain/device/device-services';
import { ErrorBoundary } from './src/presentation/components/ErrorBoundary';
import { RootNavigator } from './src/presentation/navigation/RootNavigator';
import { OverlayProvider } from './src/presentation/providers/OverlayProvider';
import { ThemeProvider } from './src/presentation/providers/ThemeProvider';
import { startApp } from './src/presentation/store/start-app';

export function App({ services }: { services: DeviceServices }): ReactElement {
  useEffect(() => startApp(services), [services]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <OverlayProvider>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </OverlayProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
