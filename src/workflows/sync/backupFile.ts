import { toLocalDate } from '@/lib/date/localDate';
import { type ImportPlan, planImport } from '@/lib/sync/planImport';
import {
  decodeSnapshot,
  encodeSnapshot,
  MAX_SNAPSHOT_BYTES,
  type SnapshotError,
} from '@/lib/sync/snapshotFile';
import { serializeSyncState, type SyncState } from '@/lib/sync/SyncState';

import type { AppContext } from '../AppContext';
import { mergeIntoLocalState, readLocalState } from './localSyncState';
import { scheduleSync } from './syncSnapshots';

export async function exportBackup(context: AppContext): Promise<void> {
  const now = new Date();
  const content = await encodeSnapshot(serializeSyncState(await readLocalState(context)), now.getTime());
  await context.services.sharing.shareZipFile({ name: `mawajeeb-${toLocalDate(now)}.zip`, content });
}

export type BackupPreview = { error: null; backup: SyncState; plan: ImportPlan } | { error: SnapshotError };

/** Lets the user pick a backup file and returns what importing it would change. Null means cancelled. */
export async function previewBackup(context: AppContext): Promise<BackupPreview | null> {
  const file = await context.services.sharing.pickFile(MAX_SNAPSHOT_BYTES);
  if (file === 'cancelled') return null;
  if (file === 'tooLarge') return { error: 'tooLarge' };

  const snapshot = await decodeSnapshot(file.content);
  if (snapshot.error !== null) return snapshot;
  return {
    error: null,
    backup: snapshot.state,
    plan: planImport(await readLocalState(context), snapshot.state, new Date()),
  };
}

export async function importBackup(context: AppContext, backup: SyncState): Promise<void> {
  const { changes } = planImport(await readLocalState(context), backup, new Date());
  await mergeIntoLocalState(context, [changes]);
  scheduleSync(context);
}
