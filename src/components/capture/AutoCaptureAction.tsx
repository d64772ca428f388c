import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { useAutoCaptureStatus } from '@/hooks/captureHooks';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWorkflow } from '@/hooks/useWorkflow';
import { enableAutoCapture } from '@/workflows/capture/autoCapture';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { InlineMessage } from '../ui/InlineMessage';

/** The next step towards auto-capture, or the confirmation that it is on. */
export function AutoCaptureAction(): ReactNode {
  const { t } = useLocalizer();
  const { systemSettings, logError } = useAppContext().services;
  const { permission, isEnabled } = useAutoCaptureStatus();
  const enableMutation = useWorkflow(enableAutoCapture);

  if (permission === 'granted' && isEnabled)
    return <Banner tone="accent" icon={CircleCheck} message={t('captureGuide.enabled')} />;
  if (permission === 'denied') {
    return (
      <Banner
        icon={ImageOff}
        message={t('captureGuide.denied')}
        action={{
          label: t('common.openSettings'),
          onPress: () => systemSettings.openAppSettings().catch(logError),
        }}
      />
    );
  }
  return (
    <>
      {enableMutation.isError && <InlineMessage message={t('errors.changeFailed')} />}
      <Button
        label={t('onboarding.photos.allow')}
        isBusy={enableMutation.isPending}
        onPress={enableMutation.mutate}
      />
    </>
  );
}
