import { toLocalDate } from '@/lib/date/localDate';
import type { SnapshotFile } from '@/services/CloudStorage';

/** A zip file ends with its central directory, which holds the size and checksum of each entry. */
const CENTRAL_DIRECTORY_LENGTH = 256;

/**
 * Returns a short text that differs whenever a sync could have work to do. It includes the date, because
 * snapshots also expire.
 */
export function buildSyncFingerprint(localVersion: string, files: readonly SnapshotFile[]): string {
  const fileVersions = files.map(({ name, content }) => name + content.slice(-CENTRAL_DIRECTORY_LENGTH));
  return [toLocalDate(new Date()), localVersion, ...fileVersions.sort()].join('\n');
}
