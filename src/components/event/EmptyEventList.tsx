import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useOpenAddSheet } from '@/hooks/useOpenAddSheet';
import type { EventFilter } from '@/lib/event/partitionEvents';

import { Button } from '../ui/Button';
import { StatusView } from '../ui/StatusView';
import { InvitationIllustration } from './InvitationIllustration';

const FILTER_ICONS = { upcoming: CalendarPlus, past: History, undated: CalendarCheck, all: undefined };

/** The `all` filter is empty only when the app has no events, so it has the illustration. */
export function EmptyEventList({ filter }: { filter: EventFilter }): ReactNode {
  const { t } = useLocalizer();
  const openAddSheet = useOpenAddSheet();

  return (
    <StatusView
      icon={FILTER_ICONS[filter]}
      illustration={<InvitationIllustration />}
      title={t(`home.empty.${filter}.title`)}
      message={t(`home.empty.${filter}.message`)}
    >
      {(filter === 'all' || filter === 'upcoming') && (
        <Button label={t('event.add')} icon={Plus} onPress={openAddSheet} />
      )}
      {filter === 'all' && (
        <Button
          label={t('capture.howItWorks')}
          variant="secondary"
          onPress={() => router.navigate('/capture-guide')}
        />
      )}
    </StatusView>
  );
}
