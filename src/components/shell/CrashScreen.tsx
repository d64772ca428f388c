import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';

import { StatusScreen } from '../ui/StatusScreen';

/** Replaces the app after a rendering error. Retrying renders it again and changes no stored data. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <StatusScreen
      icon={TriangleAlert}
      tone="warning"
      title={t('errors.crash.title')}
      message={t('errors.crash.message')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
