import { useStore } from 'zustand';

import type { Preferences } from '@/lib/settings/Preferences';

import { useAppContext } from './useAppContext';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useAppContext().preferencesStore, (preferences: Preferences) => preferences[name]);
}
