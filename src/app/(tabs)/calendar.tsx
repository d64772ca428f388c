import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useDeferredValue, useState } from 'react';

import { DayEvents } from '@/components/calendar/DayEvents';
import { MonthCalendarPanel } from '@/components/calendar/MonthCalendar';
import { useEventAnnotations } from '@/components/calendar/useEventAnnotations';
import { Button } from '@/components/ui/Button';
import { TabContent, TabHeader, TabScreen } from '@/components/ui/TabScreen';
import { useToday } from '@/hooks/clockHooks';
import { useDeferredEvents } from '@/hooks/useEvents';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getCalendarMonth } from '@/lib/date/calendarMonth';
import { type LocalDate, toYearMonth } from '@/lib/date/localDate';
import { getCalendarRange, selectDefaultDate } from '@/lib/event/calendarSelection';

export default function CalendarScreen(): ReactNode {
  const { t } = useLocalizer();
  const today = useToday();
  const events = useDeferredEvents();
  // Null follows today, also across midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const selectedDate = chosenDate ?? today;
  // The grid responds first; the list under it follows.
  const listedDate = useDeferredValue(selectedDate);
  const yearMonth = toYearMonth(selectedDate);
  const monthEvents = events.filter((event) => event.date?.startsWith(yearMonth));
  const getAnnotation = useEventAnnotations(monthEvents);

  return (
    <TabScreen>
      <TabContent>
        <TabHeader
          title={t('common.tabs.calendar')}
          subtitle={t('calendar.monthCount', { count: monthEvents.length })}
          trailing={
            <Button
              label={t('date.today')}
              icon={CalendarCheck}
              variant="secondary"
              isSmall
              onPress={() => setChosenDate(null)}
            />
          }
        />
        <MonthCalendarPanel
          month={getCalendarMonth(selectedDate, 'gregorian')}
          range={getCalendarRange(events[0]?.date, today)}
          selectedDate={selectedDate}
          getAnnotation={getAnnotation}
          onSelectDate={setChosenDate}
          onMonthChange={(month) => setChosenDate(selectDefaultDate(month, events, today))}
        />
        <DayEvents date={listedDate} />
      </TabContent>
    </TabScreen>
  );
}
