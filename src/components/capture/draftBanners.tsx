import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import ImageOff from 'lucide-react-native/icons/image-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useDraftStatus } from '@/hooks/captureHooks';
import { useEventFormSchedule, useEventFormTitleFields } from '@/hooks/useEventForm';
import { useEvents } from '@/hooks/useEvents';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWorkflow } from '@/hooks/useWorkflow';
import type { CaptureJob } from '@/lib/capture/CaptureJob';
import { findDuplicateEvent } from '@/lib/capture/draftQueries';
import { parseDraft } from '@/workflows/capture/parseDrafts';

import { openEvent } from '../event/openEvent';
import { Banner } from '../ui/Banner';

const STATUS_ICONS = {
  offline: WifiOff,
  waiting: CloudOff,
  retriesExhausted: CloudOff,
  noText: ImageOff,
  unreadable: ImageOff,
  unsupported: ImageOff,
  textTooLong: undefined,
};

export function DraftStatusBanner({ draft }: { draft: CaptureJob }): ReactNode {
  const { t } = useLocalizer();
  const status = useDraftStatus(draft);
  const { mutate: retryParse } = useWorkflow(parseDraft);
  if (status === 'ready') return null;
  if (status === 'reading' || status === 'parsing')
    return <Banner tone="accent" isBusy message={t(`review.status.${status}.title`)} />;

  const canRetry = status === 'waiting' || status === 'retriesExhausted';
  return (
    <Banner
      icon={STATUS_ICONS[status]}
      title={t(`review.status.${status}.title`)}
      message={t(`review.status.${status}.message`)}
      action={canRetry ? { label: t('common.retry'), onPress: () => retryParse(draft) } : undefined}
    />
  );
}

export function DuplicateEventBanner({ draftId }: { draftId: string }): ReactNode {
  const { t } = useLocalizer();
  const events = useEvents();
  const titleFields = useEventFormTitleFields();
  const { date } = useEventFormSchedule();
  const duplicate = findDuplicateEvent({ ...titleFields, id: draftId, date }, events);
  if (!duplicate) return null;

  return (
    <Banner
      icon={Copy}
      message={t('review.duplicate')}
      action={{ label: t('review.openDuplicate'), onPress: () => openEvent(duplicate.id) }}
    />
  );
}
