import { act, screen } from '@testing-library/react-native';

import { enableAutoCapture } from '@/workflows/capture/autoCapture';

import { INVITATION_TEXT } from '../factories/apiFixtures';
import { renderApp } from '../renderApp';
import { flushUpdates, pressButton, setOnline } from '../userActions';
import { shareImages } from './captureActions';
import { saveForm } from './eventFormActions';

async function takeScreenshotAndReopen() {
  const { context, services, unmount } = await renderApp();
  unmount();
  await enableAutoCapture(context);
  services.photoLibrary.addScreenshot(services.textRecognizer.createImage(INVITATION_TEXT));
  return renderApp({ services });
}

async function shareImageWhileOffline() {
  const app = await renderApp();
  await setOnline(app.services, false);
  await shareImages(app.services);
  return app;
}

describe('auto-capture', () => {
  it('shows a draft with the parsed fields after the app is reopened', async () => {
    await takeScreenshotAndReopen();

    await pressButton('دعوة تحتاج مراجعة');

    expect(screen.getByLabelText('اسم العريس أو العروس')).toHaveDisplayValue('عبدالله');
    expect(screen.getByRole('button', { name: 'التاريخ، الخميس ١٤ يناير، ٦ شعبان' })).toBeOnTheScreen();
  });

  it('makes one request, which holds text and no image', async () => {
    const { services } = await takeScreenshotAndReopen();

    expect(services.apiTransport.listRequests()).toMatchObject([
      {
        path: '/parse',
        body: JSON.stringify({ rawText: INVITATION_TEXT, referenceDate: '2027-01-12', isOcrText: true }),
      },
    ]);
  });

  it('opens Review from its notification', async () => {
    const { notifications } = (await takeScreenshotAndReopen()).services;

    act(() => notifications.emitTap(notifications.store.getState().presented[0].path));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'راجع الدعوة' })).toBeOnTheScreen();
  });

  it('counts the draft in no tab', async () => {
    await takeScreenshotAndReopen();

    expect(screen.getByRole('tab', { name: 'الكل' })).toHaveTextContent('الكل٠');
  });
});

describe('without photo permission', () => {
  it('reviews and saves a shared image', async () => {
    const { services } = await renderApp();
    services.photoLibrary.store.setState({ permission: 'denied' });

    await shareImages(services);
    await saveForm();

    expect(screen.getByRole('heading')).toHaveTextContent('زواج عبدالله');
    expect(screen.getByRole('button', { name: 'صورة الدعوة' })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('keeps a shared image as a draft that needs review', async () => {
    await shareImageWhileOffline();

    expect(screen.getByText('تحتاج مراجعة، ولا يوجد اتصال بالإنترنت')).toBeOnTheScreen();
  });

  it('parses the draft when the phone is back online', async () => {
    const { services } = await shareImageWhileOffline();

    await setOnline(services, true);

    expect(screen.getByLabelText('المكان')).toHaveDisplayValue('قصر النخيل');
  });
});
