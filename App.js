import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import Toast from './components/Toast';
import { DARK_THEME, LIGHT_THEME } from './constants/theme';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { ServicesContext } from './hooks/useServices';
import { ThemeContext } from './hooks/useTheme';
import RootNavigator from './navigation/RootNavigator';
import CrashScreen from './screens/startup/CrashScreen';
import LoadErrorScreen from './screens/startup/LoadErrorScreen';
import { createAppStore } from './store/createAppStore';
import { selectLoadStatus, selectToast } from './store/selectors/session';
import { toastDismissed } from './store/slices/sessionSlice';

const FONTS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_800ExtraBold, ...Ionicons.font };

preventAutoHideAsync();

function AppContent() {
  const dispatch = useDispatch();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const loadStatus = useSelector(selectLoadStatus);
  const toast = useSelector(selectToast);
  const isReady = (areFontsLoaded || fontError !== null) && loadStatus !== 'loading';
  useAppLifecycle();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      {loadStatus === 'loaded' ? <RootNavigator /> : <LoadErrorScreen loadStatus={loadStatus} />}
      {toast && <Toast toast={toast} onDismiss={() => dispatch(toastDismissed())} />}
    </ErrorBoundary>
  );
}

/** `services` is all of the app's I/O; see services/createServices.js. */
export default function App({ services }) {
  const [store] = useState(() => createAppStore(services));
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ThemeContext value={theme}>
          <SafeAreaProvider>
            <AppContent />
          </SafeAreaProvider>
        </ThemeContext>
      </Provider>
    </ServicesContext>
  );
}
