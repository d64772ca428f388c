import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationContent, NotificationService, ScheduledNotification } from '../NotificationService';
import type { PermissionStatus } from '../PermissionStatus';
import { toPermissionStatus } from './toPermissionStatus';

const CHANNEL_ID = 'reminders';

/** The platforms report a trigger in different shapes, so `fireAt` is also stored in `data`. */
function toContentInput(
  { title, body, path }: NotificationContent,
  fireAt: number,
): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: { path, fireAt } };
}

function toScheduledNotification({
  identifier,
  content,
}: Notifications.NotificationRequest): ScheduledNotification {
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    path: String(content.data?.path),
    fireAt: Number(content.data?.fireAt),
  };
}

/** On Android the user can block the channel while the app's permission stays granted. */
async function getPermission(): Promise<PermissionStatus> {
  const channel =
    Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(CHANNEL_ID) : null;
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  const handleResponse = (response: Notifications.NotificationResponse): void => {
    Notifications.clearLastNotificationResponse();
    const path = response.notification.request.content.data?.path;
    if (typeof path === 'string') listener(path);
  };

  // The tap that launches the app can precede the listener.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDeviceNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    // Android hides the banner of a foreground notification when shouldPlaySound is false.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannel(name) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },
    getPermission,
    requestPermission: async () => toPermissionStatus(await Notifications.requestPermissionsAsync()),
    listScheduledNotifications: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toScheduledNotification),
    async scheduleNotification(notification) {
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: toContentInput(notification, notification.fireAt),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: notification.fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    async presentNotification(content) {
      await Notifications.scheduleNotificationAsync({
        identifier: content.id,
        content: toContentInput(content, Date.now()),
        trigger: { channelId: CHANNEL_ID },
      });
    },
    dismissAllNotifications: Notifications.dismissAllNotificationsAsync,
    subscribeToTaps,
  };
}
