import JSZip from 'jszip';
import { parse } from 'valibot';

import { isZipLargerThan } from './isZipLargerThan';
import type { SyncState } from './SyncState';
import { manifestSchema, syncStateSchema } from './syncStateSchema';

const SNAPSHOT_FORMAT_VERSION = 1;
export const MAX_SNAPSHOT_MEGABYTES = 50;
export const MAX_SNAPSHOT_BYTES = MAX_SNAPSHOT_MEGABYTES * 1_000_000;

const MANIFEST_ENTRY_NAME = 'mawajeeb.json';
const DATA_ENTRY_NAME = 'data.json';
/** The bytes "PK\x03", with which a zip file starts, in base64. */
const ZIP_SIGNATURE = 'UEsD';

export type SnapshotError = 'wrongFile' | 'corrupt' | 'newerFormat' | 'tooLarge';

export type DecodedSnapshot = { error: null; writtenAt: number; state: SyncState } | { error: SnapshotError };

/** JSZip encodes a string in chunks and corrupts a surrogate pair that a chunk boundary splits. */
function escapeSurrogates(json: string): string {
  return json.replace(/[\uD800-\uDFFF]/g, (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16)}`);
}

/** Returns the zip file, in base64, for the result of `serializeSyncState`. */
export function encodeSnapshot(stateJson: string, writtenAt: number): Promise<string> {
  return new JSZip()
    .file(MANIFEST_ENTRY_NAME, JSON.stringify({ formatVersion: SNAPSHOT_FORMAT_VERSION, writtenAt }))
    .file(DATA_ENTRY_NAME, escapeSurrogates(stateJson))
    .generateAsync({ type: 'base64', compression: 'DEFLATE' });
}

async function readJsonEntry(zip: JSZip, name: string): Promise<unknown> {
  return JSON.parse((await zip.file(name)?.async('string')) ?? 'null');
}

async function readSnapshot(content: string): Promise<DecodedSnapshot> {
  const uncheckedZip = await JSZip.loadAsync(content, { base64: true });
  if (!uncheckedZip.file(MANIFEST_ENTRY_NAME)) return { error: 'wrongFile' };
  if (await isZipLargerThan(uncheckedZip, MAX_SNAPSHOT_BYTES)) return { error: 'tooLarge' };

  // Verifying the checksums unpacks every entry, so it follows the size check.
  const zip = await JSZip.loadAsync(content, { base64: true, checkCRC32: true });
  const { formatVersion, writtenAt } = parse(manifestSchema, await readJsonEntry(zip, MANIFEST_ENTRY_NAME));
  if (formatVersion > SNAPSHOT_FORMAT_VERSION) return { error: 'newerFormat' };

  const state = parse(syncStateSchema, await readJsonEntry(zip, DATA_ENTRY_NAME), { abortEarly: true });
  return { error: null, writtenAt, state };
}

/** Validates a zip file given in base64. It never rejects. */
export async function decodeSnapshot(content: string): Promise<DecodedSnapshot> {
  if (!content.startsWith(ZIP_SIGNATURE)) return { error: 'wrongFile' };
  return readSnapshot(content).catch(() => ({ error: 'corrupt' }));
}
