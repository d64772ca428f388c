import { getNextTimestamp } from '../date/getNextTimestamp';
import type { Preferences, TimestampedPreferences } from './Preferences';

/** Returns `preferences` with `changes` applied and the timestamp of each changed preference advanced. */
export function applyPreferenceChanges(
  preferences: TimestampedPreferences,
  changes: Partial<Preferences>,
  now: Date,
): TimestampedPreferences {
  const updatedAt = { ...preferences.updatedAt };
  for (const name of Object.keys(changes) as (keyof Preferences)[]) {
    updatedAt[name] = getNextTimestamp(updatedAt[name] ?? 0, now);
  }
  return { ...preferences, ...changes, updatedAt };
}
