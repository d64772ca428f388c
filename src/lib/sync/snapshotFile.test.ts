import { readFileSync } from 'node:fs';

import { buildEvent } from '@test/factories/buildEvent';
import { buildSnapshot, buildZip } from '@test/factories/buildSnapshot';
import { VERSION_1_STATE } from '@test/fixtures/version1State';

import { decodeSnapshot, encodeSnapshot } from './snapshotFile';
import { EMPTY_SYNC_STATE, serializeSyncState } from './SyncState';

describe('snapshot file', () => {
  it('opens the version 1 fixture whole', async () => {
    const content = readFileSync('test/fixtures/snapshot-v1.zip', 'base64');

    expect(await decodeSnapshot(content)).toEqual({
      error: null,
      writtenAt: 1799758800000,
      state: VERSION_1_STATE,
    });
  });

  it.each(['', 'a'])('keeps emoji that cross a chunk boundary after the prefix "%s"', async (prefix) => {
    const state = { ...EMPTY_SYNC_STATE, events: [buildEvent({ rawText: prefix + '🎉'.repeat(9000) })] };

    const content = await encodeSnapshot(serializeSyncState(state), 1);

    expect(await decodeSnapshot(content)).toEqual({ error: null, writtenAt: 1, state });
  });

  it.each([
    ['an empty file', 'wrongFile', async () => ''],
    ['a text file', 'wrongFile', async () => btoa('not a zip')],
    ['another zip file', 'wrongFile', () => buildZip({ 'photo.jpg': 'data' })],
    ['a truncated file', 'corrupt', async () => (await buildSnapshot()).slice(0, 200)],
    ['a file without its data', 'corrupt', () => buildZip({ 'mawajeeb.json': '{"formatVersion":1}' })],
    ['a newer format', 'newerFormat', () => buildSnapshot({ events: 'changed' }, 2)],
    [
      'content past 50 MB',
      'tooLarge',
      () => buildZip({ 'mawajeeb.json': '{}', 'data.json': new Uint8Array(50_000_000) }),
    ],
  ])('reports %s as %s', async (_description, expectedError, buildContent) => {
    expect(await decodeSnapshot(await buildContent())).toEqual({ error: expectedError });
  });

  it.each([
    { date: '2027-02-30' },
    { startTime: '25:00' },
    { occasionType: 'party' },
    { venueMapUrl: 'javascript:alert(1)' },
    { sourceImageLocalId: '../SQLite/mawajeeb.db' },
    { id: '../settings' },
  ])('refuses an event with %j', async (fields) => {
    const content = await buildSnapshot({ events: [{ ...buildEvent(), ...fields }] });

    expect(await decodeSnapshot(content)).toEqual({ error: 'corrupt' });
  });
});
