import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/features/recovery/CrashBoundary';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppearanceProvider } from './src/providers/AppearanceProvider';
import { LaunchGate } from './src/providers/LaunchGate';
import { ServicesContext } from './src/services/ServicesContext';
import type { Services } from './src/services/types';
import { createAppStore } from './src/store/createAppStore';
import { StoreContext } from './src/store/StoreContext';
import { DialogHost, ToastHost } from './src/ui';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services.storage, services.clock));
  // Here rather than in `LaunchGate`, so storage is read while the providers between them mount.
  useEffect(() => {
    if (store.getState().loadStatus === 'loading') void store.load();
  }, [store]);

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppearanceProvider>
                <CrashBoundary>
                  <LaunchGate>
                    <RootNavigator />
                  </LaunchGate>
                </CrashBoundary>
                <ToastHost />
                <DialogHost />
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
