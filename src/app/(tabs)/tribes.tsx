import { router, useFocusEffect } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactNode, useCallback, useState } from 'react';

import { RequestFailureView, StaleDataBanner } from '@/components/tribes/requestStates';
import { TribeCalendar } from '@/components/tribes/TribeCalendar';
import { openTribePicker, TribeSelector } from '@/components/tribes/TribeSelector';
import { TribesIllustration } from '@/components/tribes/TribesIllustration';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { StatusView } from '@/components/ui/StatusView';
import { TabContent, TabHeader, TabScreen } from '@/components/ui/TabScreen';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useToday } from '@/hooks/clockHooks';
import { useMonthEntries, useTribeSelection } from '@/hooks/tribeHooks';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { LocalDate } from '@/lib/date/localDate';
import { invalidateRemoteQueries } from '@/workflows/invalidateRemoteQueries';

function TribesHeader({ fetchedAt }: { fetchedAt?: number }): ReactNode {
  const { t, formatTimestamp } = useLocalizer();
  const today = useToday();

  return (
    <TabHeader
      title={t('tribes.title')}
      subtitle={
        fetchedAt === undefined
          ? t('tribes.subtitle')
          : t('network.updatedAt', { time: formatTimestamp(fetchedAt, today) })
      }
      trailing={
        <IconButton
          icon={Inbox}
          label={t('submissions.title')}
          onPress={() => router.navigate('/tribes/submissions')}
        />
      }
    />
  );
}

interface MonthProps {
  tribeId: string;
  date: LocalDate;
}

function MonthHeader({ tribeId, date }: MonthProps): ReactNode {
  return <TribesHeader fetchedAt={useMonthEntries(tribeId, date).response?.fetchedAt} />;
}

function MonthContent({
  tribeId,
  date,
  onSelectDate,
}: MonthProps & { onSelectDate(date: LocalDate): void }): ReactNode {
  const request = useMonthEntries(tribeId, date);
  const { response, failure } = request;

  return (
    <>
      {response && <StaleDataBanner request={request} />}
      <TribeCalendar
        entries={response?.data}
        selectedDate={date}
        onSelectDate={onSelectDate}
        failureView={!response && failure && <RequestFailureView request={request} />}
      />
    </>
  );
}

export default function TribesScreen(): ReactNode {
  const { t } = useLocalizer();
  const context = useAppContext();
  const today = useToday();
  const { tribe } = useTribeSelection();
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const refreshControl = useRefreshControl(() => invalidateRemoteQueries(context));
  const date = chosenDate ?? today;

  useFocusEffect(useCallback(() => void invalidateRemoteQueries(context), [context]));

  return (
    <TabScreen>
      <TabContent refreshControl={refreshControl}>
        {tribe ? <MonthHeader tribeId={tribe.id} date={date} /> : <TribesHeader />}
        <TribeSelector />
        {tribe ? (
          <MonthContent tribeId={tribe.id} date={date} onSelectDate={setChosenDate} />
        ) : (
          <StatusView
            illustration={<TribesIllustration />}
            title={t('tribes.firstVisit.title')}
            message={t('tribes.firstVisit.message')}
          >
            <Button label={t('tribes.chooseTribe')} onPress={openTribePicker} />
          </StatusView>
        )}
      </TabContent>
    </TabScreen>
  );
}
