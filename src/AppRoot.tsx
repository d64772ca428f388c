import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { AppContext } from '@/workflows/AppContext';

import { ROUTES } from './routes';

export function AppRoot({ context }: { context: AppContext }): ReactNode {
  return (
    <AppProviders context={context}>
      <ExpoRoot context={ROUTES} />
    </AppProviders>
  );
}
