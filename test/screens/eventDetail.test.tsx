import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Event } from '@/lib/event/Event';

import { createTestServices } from '../createTestServices';
import { buildEvent } from '../factories/buildEvent';
import { getScheduledTimes } from '../getScheduledTimes';
import { renderApp } from '../renderApp';
import { pressButton, returnToForeground, selectOption } from '../userActions';
import { chooseDate, enterGroomName, saveForm } from './eventFormActions';

async function renderDetail(overrides: Partial<Event> = {}, notificationState = {}) {
  const services = await createTestServices();
  services.notifications.store.setState(notificationState);
  return renderApp({ services, events: [buildEvent(overrides)], initialUrl: '/event/event-1' });
}

describe('event detail', () => {
  it('shows the Hijri date beside the Gregorian one', async () => {
    await renderDetail();

    expect(screen.getByText('الخميس ١٤ يناير ٢٠٢٧، ٨:٠٠ م')).toBeOnTheScreen();
    expect(screen.getByText('٦ شعبان ١٤٤٨ هـ')).toBeOnTheScreen();
  });

  it('opens the maps link', async () => {
    await renderDetail({ venueMapUrl: 'https://maps.example.com/1' });

    await pressButton('افتح في الخرائط');

    expect(Linking.openURL).toHaveBeenCalledWith('https://maps.example.com/1');
  });

  it('leads to the form when the venue has no link', async () => {
    const { getPathname } = await renderDetail({ venueName: 'قاعة الريم' });

    await pressButton('أضف رابط الموقع');

    expect(getPathname()).toBe('/event/event-1/edit');
  });

  it.each([
    ['2027-01-14', 'سأحضر', 'attended'],
    ['2027-01-05', 'لم أحضر', 'skipped'],
  ])('stores the attendance of an event on %s through "%s"', async (date, label, expectedAttendance) => {
    const { context } = await renderDetail({ date });

    await selectOption(label);

    expect(await context.eventRepository.listEvents()).toMatchObject([{ attendance: expectedAttendance }]);
  });

  it('shows a not-found state for an unknown id', async () => {
    await renderApp({ initialUrl: '/event/unknown' });

    expect(screen.getByText('لم نجد هذه الدعوة')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('removes the event and its notifications after confirmation', async () => {
    const { services } = await renderDetail();

    await pressButton('حذف');
    await pressButton('احذف الدعوة');

    expect(screen.getByText('لا توجد دعوات بعد')).toBeOnTheScreen();
    expect(getScheduledTimes(services)).toEqual([]);
  });

  it('keeps the event when cancelled', async () => {
    const { context } = await renderDetail();

    await pressButton('حذف');
    await pressButton('إلغاء');

    expect(await context.eventRepository.listEvents()).toHaveLength(1);
  });
});

describe('notification problems', () => {
  it('leads to the system settings when notifications are denied', async () => {
    const { services } = await renderDetail({}, { permission: 'denied' });

    await pressButton('افتح الإعدادات');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it('schedules the reminders on return from granting the permission', async () => {
    const { services } = await renderDetail({}, { permission: 'denied' });
    services.notifications.store.setState({ permission: 'granted' });

    await returnToForeground();

    expect(getScheduledTimes(services)).toEqual(['2027-01-13 19:00', '2027-01-14 09:00']);
  });

  it('saves the event and tells the user when the scheduler throws', async () => {
    const { services } = await renderApp({ initialUrl: '/event/new' });
    services.notifications.store.setState({ isSchedulingFailing: true });

    await enterGroomName('فهد');
    await chooseDate('١٤ يناير');
    await saveForm();

    expect(screen.getByRole('heading')).toHaveTextContent('زواج فهد');
    expect(screen.getByRole('alert')).toHaveTextContent('دعواتك محفوظة، لكن تعذّر ضبط التذكيرات.');
  });

  it('schedules the reminders on a retry', async () => {
    const { services } = await renderDetail({}, { isSchedulingFailing: true });
    services.notifications.store.setState({ isSchedulingFailing: false });

    await pressButton('حاول مجددًا');

    expect(getScheduledTimes(services)).toHaveLength(2);
  });
});
