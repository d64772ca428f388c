import { createContext, use } from 'react';

import type { Localizer } from '@/i18n/createLocalizer';

export const LocalizerContext = createContext<Localizer | null>(null);

export function useLocalizer(): Localizer {
  const localizer = use(LocalizerContext);
  if (!localizer) throw new Error('useLocalizer was called outside AppProviders');
  return localizer;
}

/** Returns the sign of the x axis in reading order. Transforms and gestures do not mirror by themselves. */
export function useDirectionSign(): 1 | -1 {
  return useLocalizer().direction === 'rtl' ? -1 : 1;
}
