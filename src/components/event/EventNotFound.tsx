import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';

import { StatusScreen } from '../ui/StatusScreen';

export function EventNotFound(): ReactNode {
  const { t } = useLocalizer();
  return (
    <StatusScreen
      icon={CalendarX}
      title={t('detail.notFound.title')}
      message={t('detail.notFound.message')}
      action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
    />
  );
}
