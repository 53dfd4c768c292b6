import React, { useCallback, useEffect, useState } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastProvider } from '@/components/Toast';
import { THEME } from '@/features/appearance/preferences';
import { CatalogContext } from '@/features/catalog/catalog-context';
import type { MiniAppManifest } from '@/features/catalog/manifest';
import { useAliasedMiniApps } from '@/features/catalog/use-aliased-mini-apps';
import { StartupScreen } from '@/screens/startup/StartupScreen';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { usePreference } from '@/store/preferences';
import type { AppStore } from '@/store/store';
import { ThemeProvider } from '@/theme/ThemeProvider';
import type { ColorScheme } from '@/theme/tokens';
import { startApp } from './start-app';

function useSystemScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

function PreferredTheme({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const systemScheme = useSystemScheme();
  const [theme] = usePreference(THEME);
  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeProvider>
  );
}

interface AppProvidersProps {
  services: Services;
  miniApps: MiniAppManifest[];
  children: React.ReactNode;
}

function CatalogProvider({
  miniApps,
  children,
}: Omit<AppProvidersProps, 'services'>): React.JSX.Element {
  return (
    <CatalogContext.Provider value={useAliasedMiniApps(miniApps)}>
      {children}
    </CatalogContext.Provider>
  );
}

export function AppProviders({
  services,
  miniApps,
  children,
}: AppProvidersProps): React.JSX.Element {
  const systemScheme = useSystemScheme();
  const [startup, setStartup] = useState<{ store?: AppStore; error?: unknown }>(
    {},
  );

  const runStartup = useCallback(() => {
    setStartup({});
    startApp(services, miniApps).then(
      store => setStartup({ store }),
      error => {
        services.crashReporter.reportError(error);
        setStartup({ error });
      },
    );
  }, [services, miniApps]);
  useEffect(runStartup, [runStartup]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext.Provider value={services}>
          {startup.store ? (
            <Provider store={startup.store}>
              <CatalogProvider miniApps={miniApps}>
                <PreferredTheme>
                  <ToastProvider>{children}</ToastProvider>
                </PreferredTheme>
              </CatalogProvider>
            </Provider>
          ) : (
            <ThemeProvider scheme={systemScheme}>
              <StartupScreen error={startup.error} onRetry={runStartup} />
            </ThemeProvider>
          )}
        </ServicesContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
