import { router } from 'expo-router';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';

import { useAutoCaptureStatus } from '@/hooks/captureHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWorkflow } from '@/hooks/useWorkflow';
import { disableAutoCapture, enableAutoCapture } from '@/workflows/capture/autoCapture';

import { ListRow } from '../ui/ListRow';
import { SwitchControl } from '../ui/SwitchControl';

/** The auto-capture switch or, without full photo access, a pointer to the other ways to add an invitation. */
export function AutoCaptureRow(): ReactNode {
  const { t } = useLocalizer();
  const { permission, isEnabled } = useAutoCaptureStatus();
  const toggleMutation = useWorkflow((context, isOn: boolean) =>
    isOn ? enableAutoCapture(context) : disableAutoCapture(context),
  );
  const openGuide = (): void => router.navigate('/capture-guide');

  if (permission !== 'granted')
    return (
      <ListRow
        icon={ScanText}
        title={t('captureGuide.title')}
        subtitle={t('capture.withoutPermission')}
        onPress={openGuide}
      />
    );

  return (
    <ListRow
      icon={ScanText}
      title={t('capture.auto.title')}
      subtitle={toggleMutation.isError ? t('errors.changeFailed') : t('capture.auto.message')}
      trailing={
        <SwitchControl label={t('capture.auto.title')} isOn={isEnabled} onChange={toggleMutation.mutate} />
      }
      onPress={openGuide}
    />
  );
}
