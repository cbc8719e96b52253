import '../global.css';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { restoreLanguage } from './locales/i18n';
import { CrashScreen } from './navigation/CrashScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { ConnectivityProvider } from './providers/connectivity/ConnectivityProvider';
import { ServicesContext } from './providers/services/useServices';
import { SessionProvider } from './providers/session/SessionProvider';
import type { Services } from './services/services';
import { FONT_ASSETS } from './shared/theme/fonts';
import { useColors } from './shared/theme/useColors';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const colors = useColors();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isLanguageRestored, setIsLanguageRestored] = useState(false);
  // The system font is better than a splash screen that never ends.
  const isReady = (areFontsLoaded || fontError !== null) && isLanguageRestored;

  useEffect(() => {
    void restoreLanguage().finally(() => setIsLanguageRestored(true));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <ServicesContext value={services}>
          <ConnectivityProvider>
            <SessionProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <RootNavigator />
              </ErrorBoundary>
            </SessionProvider>
          </ConnectivityProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
