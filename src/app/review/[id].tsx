import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';

import { DraftForm } from '@/components/capture/DraftForm';
import { DraftProgress } from '@/components/capture/DraftProgress';
import { StatusScreen } from '@/components/ui/StatusScreen';
import { useCaptureJobs } from '@/hooks/captureHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { CaptureJob } from '@/lib/capture/CaptureJob';
import { findDraft } from '@/lib/capture/draftQueries';

export default function ReviewScreen(): ReactNode {
  const { t } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  // A draft that is saved or discarded here stays on the screen during the transition.
  const [closedDraft, setClosedDraft] = useState<CaptureJob>();
  const draft = findDraft(useCaptureJobs(), id) ?? closedDraft;
  const [isProgressSkipped, setIsProgressSkipped] = useState(false);

  if (!draft) {
    return (
      <StatusScreen
        icon={CircleCheck}
        title={t('review.closed.title')}
        message={t('review.closed.message')}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
      />
    );
  }
  if (draft.state === 'detected' && !isProgressSkipped)
    return <DraftProgress draft={draft} onSkip={() => setIsProgressSkipped(true)} />;
  return <DraftForm key={id} draft={draft} onClosing={() => setClosedDraft(draft)} />;
}
