import { createTestContext, type TestContext } from '@test/createTestServices';
import { buildEvent } from '@test/factories/buildEvent';
import { TEST_NOW } from '@test/testTime';
import fc from 'fast-check';

import { addDays } from '@/lib/date/localDate';
import type { Event } from '@/lib/event/Event';
import { getReminderKey } from '@/lib/reminder/Reminder';

import { createManualEvent, deleteEvent, updateEvent } from '../events/eventMutations';
import { reconcileNotifications } from './reconcileNotifications';

const date = fc.integer({ min: -2, max: 14 }).map((dayCount) => addDays('2027-01-12', dayCount));
const subjectName = fc.constantFrom('فهد', 'سعد', 'خالد');
const reminders = fc.uniqueArray(
  fc.record({
    dayOffset: fc.integer({ min: -7, max: 0 }),
    time: fc.constantFrom('00:00', '09:00', '19:00'),
    enabled: fc.boolean(),
  }),
  { selector: getReminderKey, maxLength: 5 },
);
const changes = fc.oneof(
  fc.record({ date }),
  fc.record({ subjectName, reminders }),
  fc.constant({ date: null, startTime: null }),
);

const operation = fc.oneof(
  fc.record({ type: fc.constant('add' as const), details: fc.record({ date, subjectName, reminders }) }),
  fc.record({ type: fc.constant('edit' as const), eventIndex: fc.nat(), changes }),
  fc.record({ type: fc.constant('delete' as const), eventIndex: fc.nat() }),
  fc.record({ type: fc.constant('changeClock' as const), hourCount: fc.integer({ min: -48, max: 96 }) }),
);
type Operation = typeof operation extends fc.Arbitrary<infer Value> ? Value : never;

async function changeClock(context: TestContext, hourCount: number) {
  jest.setSystemTime(Date.now() + hourCount * 3_600_000);
  // The system delivers, and so removes, the notifications whose time has come.
  context.services.notifications.store.setState(({ scheduled }) => ({
    scheduled: scheduled.filter(({ fireAt }) => fireAt > Date.now()),
  }));
  await reconcileNotifications(context);
}

async function applyOperation(context: TestContext, step: Operation) {
  if (step.type === 'add') return createManualEvent(context, buildEvent(step.details));
  if (step.type === 'changeClock') return changeClock(context, step.hourCount);

  const events = await context.eventRepository.listEvents();
  if (events.length === 0) return;
  const { id } = events[step.eventIndex % events.length];
  return step.type === 'edit' ? updateEvent(context, { id, ...step.changes }) : deleteEvent(context, id);
}

/** An independent statement of the rule, valid for Riyadh, which has no daylight saving. */
function describeExpectedNotifications(event: Event) {
  return event.reminders
    .filter(({ enabled }) => enabled && event.date !== null)
    .map(({ dayOffset, time }) => Date.parse(`${event.date}T${time}+03:00`) + dayOffset * 86_400_000)
    .filter((fireAt) => fireAt > Date.now())
    .map((fireAt) => `/event/${event.id} زواج ${event.subjectName} ${fireAt}`);
}

it('holds exactly the expected notifications after any sequence of operations', async () => {
  const property = fc.asyncProperty(
    fc.array(operation, { minLength: 5, maxLength: 12 }),
    async (operations) => {
      const context = await createTestContext();
      jest.useFakeTimers({ now: TEST_NOW });

      for (const step of operations) {
        await applyOperation(context, step);
        await context.notificationMutex.waitForUnlock();

        const expected = (await context.eventRepository.listEvents()).flatMap(describeExpectedNotifications);
        const { scheduled } = context.services.notifications.store.getState();
        expect(scheduled.map(({ path, title, fireAt }) => `${path} ${title} ${fireAt}`).sort()).toEqual(
          expected.sort(),
        );
      }
    },
  );

  await fc.assert(property, { seed: 20270112, numRuns: 100 });
});
