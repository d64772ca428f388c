import { createTestPhones, freezeSyncTimers } from '@test/createTestPhones';
import type { TestContext } from '@test/createTestServices';
import { buildEvent } from '@test/factories/buildEvent';
import { TEST_NOW } from '@test/testTime';
import fc from 'fast-check';

import { groupBy } from '@/lib/collection/groupBy';
import type { SyncState } from '@/lib/sync/SyncState';

import { deleteAllData } from '../deleteAllData';
import { createManualEvent, deleteEvent, updateEvent } from '../events/eventMutations';
import { importBackup } from './backupFile';
import { readLocalState } from './localSyncState';
import { syncSnapshots } from './syncSnapshots';

const step = fc.record({
  action: fc.constantFrom(
    'add',
    'add',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'sync',
    'sync',
    'deleteAll',
    'export',
    'import',
  ),
  phoneIndex: fc.nat(2),
  eventIndex: fc.nat(),
  // Few distinct values, so that timestamps tie and go backwards.
  clockOffsetMs: fc.constantFrom(-3_600_000, 0, 1, 2, 3_600_000),
  failingCall: fc.constantFrom(
    null,
    null,
    null,
    'listSnapshots' as const,
    'writeSnapshot' as const,
    'deleteSnapshot' as const,
  ),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** What the users did, with the timestamp that each action received. A deletion has null `notes`. */
interface History {
  writes: { id: string; timestamp: number; notes: string | null }[];
  resetAt: number;
  backup?: SyncState;
}

async function runUserAction(phone: TestContext, { action, eventIndex }: Step, history: History) {
  const events = (await phone.eventRepository.listEvents()).sort((first, second) =>
    first.notes.localeCompare(second.notes),
  );
  const id = events[eventIndex % events.length]?.id;
  const notes = `write ${history.writes.length}`;

  if (action === 'add') await createManualEvent(phone, buildEvent({ notes }));
  if (action === 'edit' && id) await updateEvent(phone, { id, notes });
  if (action === 'delete' && id) await deleteEvent(phone, id);
  if (action === 'export') history.backup = await readLocalState(phone);
  if (action === 'import' && history.backup) await importBackup(phone, history.backup);
  if (action === 'deleteAll') await deleteAllData(phone);
}

/** Holds the sync mutex, so that every recorded change comes from the user and none from a merge. */
function recordUserAction(phone: TestContext, userStep: Step, history: History) {
  return phone.syncMutex.runExclusive(async () => {
    const listWrites = ({ events, tombstones }: SyncState) => [
      ...events.map(({ id, updatedAt, notes }) => ({ id, timestamp: updatedAt, notes })),
      ...tombstones.map(({ id, deletedAt }) => ({ id, timestamp: deletedAt, notes: null })),
    ];
    const previousWrites = listWrites(await readLocalState(phone)).map((write) => JSON.stringify(write));
    await runUserAction(phone, userStep, history);
    const state = await readLocalState(phone);
    const newWrites = listWrites(state).filter((write) => !previousWrites.includes(JSON.stringify(write)));

    expect(newWrites.filter(({ timestamp }) => timestamp <= state.resetAt)).toEqual([]);
    history.writes.push(...newWrites);
    if (userStep.action === 'deleteAll') history.resetAt = Math.max(history.resetAt, state.resetAt);
  });
}

async function runStep(phone: TestContext, currentStep: Step, history: History) {
  const { action, clockOffsetMs, failingCall } = currentStep;
  jest.setSystemTime(TEST_NOW.getTime() + clockOffsetMs);
  const failure =
    failingCall &&
    jest.spyOn(phone.services.cloudStorage, failingCall).mockRejectedValue(new Error('Cloud failure'));
  await (action === 'sync' ? syncSnapshots(phone) : recordUserAction(phone, currentStep, history));
  await phone.syncMutex.waitForUnlock();
  failure?.mockRestore();
}

/** An event exists if its latest action, after the latest reset, is an edit. Tied edits are all acceptable. */
function getExpectedNotes({ writes, resetAt }: History) {
  const entries = [...groupBy(writes, ({ id }) => id)].flatMap(([id, eventWrites]) => {
    const latestTimestamp = Math.max(...eventWrites.map(({ timestamp }) => timestamp));
    const edits = eventWrites.filter(
      ({ timestamp, notes }) => timestamp === latestTimestamp && notes !== null,
    );
    const pattern = `^(${edits.map(({ notes }) => notes).join('|')})$`;
    return latestTimestamp > resetAt && edits.length > 0 ? [[id, expect.stringMatching(pattern)]] : [];
  });
  return Object.fromEntries(entries);
}

it('converges on three phones to the latest action on each event', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async (steps) => {
    freezeSyncTimers();
    const phones = await createTestPhones(3);
    const history: History = { writes: [], resetAt: 0 };

    for (const currentStep of steps) await runStep(phones[currentStep.phoneIndex], currentStep, history);
    for (const phone of [...phones, ...phones]) await syncSnapshots(phone);

    const results = await Promise.all(
      phones.map(async ({ eventRepository }) =>
        Object.fromEntries((await eventRepository.listEvents()).map(({ id, notes }) => [id, notes])),
      ),
    );
    expect(results).toEqual([getExpectedNotes(history), results[0], results[0]]);
  });

  await fc.assert(property, { seed: 20270114, numRuns: 60 });
});
