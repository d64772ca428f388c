import { screen } from '@testing-library/react-native';

import type { Event } from '@/lib/event/Event';

import { buildEvent } from '../factories/buildEvent';
import { getScheduledTimes } from '../getScheduledTimes';
import { renderApp } from '../renderApp';
import { pressButton, pressControl, selectOption } from '../userActions';
import { saveForm } from './eventFormActions';

const renderEditForm = (overrides: Partial<Event>) =>
  renderApp({ events: [buildEvent(overrides)], initialUrl: '/event/event-1/edit' });

async function openReminderEditor(overrides: Partial<Event> = {}) {
  const app = await renderEditForm({ date: '2027-01-21', ...overrides });
  await pressButton(/تذكير/);
  return app;
}

async function saveReminders() {
  await pressButton('تم');
  await saveForm();
}

describe('reminder editor', () => {
  it('adds a reminder with its own day and time', async () => {
    const { services } = await openReminderEditor();

    await pressButton('أضف تذكيرًا');
    await selectOption('٧ أيام');
    await selectOption('٣٠');
    await pressButton('اعتمد الوقت');
    await saveReminders();

    expect(getScheduledTimes(services)).toEqual(['2027-01-14 17:30', '2027-01-20 19:00', '2027-01-21 09:00']);
  });

  it.each([
    ['button', 'احذف التذكير: قبلها بيوم، ٧:٠٠ م'],
    ['switch', 'قبلها بيوم، ٧:٠٠ م'],
  ] as const)('cancels a notification through the %s of its reminder', async (role, name) => {
    const { services } = await openReminderEditor();

    await pressControl(role, name);
    await saveReminders();

    expect(getScheduledTimes(services)).toEqual(['2027-01-21 09:00']);
  });

  it('reports two identical reminders', async () => {
    await openReminderEditor({
      reminders: [-2, -1].map((dayOffset) => ({ dayOffset, time: '19:00', enabled: true })),
    });

    await pressButton('قبلها بيومين، ٧:٠٠ م');
    await selectOption('يوم');
    await pressButton('اعتمد الوقت');

    expect(screen.getByRole('alert')).toHaveTextContent(/هناك تذكيران في الوقت نفسه/);
  });

  it('allows no sixth reminder', async () => {
    await openReminderEditor({
      reminders: [-4, -3, -2, -1, 0].map((dayOffset) => ({ dayOffset, time: '09:00', enabled: true })),
    });

    expect(screen.getByRole('button', { name: 'أضف تذكيرًا' })).toBeDisabled();
  });
});

describe('reminders in the form', () => {
  it('marks a reminder that falls after the start', async () => {
    await renderEditForm({ startTime: '08:00' });

    expect(screen.getByText('الخميس ١٤ يناير، بعد بداية المناسبة')).toBeOnTheScreen();
  });

  it('offers a reminder before the start when all have passed', async () => {
    const { services } = await renderEditForm({ date: '2027-01-12', startTime: '21:00' });

    await pressButton('ذكّرني الساعة ٧:٠٠ م');
    await saveForm();

    expect(getScheduledTimes(services)).toEqual(['2027-01-12 19:00']);
  });
});
