import JSZip from 'jszip';

import { EMPTY_SYNC_STATE } from '@/lib/sync/SyncState';

export function buildZip(entries: Record<string, string | Uint8Array>) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) zip.file(name, content);
  return zip.generateAsync({ type: 'base64', compression: 'DEFLATE' });
}

/** Returns a snapshot in base64. `state` is not validated, so that a test can make it invalid. */
export function buildSnapshot(state: object = {}, formatVersion = 1) {
  return buildZip({
    'mawajeeb.json': JSON.stringify({ formatVersion, writtenAt: 0 }),
    'data.json': JSON.stringify({ ...EMPTY_SYNC_STATE, ...state }),
  });
}
