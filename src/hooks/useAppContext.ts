import { createContext, use } from 'react';

import type { AppContext } from '@/workflows/AppContext';

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(AppReactContext);
  if (!context) throw new Error('useAppContext was called outside AppProviders');
  return context;
}
