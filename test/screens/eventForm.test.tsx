import { fireEvent, screen } from '@testing-library/react-native';

import { buildEvent } from '../factories/buildEvent';
import { renderApp, type RenderAppOptions } from '../renderApp';
import { enterText, flushUpdates, pressButton, selectOption } from '../userActions';
import { chooseDate, chooseEndTime, chooseStartTime, enterGroomName, saveForm } from './eventFormActions';

const renderNewForm = (options?: RenderAppOptions) => renderApp({ ...options, initialUrl: '/event/new' });

describe('fields', () => {
  it('previews the title while the name is typed', async () => {
    await renderNewForm();

    await enterGroomName('حفل زفاف فهد');

    expect(screen.getByText('زواج فهد')).toBeOnTheScreen();
  });

  it('saves a host that was typed but not confirmed', async () => {
    const { context } = await renderNewForm();
    await enterText('الداعون', 'سعد');
    await pressButton('أضف هذا الداعي');

    await enterText('الداعون', ' ناصر  بن سعد ');
    await saveForm();

    expect(await context.eventRepository.listEvents()).toMatchObject([{ hosts: ['سعد', 'ناصر بن سعد'] }]);
  });

  it('fills the maps link from a suggested venue', async () => {
    await renderNewForm({
      events: [buildEvent({ venueName: 'قاعة الريم', venueMapUrl: 'https://maps.example.com/1' })],
    });

    await pressButton(/^اختر .قاعة الريم/);

    expect(screen.getByLabelText('رابط الموقع')).toHaveDisplayValue('https://maps.example.com/1');
  });

  it('names a conflicting event before the save', async () => {
    await renderNewForm({ events: [buildEvent({ date: '2027-01-14', startTime: '20:00' })] });

    await chooseDate('١٤ يناير');
    await chooseStartTime('٩:٠٠ م');

    expect(screen.getByRole('alert')).toHaveTextContent('تتعارض مع «\u2068زواج فهد\u2069» الساعة ٨:٠٠ م');
  });

  it('says that an end before the start is on the next day', async () => {
    await renderNewForm();

    await chooseStartTime('٩:٠٠ م');
    await chooseEndTime('١:٠٠ ص');

    expect(screen.getByText('تنتهي في اليوم التالي')).toBeOnTheScreen();
  });
});

describe('date and time sheets', () => {
  it('sets the coming Thursday with one shortcut', async () => {
    await renderNewForm();

    await pressButton(/^التاريخ/);
    await selectOption('الخميس');

    expect(screen.getByRole('button', { name: 'التاريخ، الخميس ١٤ يناير، ٦ شعبان' })).toBeOnTheScreen();
  });

  it('reaches a Hijri date in another year through the month picker', async () => {
    await renderNewForm();

    await pressButton(/^التاريخ/);
    await selectOption('هجري');
    await pressButton(/اختر الشهر والسنة/);
    await selectOption('١٤٤٩');
    await selectOption('شوال');
    await selectOption(/، ٣ شوال/);

    expect(screen.getByRole('button', { name: 'التاريخ، الاثنين ٢٨ فبراير ٢٠٢٨، ٣ شوال' })).toBeOnTheScreen();
  });

  it('sets an uncommon time in three taps', async () => {
    await renderNewForm();
    await pressButton(/^الوقت/);

    await selectOption('صباحًا');
    await selectOption('١١');
    await selectOption('٤٥');

    expect(screen.getByRole('button', { name: 'الوقت، ١١:٤٥ ص' })).toBeOnTheScreen();
  });

  it('clears the date and the time of an event', async () => {
    const { context } = await renderApp({ events: [buildEvent()], initialUrl: '/event/event-1/edit' });

    await chooseStartTime('بلا وقت');
    await pressButton(/^التاريخ/);
    await selectOption('بلا تاريخ');
    await saveForm();

    expect(await context.eventRepository.listEvents()).toMatchObject([{ date: null, startTime: null }]);
  });
});

describe('validation', () => {
  it('shows a message for each invalid field', async () => {
    await renderNewForm();
    await chooseStartTime('٨:٠٠ م');

    await saveForm();

    expect(screen.getByText('اكتب الاسم، أو أضف أحد الداعين')).toBeOnTheScreen();
    expect(screen.getByText('اختر التاريخ، أو احذف الوقت')).toBeOnTheScreen();
  });

  it('removes a message when a related field resolves it', async () => {
    await renderNewForm();
    await saveForm();

    await enterText('الداعون', 'سعد');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('names the limit that a value exceeds', async () => {
    await renderNewForm();
    await enterGroomName('ف'.repeat(201));

    await saveForm();

    expect(screen.getByRole('alert')).toHaveTextContent('الاسم أطول من ٢٠٠ حرف');
  });
});

describe('saving and leaving', () => {
  it('saves once on a double tap', async () => {
    const { context } = await renderNewForm();
    await enterGroomName('فهد');
    const saveButton = screen.getByRole('button', { name: 'حفظ' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await context.eventRepository.listEvents()).toHaveLength(1);
  });

  it('keeps the form and reports a failed save', async () => {
    const { context } = await renderNewForm();
    jest.spyOn(context.eventRepository, 'createEvent').mockRejectedValue(new Error('Disk full'));
    await enterGroomName('فهد');

    await saveForm();

    expect(screen.getByRole('alert')).toHaveTextContent(/تعذّر الحفظ/);
    expect(screen.getByDisplayValue('فهد')).toBeOnTheScreen();
  });

  it('closes an unchanged form without a question', async () => {
    const { getPathname } = await renderNewForm();

    await pressButton('إغلاق');

    expect(getPathname()).toBe('/');
  });

  it.each([
    ['أكمل الكتابة', '/event/new'],
    ['اخرج دون حفظ', '/'],
  ])('follows the answer "%s" when a changed form is closed', async (answer, expectedPathname) => {
    const { getPathname } = await renderNewForm();
    await enterGroomName('فهد');

    await pressButton('إغلاق');
    await pressButton(answer);

    expect(getPathname()).toBe(expectedPathname);
  });
});
