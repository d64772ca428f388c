import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { NavigationProviders } from '@/components/shell/NavigationProviders';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** Puts the tabs under a screen that a link opens, so that Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  useAppLifecycle();

  return (
    <NavigationProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </NavigationProviders>
  );
}
