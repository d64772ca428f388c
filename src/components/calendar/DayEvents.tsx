import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '@/hooks/clockHooks';
import { useDeferredEvents } from '@/hooks/useEvents';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getAllowedDateRange, isDateInRange } from '@/lib/date/dateRange';
import type { LocalDate } from '@/lib/date/localDate';
import { findConflictingEventIds } from '@/lib/event/conflicts';

import { EventRow } from '../event/EventRow';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SectionLabel } from '../ui/SectionLabel';

function EmptyDay({ date }: { date: LocalDate }): ReactNode {
  const { t } = useLocalizer();
  const canAddEvent = isDateInRange(date, getAllowedDateRange(useToday()));

  return (
    <Panel>
      {canAddEvent ? (
        <ListRow
          icon={CalendarPlus}
          title={t('calendar.noEvents')}
          subtitle={t('calendar.addOnDate')}
          onPress={() => router.navigate({ pathname: '/event/new', params: { date } })}
        />
      ) : (
        <ListRow icon={CalendarOff} title={t('calendar.noEvents')} />
      )}
    </Panel>
  );
}

export function DayEvents({ date }: { date: LocalDate }): ReactNode {
  const events = useDeferredEvents().filter((event) => event.date === date);
  const { formatDualDate } = useLocalizer();
  const conflictingIds = findConflictingEventIds(events);

  return (
    <View>
      <SectionLabel>{formatDualDate(date)}</SectionLabel>
      {events.length === 0 && <EmptyDay date={date} />}
      {events.map((event, index) => (
        <EventRow
          key={event.id}
          event={event}
          hasConflict={conflictingIds.has(event.id)}
          isFirst={index === 0}
          isLast={index === events.length - 1}
        />
      ))}
    </View>
  );
}
