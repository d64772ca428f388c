import { buildEvent } from '@test/factories/buildEvent';
import { openTestDatabase } from '@test/openTestDatabase';
import { TEST_NOW } from '@test/testTime';

import { createDatabase } from './Database';
import { createEventRepository } from './EventRepository';

const REMINDER = { dayOffset: -7, time: '17:00', enabled: false };

async function createRepositoryWithEvent(overrides = {}) {
  const database = createDatabase(openTestDatabase);
  const repository = createEventRepository(database);
  const event = await repository.createEvent(buildEvent(overrides), TEST_NOW);
  const selectRows = (table: string) =>
    database.runQuery((connection) => connection.getAllAsync(`SELECT * FROM ${table}`, []));
  return { repository, event, selectRows };
}

describe('EventRepository', () => {
  it('returns every field as it was stored', async () => {
    const text = `'); DROP TABLE events; -- "فهد" \\ 🎉\n`;
    const { repository, event } = await createRepositoryWithEvent({
      subjectName: '007',
      hosts: [text],
      notes: text,
      reminders: [REMINDER],
    });

    expect(await repository.listEvents()).toEqual([event]);
  });

  it('replaces the reminders on update', async () => {
    const { repository } = await createRepositoryWithEvent();

    await repository.updateEvent('event-1', { reminders: [REMINDER] }, TEST_NOW);

    expect(await repository.listEvents()).toMatchObject([{ reminders: [REMINDER] }]);
  });

  it('advances updatedAt when the clock has gone back', async () => {
    const { repository } = await createRepositoryWithEvent();

    const { updatedAt } = await repository.updateEvent('event-1', { notes: 'هدية' }, new Date(0));

    expect(updatedAt).toBe(TEST_NOW.getTime() + 1);
  });

  it('keeps both of two concurrent updates', async () => {
    const { repository } = await createRepositoryWithEvent();

    await Promise.all([
      repository.updateEvent('event-1', { notes: 'هدية' }, TEST_NOW),
      repository.updateEvent('event-1', { attendance: 'attended' }, TEST_NOW),
    ]);

    expect(await repository.listEvents()).toMatchObject([{ notes: 'هدية', attendance: 'attended' }]);
  });

  it('rolls back an update that fails part of the way', async () => {
    const { repository, event } = await createRepositoryWithEvent();

    await expect(
      repository.updateEvent('event-1', { notes: 'هدية', reminders: [REMINDER, REMINDER] }, TEST_NOW),
    ).rejects.toThrow('UNIQUE');

    expect(await repository.listEvents()).toEqual([event]);
  });

  it('leaves only a tombstone of a deleted event', async () => {
    const { repository, selectRows } = await createRepositoryWithEvent();

    await repository.deleteEvent('event-1', TEST_NOW);

    const tables = await Promise.all(['events', 'reminders', 'tombstones'].map(selectRows));
    expect(tables).toEqual([[], [], [{ id: 'event-1', deletedAt: TEST_NOW.getTime() + 1 }]]);
  });
});
