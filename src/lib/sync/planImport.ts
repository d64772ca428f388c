import stringify from 'safe-stable-stringify';

import { getNextTimestamp } from '../date/getNextTimestamp';
import type { Event } from '../event/Event';
import { mergePreferences, PREFERENCE_NAMES } from './mergePreferences';
import { getRecordTimestamp, indexRecords, isTombstone, type SyncState } from './SyncState';

export interface ImportPlan {
  addedCount: number;
  updatedCount: number;
  hasPreferenceChanges: boolean;
  /** Merging this state carries the plan out. */
  changes: SyncState;
}

/**
 * Returns what importing `backup` changes. An import never deletes, and it restores what was deleted. What it adds
 * is dated `now`, so that it also outlasts a deletion or a reset that this phone has not merged yet.
 */
export function planImport(local: SyncState, backup: SyncState, now: Date): ImportPlan {
  const localRecords = indexRecords(local);
  const addedEvents: Event[] = [];
  const updatedEvents: Event[] = [];

  for (const event of backup.events) {
    const record = localRecords.get(event.id);
    const localTimestamp = record ? getRecordTimestamp(record) : local.resetAt;
    if (!record || isTombstone(record))
      addedEvents.push({ ...event, updatedAt: getNextTimestamp(localTimestamp, now) });
    else if (event.updatedAt > localTimestamp) updatedEvents.push(event);
  }

  const timestamps = Object.entries(backup.preferences.updatedAt).map(([name, timestamp]) => [
    name,
    name in local.preferences.updatedAt ? timestamp : getNextTimestamp(local.resetAt, now),
  ]);
  const preferences = mergePreferences(
    [local.preferences, { ...backup.preferences, updatedAt: Object.fromEntries(timestamps) }],
    local.resetAt,
  );

  return {
    addedCount: addedEvents.length,
    updatedCount: updatedEvents.length,
    hasPreferenceChanges: PREFERENCE_NAMES.some(
      (name) => stringify(preferences[name]) !== stringify(local.preferences[name]),
    ),
    changes: {
      resetAt: local.resetAt,
      events: [...addedEvents, ...updatedEvents],
      tombstones: [],
      preferences,
    },
  };
}
