import { screen } from '@testing-library/react-native';

import { createTestServices } from '../createTestServices';
import { SERVER_ERROR } from '../factories/apiFixtures';
import { renderApp } from '../renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  returnToForeground,
  selectOption,
  setOnline,
} from '../userActions';
import { renderTribeCalendar } from './tribeActions';

describe('tribe selection', () => {
  it('preselects the country of the phone', async () => {
    const services = await createTestServices();
    services.systemSettings.regionCode = 'KW';

    await renderApp({ services, initialUrl: '/tribes' });

    expect(screen.getByRole('button', { name: 'الدولة، الكويت' })).toBeOnTheScreen();
  });

  it('finds a tribe under another spelling', async () => {
    await renderApp({ initialUrl: '/tribes/select' });

    await enterText('ابحث عن قبيلتك', 'عتيبه');

    expect(screen.getByText(/عتيبة|قحطان/)).toHaveTextContent('عتيبة');
  });

  it('gives the contact address for an unlisted tribe', async () => {
    await renderApp({ initialUrl: '/tribes/select' });

    expect(screen.getByText(/help@example\.com/)).toBeOnTheScreen();
  });

  it('asks for a tribe again after the country changes', async () => {
    await renderTribeCalendar();

    await pressButton(/^الدولة/);
    await selectOption('قطر');

    expect(screen.getByRole('button', { name: 'اختر قبيلتك' })).toBeOnTheScreen();
  });
});

describe('tribe calendar', () => {
  it('shows the number of weddings on a date', async () => {
    await renderTribeCalendar();

    expect(screen.getByRole('radio', { name: /٢١ يناير.*زواجان/ })).toHaveTextContent('٢١٢');
  });

  it('lists the family names and city of a date', async () => {
    await renderTribeCalendar();

    await selectOption(/^الخميس ٢١ يناير/);

    expect(screen.getByText('آل علي وآل صالح')).toBeOnTheScreen();
    expect(screen.getByText('الطائف')).toBeOnTheScreen();
  });

  it('shows the cached month with its time after an offline restart', async () => {
    const { services, unmount } = await renderTribeCalendar();
    unmount();
    services.network.setOnline(false);

    await renderApp({ services, initialUrl: '/tribes', now: new Date('2027-01-13T09:00') });

    expect(screen.getByText('آخر تحديث أمس ٤:٠٠ م')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /زواجان/ })).toBeOnTheScreen();
  });

  it('keeps the cached month while the server has no database', async () => {
    const { services } = await renderTribeCalendar();
    services.apiTransport.setError('GET /entries', {
      code: 'database_unavailable',
      message: 'الخدمة متوقفة',
    });

    await returnToForeground();

    expect(screen.getByRole('alert')).toHaveTextContent(/تعذّر التحديث/);
    expect(screen.getByRole('radio', { name: /زواجان/ })).toBeOnTheScreen();
  });

  it('asks to connect, and shows no empty grid, for a month that is not cached', async () => {
    const { services } = await renderTribeCalendar();
    await setOnline(services, false);

    await pressButton('الشهر التالي');

    expect(screen.getByText('اتصل بالإنترنت للعرض')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  it('loads the month on reconnect', async () => {
    const { services } = await renderTribeCalendar();
    await setOnline(services, false);
    await pressButton('الشهر التالي');

    await setOnline(services, true);

    expect(screen.getByText('لا زواج معتمد في هذه الليلة')).toBeOnTheScreen();
  });

  it('shows a skeleton until a slow request times out', async () => {
    const { services } = await renderTribeCalendar();
    services.apiTransport.setUnresponsive('GET /entries');
    await pressButton('الشهر التالي');
    expect(screen.getByRole('progressbar', { name: 'جارٍ التحميل' })).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(screen.getByText(/تأخر الرد/)).toBeOnTheScreen();
  });

  it('recovers from a server error on a retry', async () => {
    const services = await createTestServices();
    services.apiTransport.setError('GET /entries', SERVER_ERROR);
    await renderTribeCalendar({ services });
    services.apiTransport.setResponse('GET /entries');

    await pressButton('حاول مجددًا');

    expect(screen.getByRole('radio', { name: /زواجان/ })).toBeOnTheScreen();
  });
});
