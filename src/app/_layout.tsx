import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AddSheetProvider } from '@/components/capture/AddSheetProvider';
import { OnboardingGate } from '@/components/onboarding/OnboardingGate';
import { NavigationProviders } from '@/components/shell/NavigationProviders';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useSystemAppearance } from '@/hooks/useSystemAppearance';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** Puts the tabs under a screen that a link opens, so that Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  useAppLifecycle();
  useSystemAppearance();

  return (
    <NavigationProviders>
      <OnboardingGate>
        <AddSheetProvider>
          <Stack screenOptions={{ headerShown: false }} />
        </AddSheetProvider>
      </OnboardingGate>
    </NavigationProviders>
  );
}
