import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary';
import AccountQueryProvider from './context/AccountQueryProvider';
import { ServicesContext } from './context/ServicesContext';
import RootNavigator from './navigation/RootNavigator';
import { watchInviteLinks } from './services/inviteLinks';
import { deletePersistedQueries } from './services/queryCache';
import { restoreClockOffset } from './stores/clockStore';
import { watchMotionSetting } from './stores/motionStore';
import { removeSheetAndDialog } from './stores/overlayStore';
import { useSessionStore } from './stores/sessionStore';
import { darkTheme, lightTheme } from './theme';
import { FONT_ASSETS } from './theme/fontAssets';

SplashScreen.preventAutoHideAsync();

/** Discards what could repeat a render error. The user stays signed in. */
function discardRenderedState() {
  removeSheetAndDialog();
  return deletePersistedQueries();
}

export default function App({ services }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const userId = useSessionStore((state) => state.userId);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => watchMotionSetting(), []);

  useEffect(() => {
    restoreClockOffset();
    services.session.restoreSession();
  }, [services]);

  // Restoring the session overwrites the stored code, so links are read after it.
  useEffect(
    () => (isSessionRestored ? watchInviteLinks(services.linking) : undefined),
    [isSessionRestored, services],
  );

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={theme}>
          <StatusBar style="auto" />
          <ErrorBoundary onRestart={discardRenderedState}>
            <ServicesContext value={services}>
              <AccountQueryProvider key={userId} userId={userId}>
                <RootNavigator />
              </AccountQueryProvider>
            </ServicesContext>
          </ErrorBoundary>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
