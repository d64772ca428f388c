import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { StatusScreen } from '@/components/ui/StatusScreen';
import { useLocalizer } from '@/hooks/useLocalizer';

export default function NotFoundScreen(): ReactNode {
  const { t } = useLocalizer();
  return (
    <StatusScreen
      icon={SearchX}
      title={t('errors.notFound.title')}
      message={t('errors.notFound.message')}
      action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
    />
  );
}
