import { screen, within } from '@testing-library/react-native';

import { buildEvent, buildEvents } from '../factories/buildEvent';
import { getScheduledTimes } from '../getScheduledTimes';
import { renderApp } from '../renderApp';
import { enterText, pressButton, selectOption } from '../userActions';
import { chooseDate, chooseStartTime, enterGroomName, saveForm } from './eventFormActions';

const getCards = () => within(screen.getByLabelText('دعوات هذا الأسبوع')).getAllByRole('button');
const getFilterTabs = () => screen.getByLabelText('عرض الدعوات');

async function addWeddingInFiveDays() {
  const app = await renderApp({ initialUrl: '/event/new' });
  await enterGroomName('فهد');
  await chooseDate('١٧ يناير');
  await chooseStartTime('٨:٠٠ م');
  await saveForm();
  return app;
}

async function addUndatedEngagement() {
  const app = await renderApp({ initialUrl: '/event/new' });
  await selectOption('خطوبة');
  await enterText('اسم الخاطب أو المخطوبة', 'ريم');
  await saveForm();
  return app;
}

describe('empty start', () => {
  it('shows the empty state', async () => {
    await renderApp();

    expect(screen.getByText('لا توجد دعوات بعد')).toBeOnTheScreen();
  });

  it('shows 0 on every tab', async () => {
    await renderApp();

    expect(getFilterTabs()).toHaveTextContent('القادمة٠السابقة٠بلا تاريخ٠الكل٠');
  });
});

describe('manual add', () => {
  it('schedules reminders for the evening before and the morning of the event', async () => {
    const { services } = await addWeddingInFiveDays();

    expect(getScheduledTimes(services)).toEqual(['2027-01-16 19:00', '2027-01-17 09:00']);
  });

  it('shows the event in the carousel', async () => {
    await addWeddingInFiveDays();

    await pressButton('رجوع');

    expect(getCards()[0]).toHaveTextContent('بعد ٥ أيامزواج فهدالأحد، ٨:٠٠ م');
  });

  it('keeps the event after a restart', async () => {
    const { services, unmount } = await addWeddingInFiveDays();
    unmount();

    await renderApp({ services });

    expect(screen.getByRole('button', { name: 'زواج فهد، الأحد ١٧ يناير، ٨:٠٠ م' })).toBeOnTheScreen();
  });

  it('does not double the occasion word in the title', async () => {
    await renderApp({ initialUrl: '/event/new' });

    await selectOption('عقيقة');
    await enterText('اسم المولود أو المولودة', 'عقيقة سالم');
    await saveForm();

    expect(screen.getByRole('heading')).toHaveTextContent('عقيقة سالم');
  });
});

describe('date change', () => {
  it('replaces the notifications with ones relative to the new date', async () => {
    const { services } = await renderApp({
      events: [buildEvent({ date: '2027-01-17' })],
      initialUrl: '/event/event-1',
    });

    await pressButton('تعديل');
    await chooseDate('٢٠ يناير');
    await saveForm();

    expect(getScheduledTimes(services)).toEqual(['2027-01-19 19:00', '2027-01-20 09:00']);
  });
});

describe('event without a date', () => {
  it('appears under No date and All only', async () => {
    await addUndatedEngagement();

    await pressButton('رجوع');

    expect(getFilterTabs()).toHaveTextContent('القادمة٠السابقة٠بلا تاريخ١الكل١');
  });

  it('schedules no notification', async () => {
    const { services } = await addUndatedEngagement();

    expect(getScheduledTimes(services)).toEqual([]);
  });
});

describe('carousel', () => {
  it('shows the conflict badge on both overlapping events', async () => {
    await renderApp({ events: buildEvents({ startTime: '20:00' }, { startTime: '21:00' }) });

    expect(getCards().filter((card) => within(card).queryByText('تعارض'))).toHaveLength(2);
  });

  it('holds the coming week while All holds every event', async () => {
    await renderApp({
      events: buildEvents({ date: '2027-01-14' }, { date: '2027-01-18' }, { date: '2027-02-21' }),
    });

    expect(getCards()).toHaveLength(2);
    expect(screen.getByRole('tab', { name: 'الكل' })).toHaveTextContent('الكل٣');
  });
});
