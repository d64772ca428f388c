import { createTestPhones, freezeSyncTimers, listSubjectNames } from '@test/createTestPhones';
import { createTestContext, type TestContext } from '@test/createTestServices';
import { INVITATION_TEXT, TRIBES } from '@test/factories/apiFixtures';
import { buildEvent } from '@test/factories/buildEvent';

import { decodeSnapshot } from '@/lib/sync/snapshotFile';
import { EMPTY_SYNC_STATE } from '@/lib/sync/SyncState';

import { enableAutoCapture } from './capture/autoCapture';
import { deleteAllData } from './deleteAllData';
import { createManualEvent } from './events/eventMutations';
import { refreshApp } from './refreshApp';
import { syncSnapshots } from './sync/syncSnapshots';
import { verifyPhone } from './tribes/submissions';
import { selectTribe } from './tribes/tribeSelection';
import { updatePreferences } from './updatePreferences';

let first: TestContext;
let second: TestContext;
const RESET_MARKER = expect.objectContaining({ state: { ...EMPTY_SYNC_STATE, resetAt: expect.any(Number) } });
const decodeCloudFiles = () =>
  Promise.all([...first.services.cloudStorage.files.values()].map(decodeSnapshot));

async function storeEveryKindOfData(phone: TestContext) {
  await createManualEvent(phone, buildEvent());
  await updatePreferences(phone, { locale: 'en' });
  await enableAutoCapture(phone);
  phone.services.photoLibrary.addScreenshot(phone.services.textRecognizer.createImage(INVITATION_TEXT));
  await selectTribe(phone, TRIBES[0]);
  await phone.responseCache.writeResponse('tribes/SA', { data: TRIBES, fetchedAt: 1 });
  await verifyPhone(phone, { phoneE164: '+966501234567', code: '482913' });
  await refreshApp(phone);
}

beforeEach(async () => {
  freezeSyncTimers();
  [first, second] = await createTestPhones(2);
  await storeEveryKindOfData(first);
  await syncSnapshots(second);
});

afterEach(() => first.syncMutex.waitForUnlock());

describe('deleteAllData', () => {
  it('empties every table but the sync metadata', async () => {
    await deleteAllData(first);

    const tables = await first.database.selectRows<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'syncMetadata'",
    );
    const rows = await Promise.all(
      tables.map(({ name }) => first.database.selectRows(`SELECT * FROM ${name}`)),
    );
    expect(rows.flat()).toEqual([]);
  });

  it('clears the settings, tokens and images', async () => {
    await deleteAllData(first);

    const { keyValueStorage, tokenStorage, imageStore } = first.services;
    expect([...keyValueStorage.items, ...tokenStorage.items, ...imageStore.images]).toEqual([]);
  });

  it('clears the pending and the delivered notifications', async () => {
    await deleteAllData(first);

    expect(first.services.notifications.store.getState()).toMatchObject({ scheduled: [], presented: [] });
  });

  it('leaves one content-free marker in the cloud', async () => {
    await deleteAllData(first);
    await first.syncMutex.waitForUnlock();

    expect(await decodeCloudFiles()).toEqual([RESET_MARKER]);
  });

  it('clears an unreachable cloud at the next launch', async () => {
    jest.spyOn(first.services.cloudStorage, 'listSnapshots').mockRejectedValueOnce(new Error('Offline'));
    await deleteAllData(first);
    await first.syncMutex.waitForUnlock();

    await syncSnapshots(await createTestContext(first.services));

    expect(await decodeCloudFiles()).toEqual([RESET_MARKER]);
  });

  it('clears the other phone, apart from what it adds later', async () => {
    await deleteAllData(first);
    await first.syncMutex.waitForUnlock();
    jest.setSystemTime(Date.now() + 1000);
    await createManualEvent(second, buildEvent({ subjectName: 'سعد' }));

    await syncSnapshots(second);

    expect(await listSubjectNames(second)).toEqual(['سعد']);
  });

  it('keeps what is entered afterwards on a clock that has gone back', async () => {
    await deleteAllData(first);
    jest.setSystemTime(Date.now() - 3_600_000);
    await createManualEvent(first, buildEvent({ subjectName: 'سعد' }));
    await updatePreferences(first, { appearance: 'dark' });

    await syncSnapshots(first);
    await syncSnapshots(second);

    expect([await listSubjectNames(second), second.preferencesStore.getState().appearance]).toEqual([
      ['سعد'],
      'dark',
    ]);
  });
});
