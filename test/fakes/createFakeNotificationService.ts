import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  NotificationContent,
  NotificationService,
  ScheduledNotification,
} from '@/services/NotificationService';

import { createBufferedEmitter } from './createBufferedEmitter';
import { createFakePermission, type FakePermissionState } from './createFakePermission';

interface FakeNotificationState extends FakePermissionState {
  /** In ascending order of `fireAt`. */
  scheduled: ScheduledNotification[];
  presented: NotificationContent[];
  isSchedulingFailing: boolean;
}

export interface FakeNotificationService extends NotificationService {
  store: StoreApi<FakeNotificationState>;
  emitTap(path: string): void;
}

export function createFakeNotificationService(): FakeNotificationService {
  const store = createStore<FakeNotificationState>(() => ({
    permission: 'granted',
    promptResult: 'granted',
    scheduled: [],
    presented: [],
    isSchedulingFailing: false,
  }));
  const taps = createBufferedEmitter<string>();

  const listOtherNotifications = (id: string): ScheduledNotification[] =>
    store.getState().scheduled.filter((notification) => notification.id !== id);

  return {
    store,
    ...createFakePermission(store),
    emitTap: taps.emitValue,
    subscribeToTaps: taps.addListener,
    dismissAllNotifications: async () => store.setState({ presented: [] }),
    configureChannel: async () => {},
    listScheduledNotifications: async () => store.getState().scheduled,
    cancelNotification: async (id) => store.setState({ scheduled: listOtherNotifications(id) }),
    presentNotification: async (content) =>
      store.setState(({ presented }) => ({ presented: [...presented, content] })),

    async scheduleNotification(notification) {
      if (store.getState().isSchedulingFailing)
        throw new Error(`Failed to schedule notification ${notification.id}`);
      const scheduled = [...listOtherNotifications(notification.id), notification];
      store.setState({ scheduled: scheduled.sort((first, second) => first.fireAt - second.fireAt) });
    },
  };
}
