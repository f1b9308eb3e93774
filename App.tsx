import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { createQueryClient } from './src/hooks/createQueryClient';
import { DatabaseProvider } from './src/hooks/DatabaseProvider';
import { PreferencesProvider } from './src/hooks/PreferencesProvider';
import { SyncProvider } from './src/hooks/SyncProvider';
import { LanguageProvider } from './src/i18n/LanguageProvider';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import { EntitlementProvider } from './src/pro/EntitlementProvider';
import { CrashScreen } from './src/screens/startup/CrashScreen';
import { DatabaseErrorScreen } from './src/screens/startup/DatabaseErrorScreen';
import type { AppServices } from './src/services/appServices';
import { ServicesProvider } from './src/services/ServicesProvider';
import { AppearanceProvider } from './src/theme/AppearanceProvider';

void SplashScreen.preventAutoHideAsync();

interface Props {
  services: AppServices;
}

/** Only the providers that `CrashScreen` needs are outside the error boundary. */
export function App({ services }: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <PreferencesProvider>
              <LanguageProvider>
                <AppearanceProvider>
                  <ErrorBoundary renderFallback={(restart) => <CrashScreen onRestart={restart} />}>
                    <AppContent />
                  </ErrorBoundary>
                </AppearanceProvider>
              </LanguageProvider>
            </PreferencesProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <EntitlementProvider>
        <DatabaseProvider renderError={(retry) => <DatabaseErrorScreen onRetry={retry} />}>
          <SyncProvider>
            <NavigationRoot />
          </SyncProvider>
        </DatabaseProvider>
      </EntitlementProvider>
    </QueryClientProvider>
  );
}
