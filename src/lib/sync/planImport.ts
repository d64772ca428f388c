import stringify from 'safe-stable-stringify';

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
 * Returns what importing `backup` changes. An import never deletes, and it restores what was deleted: a restored
 * record gets the smallest timestamp that supersedes the deletion, so that it cannot overwrite a later edit.
 */
export function planImport(local: SyncState, backup: SyncState): ImportPlan {
  const localRecords = indexRecords(local);
  const addedEvents: Event[] = [];
  const updatedEvents: Event[] = [];

  for (const event of backup.events) {
    const record = localRecords.get(event.id);
    const localTimestamp = record ? getRecordTimestamp(record) : local.resetAt;
    if (!record || isTombstone(record))
      addedEvents.push({ ...event, updatedAt: Math.max(event.updatedAt, localTimestamp + 1) });
    else if (event.updatedAt > localTimestamp) updatedEvents.push(event);
  }

  const timestamps = Object.entries(backup.preferences.updatedAt).map(([name, timestamp]) => [
    name,
    Math.max(timestamp, local.resetAt + 1),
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
