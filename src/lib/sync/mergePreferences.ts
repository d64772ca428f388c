import stringify from 'safe-stable-stringify';

import { DEFAULT_PREFERENCES, type Preferences, type TimestampedPreferences } from '../settings/Preferences';

export const PREFERENCE_NAMES = Object.keys(DEFAULT_PREFERENCES) as (keyof Preferences)[];

function isNewerChoice(
  name: keyof Preferences,
  candidate: TimestampedPreferences,
  current: TimestampedPreferences,
): boolean {
  const difference = (candidate.updatedAt[name] ?? 0) - (current.updatedAt[name] ?? 0);
  return difference === 0 ? stringify(candidate[name]) > stringify(current[name]) : difference > 0;
}

/** Returns, for each preference, the latest choice made after `resetAt`, or the default if there is none. */
export function mergePreferences(
  candidates: readonly TimestampedPreferences[],
  resetAt: number,
): TimestampedPreferences {
  let merged: TimestampedPreferences = { ...DEFAULT_PREFERENCES, updatedAt: {} };
  for (const candidate of candidates) {
    for (const name of PREFERENCE_NAMES) {
      const timestamp = candidate.updatedAt[name] ?? 0;
      if (timestamp <= resetAt || !isNewerChoice(name, candidate, merged)) continue;
      merged = { ...merged, [name]: candidate[name], updatedAt: { ...merged.updatedAt, [name]: timestamp } };
    }
  }
  return merged;
}
