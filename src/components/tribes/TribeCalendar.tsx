import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactNode } from 'react';

import { useToday } from '@/hooks/clockHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { PublicEntry } from '@/lib/api/schemas';
import { groupBy } from '@/lib/collection/groupBy';
import { getCalendarMonth } from '@/lib/date/calendarMonth';
import { getAllowedDateRange } from '@/lib/date/dateRange';
import type { LocalDate } from '@/lib/date/localDate';
import { selectDefaultDate } from '@/lib/event/calendarSelection';

import type { DayAnnotation } from '../calendar/DayCell';
import { MonthCalendarPanel } from '../calendar/MonthCalendar';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Skeleton } from '../ui/Skeleton';
import { EntryCountBadge } from './EntryCountBadge';

function EntryList({ date, entries }: { date: LocalDate; entries: readonly PublicEntry[] }): ReactNode {
  const { t, formatDualDate } = useLocalizer();
  return (
    <Panel>
      {entries.length === 0 && (
        <ListRow
          icon={CalendarCheck}
          title={t('tribes.entryCount', { count: 0 })}
          subtitle={formatDualDate(date)}
        />
      )}
      {entries.map(({ id, familyNames, city }) => (
        <ListRow key={id} icon={Gem} title={familyNames} subtitle={city} />
      ))}
    </Panel>
  );
}

interface TribeCalendarProps {
  /** The entries of the selected month; undefined while they load. */
  entries: readonly PublicEntry[] | undefined;
  selectedDate: LocalDate;
  onSelectDate(date: LocalDate): void;
  /** Replaces the days, the entries and the register button. */
  failureView?: ReactNode;
}

export function TribeCalendar({
  entries,
  selectedDate,
  onSelectDate,
  failureView,
}: TribeCalendarProps): ReactNode {
  const { t } = useLocalizer();
  const today = useToday();
  const entriesByDate = groupBy(entries ?? [], (entry) => entry.date);

  const getAnnotation = (date: LocalDate): DayAnnotation | null => {
    const count = entriesByDate.get(date)?.length;
    return count
      ? { marker: <EntryCountBadge count={count} />, description: t('tribes.entryCount', { count }) }
      : null;
  };

  return (
    <>
      <MonthCalendarPanel
        month={getCalendarMonth(selectedDate, 'gregorian')}
        range={getAllowedDateRange(today)}
        selectedDate={selectedDate}
        hasSecondaryDay={false}
        isLoading={entries === undefined}
        gridReplacement={failureView}
        getAnnotation={getAnnotation}
        onSelectDate={onSelectDate}
        onMonthChange={(month) => onSelectDate(selectDefaultDate(month, [], today))}
      />
      {!failureView && (
        <>
          {entries ? (
            <EntryList date={selectedDate} entries={entriesByDate.get(selectedDate) ?? []} />
          ) : (
            <Skeleton rowCount={1} />
          )}

          <Button
            label={t('tribes.register')}
            onPress={() => router.navigate({ pathname: '/tribes/register', params: { date: selectedDate } })}
          />
        </>
      )}
    </>
  );
}
