import { screen } from '@testing-library/react-native';

import type { OccasionType } from '@/lib/event/Event';

import { createTestServices } from '../createTestServices';
import { buildEvent } from '../factories/buildEvent';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

describe('startup', () => {
  it('opens the event of the notification that launched the app', async () => {
    const services = await createTestServices();
    services.notifications.emitTap('/event/event-1');

    const { getPathname } = await renderApp({ services, events: [buildEvent()] });

    expect(getPathname()).toBe('/event/event-1');
  });

  it('recovers the stored events on a retry after the database failed to open', async () => {
    const { services, unmount } = await renderApp({ events: [buildEvent({ date: '2027-03-01' })] });
    unmount();
    services.openDatabase.mockRejectedValueOnce(new Error('Database is locked'));
    await renderApp({ services });
    expect(screen.getByText('تعذّر فتح دعواتك')).toBeOnTheScreen();

    await pressButton('حاول مجددًا');

    expect(screen.getByText('زواج فهد')).toBeOnTheScreen();
  });

  it('shows the crash screen when rendering throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

    await renderApp({ events: [buildEvent({ occasionType: 'invalid' as OccasionType })] });

    expect(screen.getByText('حدث خطأ غير متوقع')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
