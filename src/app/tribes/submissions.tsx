import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';

import { StaleDataBanner } from '@/components/tribes/requestStates';
import { SubmissionRow } from '@/components/tribes/SubmissionRow';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatusView } from '@/components/ui/StatusView';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useSubmissions } from '@/hooks/tribeHooks';
import { useLocalizer } from '@/hooks/useLocalizer';

function openRecovery(): void {
  router.navigate('/tribes/recover');
}

export default function SubmissionsScreen(): ReactNode {
  const { t } = useLocalizer();
  const request = useSubmissions();
  const refreshControl = useRefreshControl(request.refetch);
  const { submissions, verifiedPhones, failure } = request;

  return (
    <Screen>
      <ScreenHeader title={t('submissions.title')} />
      <ScreenContent refreshControl={refreshControl}>
        {failure?.error?.code === 'unauthorized' ? (
          <Banner
            message={t('submissions.expired')}
            action={{ label: t('verification.title'), onPress: openRecovery }}
          />
        ) : (
          <StaleDataBanner request={request} />
        )}
        {submissions.length === 0 ? (
          <StatusView
            icon={Inbox}
            title={t('submissions.empty.title')}
            message={t(
              verifiedPhones.length > 0 ? 'submissions.empty.verified' : 'submissions.empty.message',
            )}
          >
            <Button label={t('submissions.recover')} variant="secondary" onPress={openRecovery} />
          </StatusView>
        ) : (
          <>
            <Panel>
              {submissions.map((submission) => (
                <SubmissionRow key={submission.id} submission={submission} />
              ))}
            </Panel>
            <AppText variant="caption" color="textMuted">
              {t('submissions.reviewNote')}
            </AppText>
            <Button label={t('submissions.recoverOther')} variant="text" isSmall onPress={openRecovery} />
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}
