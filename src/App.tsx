import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useKeepAwakeWhilePlaying, useSaveOnBackground } from './hooks/useAppLifecycle';
import { DialogProvider } from './modals/DialogProvider';
import { HomeNavigation } from './navigation/HomeNavigation';
import { LoadingScreen } from './screens/startup/LoadingScreen';
import { RecoveryScreen } from './screens/startup/RecoveryScreen';
import { StorageFailureScreen } from './screens/startup/StorageFailureScreen';
import { ServicesContext } from './services/context';
import type { AppServices } from './services/types';
import { AppStoresProvider } from './store/AppStoresProvider';
import { DEFAULT_SETTINGS, useSettings } from './store/settingsStore';
import { createStorageStore, StorageContext } from './store/storageStore';
import { FONT_ASSETS } from './theme/fonts';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: AppServices }) {
  const [storage] = useState(() => createStorageStore(services));
  const storageStatus = useStore(storage, (state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const status = areFontsLoaded || fontError ? storageStatus : ({ kind: 'loading' } as const);

  useEffect(() => {
    void storage.getState().open();
  }, [storage]);

  useEffect(() => {
    if (status.kind !== 'loading') hideSplashScreen();
  }, [status.kind]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StorageContext value={storage}>
            {status.kind === 'loading' && <LoadingScreen />}
            {status.kind === 'failed' && (
              <ThemeProvider appearance={DEFAULT_SETTINGS.appearance}>
                <DialogProvider>
                  <StorageFailureScreen failure={status.failure} />
                </DialogProvider>
              </ThemeProvider>
            )}
            {status.kind === 'ready' && (
              <AppStoresProvider stores={status.stores}>
                <Home isAfterDeletion={status.isAfterDeletion} />
              </AppStoresProvider>
            )}
          </StorageContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Home({ isAfterDeletion }: { isAfterDeletion: boolean }) {
  const appearance = useSettings((state) => state.appearance);
  const [initialMessage, setInitialMessage] = useState(isAfterDeletion ? 'All data deleted' : null);
  useSaveOnBackground();
  useKeepAwakeWhilePlaying();

  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary FallbackComponent={RecoveryScreen} onReset={() => setInitialMessage(null)}>
        <HomeNavigation initialMessage={initialMessage} />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
