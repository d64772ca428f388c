import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotificationService } from './createDeviceNotificationService';

jest.mock('expo-notifications', () => jest.requireActual('@test/setup/mockNotifications'));
const nativeModule = jest.mocked(Notifications);

const NOTIFICATION = {
  id: 'reminder:1:1799000000000',
  title: 'زواج فهد',
  body: 'غدًا',
  path: '/event/1',
  fireAt: 1799000000000,
};

beforeEach(() => jest.clearAllMocks());

describe('createDeviceNotificationService', () => {
  it('schedules with a DATE trigger on the reminders channel', async () => {
    await createDeviceNotificationService().scheduleNotification(NOTIFICATION);

    expect(nativeModule.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
      type: 'date',
      date: 1799000000000,
      channelId: 'reminders',
    });
  });

  it('lists a notification as it was scheduled', async () => {
    const service = createDeviceNotificationService();
    await service.scheduleNotification(NOTIFICATION);
    nativeModule.getAllScheduledNotificationsAsync.mockResolvedValueOnce(
      nativeModule.scheduleNotificationAsync.mock.calls[0] as never,
    );

    expect(await service.listScheduledNotifications()).toEqual([NOTIFICATION]);
  });

  it('creates a channel on Android only', async () => {
    await createDeviceNotificationService().configureChannel('تذكيرات');

    expect(nativeModule.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it.each([
    [{ granted: true, canAskAgain: false }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads the permission %j as %s', async (response, expectedStatus) => {
    nativeModule.getPermissionsAsync.mockResolvedValueOnce(response as never);

    expect(await createDeviceNotificationService().getPermission()).toBe(expectedStatus);
  });

  if (Platform.OS === 'android') {
    it('reads a blocked channel as denied', async () => {
      nativeModule.getNotificationChannelAsync.mockResolvedValueOnce({
        importance: Notifications.AndroidImportance.NONE,
      } as never);

      expect(await createDeviceNotificationService().getPermission()).toBe('denied');
    });
  }

  it('reports the tap that launched the app once', () => {
    nativeModule.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data: { path: '/event/1' } } } },
    } as never);
    const listener = jest.fn();

    createDeviceNotificationService().subscribeToTaps(listener);
    createDeviceNotificationService().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['/event/1']]);
  });

  it('shows a notification that arrives in the foreground', async () => {
    createDeviceNotificationService();

    const behavior = await nativeModule.setNotificationHandler.mock.calls[0][0]?.handleNotification(
      {} as never,
    );

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });
});
