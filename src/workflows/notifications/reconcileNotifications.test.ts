import { createTestContext, type TestContext } from '@test/createTestServices';
import { buildEvent, buildEvents } from '@test/factories/buildEvent';
import { getScheduledTimes } from '@test/getScheduledTimes';
import { storeEvents } from '@test/storeEvents';
import { TEST_NOW } from '@test/testTime';

import { createRange } from '@/lib/collection/createRange';
import { addDays } from '@/lib/date/localDate';

import { updatePreferences } from '../updatePreferences';
import { reconcileNotifications } from './reconcileNotifications';
import { requestNotificationPermission } from './requestNotificationPermission';

let context: TestContext;
const getScheduled = () => context.services.notifications.store.getState().scheduled;
const storeEightyEvents = () =>
  storeEvents(
    context,
    buildEvents(...createRange(0, 79).map((index) => ({ date: addDays('2027-02-01', index) }))),
  );

beforeEach(async () => {
  context = await createTestContext();
  jest.useFakeTimers({ now: TEST_NOW });
});

describe('reconcileNotifications', () => {
  it('names the title, day, time and venue, and links to the event', async () => {
    await storeEvents(context, [buildEvent({ venueName: 'قاعة الريم' })]);

    expect(getScheduled()).toMatchObject([
      { title: 'زواج فهد', body: 'غدًا، ٨:٠٠\u00a0م، \u2068قاعة الريم\u2069', path: '/event/event-1' },
      { title: 'زواج فهد', body: 'الليلة، ٨:٠٠\u00a0م، \u2068قاعة الريم\u2069', path: '/event/event-1' },
    ]);
  });

  it('rewrites pending notifications when the language changes', async () => {
    await storeEvents(context, [buildEvent({ subjectName: 'Fahad' })]);

    await updatePreferences(context, { locale: 'en' });
    await context.notificationMutex.waitForUnlock();

    expect(getScheduled()[0]).toMatchObject({ title: 'Wedding of Fahad', body: 'Tomorrow, 8:00\u00a0PM' });
  });

  it('schedules the soonest 60 of 160 reminders, then a request to open the app', async () => {
    await storeEightyEvents();

    expect(getScheduledTimes(context.services).slice(59)).toEqual(['2027-03-02 09:00', '2027-03-02 09:01']);
    expect(getScheduled()[60].body).toBe('افتح مواجيب لتستمر التذكيرات.');
  });

  it('schedules later reminders once earlier ones have fired', async () => {
    await storeEightyEvents();
    jest.setSystemTime(new Date('2027-04-20T12:00'));

    await reconcileNotifications(context);

    expect(getScheduledTimes(context.services)).toEqual(['2027-04-20 19:00', '2027-04-21 09:00']);
  });

  it('keeps the wall-clock time after a time-zone change', async () => {
    await storeEvents(context, [buildEvent()]);
    setTimeZone('Europe/London');

    await reconcileNotifications(context);

    expect(getScheduled().map(({ fireAt }) => new Date(fireAt))).toEqual([
      new Date('2027-01-13T19:00Z'),
      new Date('2027-01-14T09:00Z'),
    ]);
  });

  it('moves a reminder inside a daylight-saving gap past the gap', async () => {
    setTimeZone('Europe/London');

    await storeEvents(context, [
      buildEvent({ date: '2027-03-28', reminders: [{ dayOffset: 0, time: '01:30', enabled: true }] }),
    ]);

    expect(getScheduledTimes(context.services)).toEqual(['2027-03-28 02:30']);
  });

  it('schedules the waiting reminders when the permission is granted', async () => {
    context.services.notifications.store.setState({ permission: 'undetermined' });
    await storeEvents(context, [buildEvent()]);
    expect(getScheduled()).toEqual([]);

    await requestNotificationPermission(context);

    expect(getScheduledTimes(context.services)).toEqual(['2027-01-13 19:00', '2027-01-14 09:00']);
  });

  it('does not cancel a reminder that the system is late to deliver', async () => {
    await storeEvents(context, [buildEvent()]);
    jest.setSystemTime(new Date('2027-01-14T09:20'));

    await reconcileNotifications(context);

    expect(getScheduledTimes(context.services)).toEqual(['2027-01-14 09:00']);
  });

  it('schedules nothing again when nothing has changed', async () => {
    await storeEvents(context, [buildEvent()]);
    const scheduleNotification = jest.spyOn(context.services.notifications, 'scheduleNotification');

    await reconcileNotifications(context);

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('schedules everything again after a restart', async () => {
    await storeEvents(context, [buildEvent()]);
    const scheduleNotification = jest.spyOn(context.services.notifications, 'scheduleNotification');

    await reconcileNotifications(await createTestContext(context.services));

    expect(scheduleNotification).toHaveBeenCalledTimes(2);
  });
});
