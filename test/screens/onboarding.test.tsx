import { screen } from '@testing-library/react-native';

import { createTestServices } from '../createTestServices';
import { INVITATION_TEXT } from '../factories/apiFixtures';
import { renderApp } from '../renderApp';
import { pressButton, selectOption } from '../userActions';
import { shareImages } from './captureActions';

async function renderFirstLaunch(promptResult: 'granted' | 'denied' = 'granted') {
  const services = await createTestServices();
  services.notifications.store.setState({ permission: 'undetermined', promptResult });
  services.photoLibrary.store.setState({ promptResult });
  return renderApp({ services, skipOnboarding: false });
}

async function acceptEveryStep() {
  for (const label of ['ابدأ', 'فعّل التذكيرات', 'فعّل الحفظ التلقائي']) await pressButton(label);
}

async function skipEveryStep() {
  for (const label of ['ابدأ', 'تخطَّ', 'تخطَّ']) await pressButton(label);
}

describe('onboarding', () => {
  it('offers English', async () => {
    await renderFirstLaunch();

    await selectOption('English');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  it('gives the reason for notifications before the system prompt', async () => {
    const { services } = await renderFirstLaunch();

    await pressButton('ابدأ');

    expect(screen.getByText(/لتجهّز الهدية/)).toBeOnTheScreen();
    expect(await services.notifications.getPermission()).toBe('undetermined');
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ] as const)('with photo access %s sets auto-capture to %s', async (promptResult, expectedValue) => {
    const { context } = await renderFirstLaunch(promptResult);

    await acceptEveryStep();

    expect(context.autoCaptureStore.getState().isEnabled).toBe(expectedValue);
  });

  it('ends on Home when every permission is refused', async () => {
    await renderFirstLaunch('denied');

    await acceptEveryStep();

    expect(screen.getByText('لا توجد دعوات بعد')).toBeVisible();
  });

  it('shows only once', async () => {
    const { services, unmount } = await renderFirstLaunch();
    await skipEveryStep();
    unmount();

    await renderApp({ services, skipOnboarding: false });

    expect(screen.getByText('لا توجد دعوات بعد')).toBeVisible();
  });

  it('ends on the deep link that launched the app', async () => {
    await renderApp({ skipOnboarding: false, initialUrl: '/event/new' });

    await skipEveryStep();

    expect(screen.getByRole('heading', { name: 'دعوة جديدة' })).toBeVisible();
  });

  it('ends on the review of the share that launched the app', async () => {
    const services = await createTestServices();
    services.sharing.emitShare({ text: INVITATION_TEXT });
    await renderApp({ services, skipOnboarding: false });

    await skipEveryStep();

    expect(screen.getByDisplayValue('عبدالله')).toBeVisible();
  });

  it('ends on the review of a share that arrives during it', async () => {
    await shareImages((await renderFirstLaunch()).services);

    await skipEveryStep();

    expect(screen.getByDisplayValue('عبدالله')).toBeVisible();
  });
});
