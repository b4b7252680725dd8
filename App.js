import { useCallback, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import ThemedRoot from './src/components/layout/ThemedRoot';
import OverlayProvider from './src/components/overlay/OverlayProvider';
import { createRepository } from './src/database/createRepository';
import { prepareDatabase } from './src/database/prepareDatabase';
import CrashScreen from './src/features/core/components/CrashScreen';
import DatabaseErrorScreen from './src/features/core/components/DatabaseErrorScreen';
import FormatsProvider from './src/features/core/components/FormatsProvider';
import ProgressHost from './src/features/core/components/ProgressHost';
import ToastHost from './src/features/core/components/ToastHost';
import { logUnexpectedError } from './src/features/core/errors';
import { ServicesContext } from './src/features/core/services';
import { readSettings, resolveLanguage } from './src/features/settings/settings';
import { createI18n } from './src/i18n/createI18n';
import AppNavigator from './src/navigation/AppNavigator';
import { createAppStore } from './src/store/createAppStore';
import { SystemThemeProvider } from './src/theme/theme';

const startApp = async (services, i18n) => {
  // The language comes first, so that a database error is shown in it.
  const settings = await readSettings(services);
  await i18n.changeLanguage(resolveLanguage(settings, services));
  const connection = await services.openDatabase();
  prepareDatabase(connection);
  return createAppStore(
    { repository: createRepository(connection), services, i18n },
    { settings, regionalFormats: services.getRegionalFormats() },
  );
};

/** `services` is everything that touches the device; see src/services/deviceServices.js. */
const App = ({ services }) => {
  const [i18n] = useState(createI18n);
  const [startup, setStartup] = useState({});

  const handleStart = useCallback(() => {
    startApp(services, i18n).then(
      store => setStartup({ store }),
      error => {
        logUnexpectedError(services, 'startApp', error);
        setStartup({ error });
      },
    );
  }, [services, i18n]);

  useEffect(handleStart, [handleStart]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <SystemThemeProvider>
              <ThemedRoot>
                {startup.error && (
                  <DatabaseErrorScreen error={startup.error} onRetry={handleStart} />
                )}
                {startup.store && (
                  <ErrorBoundary
                    FallbackComponent={CrashScreen}
                    onError={error => logUnexpectedError(services, 'render', error)}
                  >
                    <ServicesContext value={services}>
                      <StoreProvider store={startup.store}>
                        <FormatsProvider>
                          <OverlayProvider TopLayer={ToastHost}>
                            <AppNavigator />
                            <ProgressHost />
                          </OverlayProvider>
                        </FormatsProvider>
                      </StoreProvider>
                    </ServicesContext>
                  </ErrorBoundary>
                )}
              </ThemedRoot>
            </SystemThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
