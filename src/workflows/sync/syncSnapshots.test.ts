import { createTestPhones, freezeSyncTimers, listSubjectNames } from '@test/createTestPhones';
import { createTestContext, type TestContext } from '@test/createTestServices';
import { buildEvent } from '@test/factories/buildEvent';
import { buildSnapshot } from '@test/factories/buildSnapshot';
import { getScheduledTimes } from '@test/getScheduledTimes';
import { suspendCall } from '@test/suspendCall';

import { createManualEvent, deleteEvent, updateEvent } from '../events/eventMutations';
import { updatePreferences } from '../updatePreferences';
import { subscribeToCloudChanges, syncSnapshots } from './syncSnapshots';

let first: TestContext;
let second: TestContext;
let eventId: string;
const getCloudFiles = () => first.services.cloudStorage.files;
const getStatus = (phone: TestContext) => phone.syncStore.getState().status;
const advanceDays = (dayCount: number) => jest.setSystemTime(Date.now() + dayCount * 86_400_000);

beforeEach(async () => {
  freezeSyncTimers();
  [first, second] = await createTestPhones(2);
  eventId = (await createManualEvent(first, buildEvent())).id;
  await syncSnapshots(first);
});

describe('merging', () => {
  it('restores an event with its reminders', async () => {
    await syncSnapshots(second);

    expect(getScheduledTimes(second.services)).toEqual(['2027-01-13 19:00', '2027-01-14 09:00']);
  });

  it('carries a deletion to the other phone', async () => {
    await syncSnapshots(second);
    await deleteEvent(second, eventId);

    await syncSnapshots(second);
    await syncSnapshots(first);

    expect(await listSubjectNames(first)).toEqual([]);
  });

  it('merges each preference by its own timestamp', async () => {
    await updatePreferences(first, { locale: 'en' });
    await syncSnapshots(first);
    advanceDays(1);
    await updatePreferences(second, { appearance: 'dark' });

    await syncSnapshots(second);

    expect(second.preferencesStore.getState()).toMatchObject({ locale: 'en', appearance: 'dark' });
  });

  it('keeps an edit that is made during a sync', async () => {
    await syncSnapshots(second);
    const { listSnapshots } = first.services.cloudStorage;
    first.services.cloudStorage.listSnapshots = async () => {
      await updateEvent(first, { id: eventId, subjectName: 'سعد' });
      return listSnapshots();
    };

    await syncSnapshots(first);

    expect(await listSubjectNames(first)).toEqual(['سعد']);
  });

  it('merges a cloud that looks empty after a reinstall and fills in later', async () => {
    const { cloudStorage } = second.services;
    cloudStorage.files = new Map();
    subscribeToCloudChanges(second);
    await createManualEvent(second, buildEvent({ subjectName: 'سعد' }));
    await syncSnapshots(second);

    cloudStorage.files = new Map([...getCloudFiles(), ...cloudStorage.files]);
    cloudStorage.emitChange('changed');
    await second.syncMutex.waitForUnlock();

    expect(await listSubjectNames(second)).toEqual(['سعد', 'فهد']);
  });
});

describe('writing', () => {
  it('writes nothing when nothing has changed, also after a restart', async () => {
    const writeSnapshot = jest.spyOn(first.services.cloudStorage, 'writeSnapshot');

    await syncSnapshots(first);
    await syncSnapshots(await createTestContext(first.services));

    expect(writeSnapshot).not.toHaveBeenCalled();
  });

  it('reads no event at a launch after which nothing has changed', async () => {
    const restartedPhone = await createTestContext(first.services);
    const readRecords = jest.spyOn(restartedPhone.syncRepository, 'readRecords');

    await syncSnapshots(restartedPhone);

    expect(readRecords).not.toHaveBeenCalled();
  });

  it('writes an edit that was made during the previous write', async () => {
    const { writeSnapshot } = first.services.cloudStorage;
    jest.spyOn(first.services.cloudStorage, 'writeSnapshot').mockImplementationOnce(async (file) => {
      await updateEvent(first, { id: eventId, subjectName: 'سعد' });
      await writeSnapshot(file);
    });
    await updateEvent(first, { id: eventId, notes: 'هدية' });

    for (const phone of [first, first, second]) await syncSnapshots(phone);

    expect(await listSubjectNames(second)).toEqual(['سعد']);
  });

  it('writes once, shortly after a burst of changes', async () => {
    const writeSnapshot = jest.spyOn(first.services.cloudStorage, 'writeSnapshot');
    await updateEvent(first, { id: eventId, notes: 'هدية' });
    await updateEvent(first, { id: eventId, attendance: 'attended' });

    jest.advanceTimersByTime(1500);
    await first.syncMutex.waitForUnlock();

    expect(writeSnapshot).toHaveBeenCalledTimes(1);
  });

  it('completes a write that a kill interrupted', async () => {
    await updateEvent(first, { id: eventId, subjectName: 'سعد' });
    await Promise.race([suspendCall(first.services.cloudStorage, 'writeSnapshot'), syncSnapshots(first)]);

    await syncSnapshots(await createTestContext(first.services));
    await syncSnapshots(second);

    expect(await listSubjectNames(second)).toEqual(['سعد']);
  });

  it.each([
    [30, 2],
    [31, 1],
  ])('after %i days leaves %i of two snapshots', async (dayCount, expectedCount) => {
    advanceDays(dayCount);

    await syncSnapshots(second);

    expect(getCloudFiles().size).toBe(expectedCount);
  });
});

describe('failures', () => {
  it.each([
    ['corruptSnapshot', async () => 'UEsDtruncated'],
    ['updateRequired', () => buildSnapshot({}, 2)],
  ])('reports %s, leaves the file untouched and merges the rest', async (expectedStatus, buildContent) => {
    const content = await buildContent();
    getCloudFiles().set('other.zip', content);

    await syncSnapshots(second);

    expect([getStatus(second), getCloudFiles().get('other.zip'), await listSubjectNames(second)]).toEqual([
      expectedStatus,
      content,
      ['فهد'],
    ]);
  });

  it('writes under a new name when its own snapshot is corrupt', async () => {
    const [ownName] = getCloudFiles().keys();
    getCloudFiles().set(ownName, 'UEsDtruncated');

    await syncSnapshots(first);

    expect([...getCloudFiles().values()]).toEqual(['UEsDtruncated', expect.stringMatching(/^UEsDB/)]);
  });

  it('reports a full quota and keeps the only copy in the cloud', async () => {
    second.services.cloudStorage.quota = 0;
    advanceDays(31);

    await syncSnapshots(second);

    expect([getStatus(second), getCloudFiles().size]).toEqual(['quotaExceeded', 1]);
  });

  it('writes again after the cloud refuses a write that it had accepted', async () => {
    subscribeToCloudChanges(first);
    first.services.cloudStorage.quota = 0;
    first.services.cloudStorage.emitChange('quotaExceeded');

    await syncSnapshots(first);

    expect(getStatus(first)).toBe('quotaExceeded');
  });

  it('makes room by deleting an expired snapshot', async () => {
    const [content] = getCloudFiles().values();
    getCloudFiles().set('old-phone.zip', content);
    second.services.cloudStorage.quota = content.length * 2.5;
    advanceDays(31);

    await syncSnapshots(second);

    expect(getStatus(second)).toBe('upToDate');
  });

  it('gives up on a cloud that does not answer', async () => {
    const suspension = suspendCall(first.services.cloudStorage, 'listSnapshots');
    const sync = syncSnapshots(first);
    await suspension;

    jest.advanceTimersByTime(30_000);
    await sync;

    expect(first.services.logError).toHaveBeenCalledWith(
      new Error('Cloud operation timed out after 30000 ms'),
    );
  });
});
