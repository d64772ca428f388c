import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  NotificationContent,
  NotificationService,
  PermissionStatus,
  ScheduledNotification,
} from '@/services/NotificationService';

interface FakeNotificationState {
  permission: PermissionStatus;
  /** The user's answer to the next system prompt. */
  promptResult: PermissionStatus;
  /** In ascending order of `fireAt`. */
  scheduled: ScheduledNotification[];
  presented: NotificationContent[];
  isSchedulingFailing: boolean;
}

export interface FakeNotificationService extends NotificationService {
  store: StoreApi<FakeNotificationState>;
  /** Without a subscriber, the tap is kept for the first one, like the tap that launches the app. */
  emitTap(path: string): void;
}

export function createFakeNotificationService(
  permission: PermissionStatus = 'granted',
): FakeNotificationService {
  const store = createStore<FakeNotificationState>(() => ({
    permission,
    promptResult: 'granted',
    scheduled: [],
    presented: [],
    isSchedulingFailing: false,
  }));
  let tapListener: ((path: string) => void) | null = null;
  let launchPath: string | null = null;

  const listOtherNotifications = (id: string): ScheduledNotification[] =>
    store.getState().scheduled.filter((notification) => notification.id !== id);

  return {
    store,
    configureChannel: async () => {},
    getPermission: async () => store.getState().permission,
    listScheduledNotifications: async () => store.getState().scheduled,
    cancelNotification: async (id) => store.setState({ scheduled: listOtherNotifications(id) }),
    presentNotification: async (content) =>
      store.setState(({ presented }) => ({ presented: [...presented, content] })),

    async requestPermission() {
      store.setState((state) =>
        state.permission === 'undetermined' ? { permission: state.promptResult } : state,
      );
      return store.getState().permission;
    },

    async scheduleNotification(notification) {
      if (store.getState().isSchedulingFailing)
        throw new Error(`Failed to schedule notification ${notification.id}`);
      const scheduled = [...listOtherNotifications(notification.id), notification];
      store.setState({ scheduled: scheduled.sort((first, second) => first.fireAt - second.fireAt) });
    },

    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchPath !== null) listener(launchPath);
      launchPath = null;
      return () => {
        tapListener = null;
      };
    },

    emitTap(path) {
      if (tapListener) tapListener(path);
      else launchPath = path;
    },
  };
}
