import { DEFAULT_PREFERENCES, type TimestampedPreferences } from '@/lib/settings/Preferences';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export type PreferencesStore = PersistedStore<TimestampedPreferences>;

export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  return createPersistedStore(storage, 'preferences', { ...DEFAULT_PREFERENCES, updatedAt: {} });
}
