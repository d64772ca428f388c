import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppReactContext } from '@/hooks/useAppContext';
import type { AppContext } from '@/workflows/AppContext';

import { PreferenceProviders } from './PreferenceProviders';
import { StartupGate } from './StartupGate';

interface AppProvidersProps {
  context: AppContext;
  children: ReactNode;
}

export function AppProviders({ context, children }: AppProvidersProps): ReactNode {
  return (
    <AppReactContext value={context}>
      <QueryClientProvider client={context.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PreferenceProviders>
                <StartupGate>{children}</StartupGate>
              </PreferenceProviders>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AppReactContext>
  );
}
