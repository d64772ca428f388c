import { useStore } from 'zustand';

import type { PermissionStatus } from '@/services/PermissionStatus';
import { reconcileNotifications } from '@/workflows/notifications/reconcileNotifications';
import { requestNotificationPermission } from '@/workflows/notifications/requestNotificationPermission';

import { useAppContext } from './useAppContext';

interface NotificationControls {
  permission: PermissionStatus | null;
  hasSchedulingError: boolean;
  /** Shows the system prompt if it is still available, and otherwise opens the system settings. */
  changePermission(): void;
  retryScheduling(): void;
}

export function useNotificationStatus(): NotificationControls {
  const context = useAppContext();
  const permission = useStore(context.notificationStatusStore, (status) => status.permission);
  const hasSchedulingError = useStore(context.notificationStatusStore, (status) => status.hasSchedulingError);
  const { systemSettings, logError } = context.services;

  const changePermission = (): void => {
    const request =
      permission === 'undetermined'
        ? requestNotificationPermission(context)
        : systemSettings.openAppSettings();
    request.catch(logError);
  };

  return {
    permission,
    hasSchedulingError,
    changePermission,
    retryScheduling: () => void reconcileNotifications(context),
  };
}
