import { decodeSnapshot, type SnapshotError } from '@/lib/sync/snapshotFile';
import { serializeSyncState, type SyncState } from '@/lib/sync/SyncState';
import type { SnapshotFile } from '@/services/CloudStorage';

import type { AppContext } from '../AppContext';
import { buildSyncFingerprint } from './buildSyncFingerprint';
import { mergeIntoLocalState, readLocalVersion } from './localSyncState';
import { publishLocalState } from './publishLocalState';
import type { KnownSnapshot } from './SyncContext';
import { withCloudTimeout } from './withCloudTimeout';

/** Merges every new or changed snapshot, and returns all that the cloud holds. */
async function pullSnapshots(context: AppContext, files: readonly SnapshotFile[]): Promise<KnownSnapshot[]> {
  const snapshots: KnownSnapshot[] = [];
  const newStates: SyncState[] = [];

  for (const file of files) {
    const knownSnapshot = context.knownSnapshots.get(file.name);
    if (knownSnapshot?.content === file.content) {
      snapshots.push(knownSnapshot);
      continue;
    }
    const decoded = await decodeSnapshot(file.content);
    if (decoded.error !== null) {
      snapshots.push({ ...file, error: decoded.error });
      continue;
    }
    snapshots.push({
      ...file,
      error: null,
      writtenAt: decoded.writtenAt,
      stateJson: serializeSyncState(decoded.state),
    });
    newStates.push(decoded.state);
  }

  if (newStates.length > 0) await mergeIntoLocalState(context, newStates);
  context.knownSnapshots.clear();
  for (const snapshot of snapshots) context.knownSnapshots.set(snapshot.name, snapshot);
  return snapshots;
}

/** Merges the cloud's snapshots and publishes the result. Returns the errors of the files that are unreadable. */
export async function exchangeSnapshots(context: AppContext): Promise<SnapshotError[]> {
  const { services, syncRepository, syncStore, knownSnapshots } = context;
  const files = await withCloudTimeout(services.cloudStorage.listSnapshots());
  const { fingerprint } = await syncRepository.readMetadata();
  const isUnchanged = fingerprint === buildSyncFingerprint(await readLocalVersion(context), files);
  if (isUnchanged && !syncStore.getState().isWriteRefused) return [];

  const snapshots = await pullSnapshots(context, files);
  // Read before the write, so that an edit made during the write leaves the fingerprint outdated.
  const localVersion = await readLocalVersion(context);
  await publishLocalState(context, snapshots);

  const remainingSnapshots = [...knownSnapshots.values()];
  const errors = remainingSnapshots.map(({ error }) => error).filter((error) => error !== null);
  if (errors.length === 0)
    await syncRepository.setFingerprint(buildSyncFingerprint(localVersion, remainingSnapshots));
  return errors;
}
