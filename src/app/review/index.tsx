import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { DraftRow } from '@/components/capture/DraftRow';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatusView } from '@/components/ui/StatusView';
import { useCaptureJobs } from '@/hooks/captureHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { isDraft } from '@/lib/capture/CaptureJob';

export default function DraftListScreen(): ReactNode {
  const { t } = useLocalizer();
  const drafts = useCaptureJobs().filter(isDraft);

  return (
    <Screen>
      <ScreenHeader title={t('review.listTitle')} />
      <ScreenContent>
        {drafts.length === 0 ? (
          <StatusView
            icon={CircleCheck}
            title={t('review.empty.title')}
            message={t('review.empty.message')}
          />
        ) : (
          <AppText color="textMuted">{t('review.noRemindersYet')}</AppText>
        )}
        <Panel>
          {drafts.map((draft) => (
            <DraftRow key={draft.id} draft={draft} />
          ))}
        </Panel>
      </ScreenContent>
    </Screen>
  );
}
