import { screen } from '@testing-library/react-native';

import { INVITATION_TEXT, PARSED_INVITATION, SERVER_ERROR } from '../factories/apiFixtures';
import { buildEvent } from '../factories/buildEvent';
import { renderApp } from '../renderApp';
import { suspendCall } from '../suspendCall';
import { enterText, pressButton, setOnline } from '../userActions';
import { shareImages } from './captureActions';
import { chooseStartTime, saveForm } from './eventFormActions';

const TWO_TEXTS = [INVITATION_TEXT, `${INVITATION_TEXT} بالرياض`];

async function chooseAddMethod(name: string) {
  await pressButton('أضف دعوة');
  await pressButton(name);
}

describe('add sheet', () => {
  it('opens the manual form', async () => {
    const { getPathname } = await renderApp({ events: [buildEvent()] });

    await chooseAddMethod('اكتبها بنفسك');

    expect(getPathname()).toBe('/event/new');
  });

  it('reviews a picked photo without asking for library access', async () => {
    const { services } = await renderApp({ events: [buildEvent()] });
    services.photoLibrary.store.setState({
      pickedUris: [services.textRecognizer.createImage(INVITATION_TEXT)],
    });

    await chooseAddMethod('من صورة');

    expect(screen.getByDisplayValue('عبدالله')).toBeOnTheScreen();
    expect(await services.photoLibrary.getPermission()).toBe('undetermined');
  });

  it('reports a failure of the picker', async () => {
    const { services } = await renderApp({ events: [buildEvent()] });
    jest.spyOn(services.photoLibrary, 'pickImages').mockRejectedValue(new Error('Disk full'));

    await chooseAddMethod('من صورة');

    expect(screen.getByRole('alert')).toHaveTextContent(/تعذّر استلام الدعوة/);
  });

  it('closes when a share opens Review', async () => {
    const { services } = await renderApp({ events: [buildEvent()] });
    await pressButton('أضف دعوة');

    await shareImages(services);

    expect(screen.getByRole('heading')).toHaveTextContent('راجع الدعوة');
  });

  it('reviews pasted text', async () => {
    await renderApp({ events: [buildEvent()] });

    await chooseAddMethod('لصق نص');
    await enterText('نص الدعوة', INVITATION_TEXT);
    await pressButton('متابعة');

    expect(screen.getByDisplayValue('عبدالله')).toBeOnTheScreen();
  });

  it('names the limit when pasted text is too long', async () => {
    await renderApp({ initialUrl: '/paste' });

    await enterText('نص الدعوة', 'ز'.repeat(20_001));
    await pressButton('متابعة');

    expect(screen.getByRole('alert')).toHaveTextContent(/أطول من ٢٠٠٠٠ حرف/);
  });
});

describe('review form', () => {
  it('highlights an uncertain field until it is touched', async () => {
    const { services } = await renderApp();
    services.apiTransport.setResponse('POST /parse', {
      ...PARSED_INVITATION,
      uncertainFields: ['startTime'],
    });
    await shareImages(services);
    expect(screen.getByRole('alert')).toHaveTextContent('تأكد من الوقت');

    await chooseStartTime('٩:٠٠ م');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('fills only the unedited fields from a late result', async () => {
    const { services, context } = await renderApp();
    await setOnline(services, false);
    await shareImages(services);
    await enterText('المكان', 'بيت الجد');

    await setOnline(services, true);
    await saveForm();

    expect(await context.eventRepository.listEvents()).toMatchObject([
      { venueName: 'بيت الجد', subjectName: 'عبدالله', hosts: ['ناصر بن سعد'] },
    ]);
  });

  it('says that an event with the same title and date is already saved', async () => {
    const { services } = await renderApp({ events: [buildEvent({ subjectName: 'عبد الله' })] });

    await shareImages(services);

    expect(screen.getByText('عندك دعوة بنفس الاسم والتاريخ.')).toBeOnTheScreen();
  });

  it('shows the recognised text', async () => {
    await shareImages((await renderApp()).services);

    await pressButton('نص الدعوة');

    expect(screen.getByText(INVITATION_TEXT)).toBeOnTheScreen();
  });

  it('opens the image full screen', async () => {
    const { services, getPathname } = await renderApp();
    await shareImages(services);

    await pressButton('كبّر صورة الدعوة');

    expect(getPathname()).toBe('/image');
  });

  it('continues with the next draft of a batch after a save', async () => {
    await shareImages((await renderApp()).services, TWO_TEXTS);

    await saveForm();

    expect(screen.getByRole('heading')).toHaveTextContent('راجع الدعوة ٢ من ٢');
  });

  it('closes an earlier screen of a draft that was saved on another', async () => {
    const { services } = await renderApp();
    await shareImages(services);
    await shareImages(services);

    await saveForm();
    await pressButton('رجوع');

    expect(screen.getByText('انتهيت من هذه الدعوة')).toBeOnTheScreen();
  });

  it('returns to a Home without drafts after a discard', async () => {
    await shareImages((await renderApp()).services);
    await enterText('المكان', 'بيت الجد');

    await pressButton('احذف المسودة');
    await pressButton('احذفها');

    expect(screen.getByText('لا توجد دعوات بعد')).toBeOnTheScreen();
    expect(screen.queryByText('دعوة تحتاج مراجعة')).not.toBeOnTheScreen();
  });
});

describe('review states', () => {
  it('shows the progress across a batch while an image is read', async () => {
    const { services } = await renderApp();
    void suspendCall(services.textRecognizer, 'recognizeText');

    await shareImages(services, TWO_TEXTS);

    expect(screen.getByText('نقرأ الصورة ١ من ٢')).toBeOnTheScreen();
  });

  it('lets the user type without waiting for the image', async () => {
    const { services } = await renderApp();
    void suspendCall(services.textRecognizer, 'recognizeText');
    await shareImages(services);

    await pressButton('اكتبها بنفسك');

    expect(screen.getByRole('button', { name: 'حفظ' })).toBeEnabled();
  });

  it.each([
    ['لم نجد نصًا في الصورة', { status: 'recognized', text: ' ' }],
    ['تعذّر فتح الصورة', { status: 'unreadable' }],
    ['جوالك لا يقرأ العربية من الصور', { status: 'unsupported' }],
  ] as const)('shows "%s" above the form', async (expectedTitle, result) => {
    const { services } = await renderApp();
    jest.spyOn(services.textRecognizer, 'recognizeText').mockResolvedValue(result);

    await shareImages(services);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'حفظ' })).toBeEnabled();
  });

  it('fills the form on a manual retry after a server error', async () => {
    const { services } = await renderApp();
    services.apiTransport.setError('POST /parse', SERVER_ERROR);
    await shareImages(services);
    services.apiTransport.setResponse('POST /parse');

    await pressButton('حاول مجددًا');

    expect(screen.getByDisplayValue('عبدالله')).toBeOnTheScreen();
  });

  it('says that the image of an event is unavailable on this phone', async () => {
    await renderApp({
      events: [buildEvent({ sourceImageLocalId: 'event-1.png' })],
      initialUrl: '/event/event-1',
    });

    expect(screen.getByText('الصورة غير متاحة')).toBeOnTheScreen();
  });
});
