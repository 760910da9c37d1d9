import MaterialIcon from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import type { Glyph } from '@/components/ui/Icon';
import { RuntimeContext } from '@/hooks/useRuntime';
import type { Runtime } from '@/sync/runtime';

import { Root } from './Root';
import { materialTheme, toastLook } from './themes';

// Paper's default icon component exposes an unlabeled image to screen readers.
const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <MaterialIcon aria-hidden name={name as Glyph} size={size} color={color} />
};

type AppProps = { runtime: Runtime };

export const App = ({ runtime }: AppProps) => (
  <RuntimeContext value={runtime}>
    <I18nextProvider i18n={runtime.i18n}>
      <QueryClientProvider client={runtime.queries}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PaperProvider theme={materialTheme} settings={PAPER_SETTINGS}>
                <StatusBar style="light" />
                <Root />
                <Toaster position="top-center" theme="dark" visibleToasts={1} toastOptions={toastLook} />
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </I18nextProvider>
  </RuntimeContext>
);
