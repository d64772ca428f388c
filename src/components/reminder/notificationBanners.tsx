import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useNotificationStatus } from '@/hooks/useNotificationStatus';

import { Banner } from '../ui/Banner';

export function NotificationPermissionBanner(): ReactNode {
  const { t } = useLocalizer();
  const { permission, changePermission } = useNotificationStatus();
  if (permission === null || permission === 'granted') return null;

  const label = permission === 'denied' ? t('common.openSettings') : t('notifications.allow');
  return (
    <Banner
      icon={BellOff}
      message={t(`notifications.${permission}`)}
      action={{ label, onPress: changePermission }}
    />
  );
}

export function SchedulingErrorBanner(): ReactNode {
  const { t } = useLocalizer();
  const { hasSchedulingError, retryScheduling } = useNotificationStatus();
  if (!hasSchedulingError) return null;

  return (
    <Banner
      message={t('notifications.schedulingFailed')}
      action={{ label: t('common.retry'), onPress: retryScheduling }}
    />
  );
}
