import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { HighFeeProvider } from './components/HighFeeProvider';
import { ModalQueueProvider } from './components/ModalQueue';
import { ToastHost } from './components/Toast';
import { ServicesContext } from './hooks/useServices';
import { selectAppearance } from './slices/settingsSlice';
import { createThemedStyles } from './theme/createThemedStyles';
import { ThemeProvider, useTheme } from './theme/useTheme';

/** The contexts that every screen needs. */
export function AppProviders({ services, children }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <AppearanceProvider>
          <RootView>
            <ModalQueueProvider>
              <HighFeeProvider>{children}</HighFeeProvider>
            </ModalQueueProvider>
            <ToastHost />
          </RootView>
        </AppearanceProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

function AppearanceProvider({ children }) {
  const appearance = useSelector(selectAppearance);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

function RootView({ children }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <KeyboardProvider>{children}</KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
