import { createTestPhones, freezeSyncTimers, listSubjectNames } from '@test/createTestPhones';
import type { TestContext } from '@test/createTestServices';
import { buildEvent } from '@test/factories/buildEvent';

import { EMPTY_SYNC_STATE } from '@/lib/sync/SyncState';

import { deleteAllData } from '../deleteAllData';
import { createManualEvent, deleteEvent, updateEvent } from '../events/eventMutations';
import { exportBackup, importBackup, previewBackup } from './backupFile';
import { readLocalState } from './localSyncState';
import { syncSnapshots } from './syncSnapshots';

let phone: TestContext;
let eventId: string;

async function importExportedFile() {
  const { shareZipFile, pickFile } = phone.services.sharing;
  pickFile.mockResolvedValue(shareZipFile.mock.calls[0][0]);
  const preview = await previewBackup(phone);
  if (preview?.error !== null) throw new Error(`Expected a readable backup, received ${preview?.error}`);
  await importBackup(phone, preview.backup);
  await syncSnapshots(phone);
  return preview.plan;
}

beforeEach(async () => {
  freezeSyncTimers();
  [phone] = await createTestPhones(1);
  eventId = (await createManualEvent(phone, buildEvent())).id;
  await exportBackup(phone);
});

describe('importing a backup', () => {
  it.each([
    ['the event', () => deleteEvent(phone, eventId)],
    ['all data', () => deleteAllData(phone)],
  ])('restores an event after %s was deleted and synced', async (_description, deleteData) => {
    await deleteData();
    await syncSnapshots(phone);

    await importExportedFile();

    expect(await listSubjectNames(phone)).toEqual(['فهد']);
  });

  it('outlasts an earlier reset that reaches a reinstalled app only afterwards', async () => {
    const backup = await readLocalState(phone);
    await deleteAllData(phone);
    await syncSnapshots(phone);
    jest.setSystemTime(Date.now() + 1000);
    const [reinstalledPhone] = await createTestPhones(1);
    await importBackup(reinstalledPhone, backup);

    reinstalledPhone.services.cloudStorage.files = phone.services.cloudStorage.files;
    await syncSnapshots(reinstalledPhone);

    expect(await listSubjectNames(reinstalledPhone)).toEqual(['فهد']);
  });

  it('adds nothing the second time', async () => {
    await deleteAllData(phone);
    await importExportedFile();

    expect(await importExportedFile()).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
      hasPreferenceChanges: false,
    });
  });

  it('keeps an edit that is newer than the file', async () => {
    await updateEvent(phone, { id: eventId, subjectName: 'سعد' });

    await importExportedFile();

    expect(await listSubjectNames(phone)).toEqual(['سعد']);
  });

  it('applies neither the tombstones nor the reset of the file', async () => {
    const laterTimestamp = Date.now() + 1000;

    await importBackup(phone, {
      ...EMPTY_SYNC_STATE,
      resetAt: laterTimestamp,
      tombstones: [{ id: eventId, deletedAt: laterTimestamp + 1 }],
    });

    expect(await listSubjectNames(phone)).toEqual(['فهد']);
  });
});
