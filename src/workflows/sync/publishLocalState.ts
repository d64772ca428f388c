import { MILLISECONDS_PER_DAY } from '@/lib/date/localDate';
import { encodeSnapshot } from '@/lib/sync/snapshotFile';
import { EMPTY_SYNC_STATE, serializeSyncState } from '@/lib/sync/SyncState';
import { CloudQuotaError } from '@/services/CloudStorage';

import type { AppContext } from '../AppContext';
import { readLocalState } from './localSyncState';
import type { KnownSnapshot } from './SyncContext';
import { withCloudTimeout } from './withCloudTimeout';

/** A snapshot this old probably belongs to a phone that is gone. If not, that phone writes it again. */
const MAX_SNAPSHOT_AGE_MS = 30 * MILLISECONDS_PER_DAY;

/** An unreadable file is never overwritten, so if this installation's own is one, it takes a new name. */
async function claimSnapshotName(
  context: AppContext,
  storedName: string | null,
  snapshots: readonly KnownSnapshot[],
): Promise<string> {
  if (storedName !== null && !snapshots.some(({ name, error }) => name === storedName && error !== null))
    return storedName;
  const name = `${context.services.createUuid()}.zip`;
  await context.syncRepository.setSnapshotName(name);
  return name;
}

async function pushSnapshot(
  { services, knownSnapshots, syncStore }: AppContext,
  name: string,
  stateJson: string,
): Promise<void> {
  const ownSnapshot = knownSnapshots.get(name);
  const cloudStateJson =
    ownSnapshot?.error === null ? ownSnapshot.stateJson : serializeSyncState(EMPTY_SYNC_STATE);
  if (stateJson === cloudStateJson && !syncStore.getState().isWriteRefused) return;
  syncStore.setState({ isWriteRefused: false });

  const writtenAt = Date.now();
  const file = { name, content: await encodeSnapshot(stateJson, writtenAt) };
  await withCloudTimeout(services.cloudStorage.writeSnapshot(file));
  knownSnapshots.set(name, { ...file, error: null, writtenAt, stateJson });
}

async function deleteSnapshots(
  { services, knownSnapshots }: AppContext,
  snapshots: readonly KnownSnapshot[],
): Promise<void> {
  for (const { name } of snapshots) {
    if (knownSnapshots.delete(name)) await withCloudTimeout(services.cloudStorage.deleteSnapshot(name));
  }
}

/** Writes this installation's snapshot if it differs, and deletes those of `snapshots` that it supersedes. */
export async function publishLocalState(
  context: AppContext,
  snapshots: readonly KnownSnapshot[],
): Promise<void> {
  const { snapshotName, resetAt, isPurgePending } = await context.syncRepository.readMetadata();
  const ownName = await claimSnapshotName(context, snapshotName, snapshots);
  const stateJson = serializeSyncState(await readLocalState(context));

  const isExpired = (snapshot: KnownSnapshot): boolean =>
    snapshot.error === null && Date.now() - snapshot.writtenAt > MAX_SNAPSHOT_AGE_MS;
  const supersededSnapshots = snapshots.filter(
    (snapshot) => snapshot.name !== ownName && (isPurgePending || isExpired(snapshot)),
  );

  try {
    await pushSnapshot(context, ownName, stateJson);
  } catch (error) {
    // Superseded snapshots normally stay until the write has succeeded. If they fill the quota they are deleted
    // first, except that the cloud's last snapshot stays unless the user has deleted all data.
    if (!(error instanceof CloudQuotaError) || supersededSnapshots.length === 0) throw error;
    const hasOtherSnapshot = snapshots.length > supersededSnapshots.length;
    await deleteSnapshots(
      context,
      isPurgePending || hasOtherSnapshot ? supersededSnapshots : supersededSnapshots.slice(1),
    );
    await pushSnapshot(context, ownName, stateJson);
  }
  await deleteSnapshots(context, supersededSnapshots);
  if (isPurgePending) await context.syncRepository.completePurge(resetAt);
}
