import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { AppNavigator } from './src/AppNavigator';
import { CrashBoundary } from './src/features/crash/CrashBoundary';
import { i18n } from './src/i18n';
import { ToastProvider } from './src/shared/components';
import { flatTheme } from './src/shared/constants/theme';
import { AppContextProvider } from './src/store/AppContextProvider';
import type { AppContext } from './src/store/createAppContext';

interface AppProps {
  context: AppContext;
  /** The safe area to use until the first measurement. */
  initialMetrics?: Metrics | null;
}

export default function App({ context, initialMetrics = initialWindowMetrics }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider theme={flatTheme}>
            <StatusBar barStyle="light-content" />
            <CrashBoundary services={context.services}>
              <AppContextProvider context={context}>
                <ToastProvider>
                  <AppNavigator />
                </ToastProvider>
              </AppContextProvider>
            </CrashBoundary>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
