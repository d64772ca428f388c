import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { DraftBanner } from '@/components/capture/DraftBanner';
import { EmptyEventList } from '@/components/event/EmptyEventList';
import { EventFilterTabs } from '@/components/event/EventFilterTabs';
import { EventList } from '@/components/event/EventList';
import { FeaturedEvents } from '@/components/event/FeaturedEvents';
import { SchedulingErrorBanner } from '@/components/reminder/notificationBanners';
import { IconButton } from '@/components/ui/IconButton';
import { TabHeader, TabScreen, useTabBarClearance } from '@/components/ui/TabScreen';
import { useToday } from '@/hooks/clockHooks';
import { useConflictingEventIds, useDeferredEvents } from '@/hooks/useEvents';
import { useLocalizer } from '@/hooks/useLocalizer';
import { type EventFilter, partitionEvents } from '@/lib/event/partitionEvents';

export default function HomeScreen(): ReactNode {
  const { t, formatDualDate } = useLocalizer();
  const today = useToday();
  const events = useDeferredEvents();
  const conflictingIds = useConflictingEventIds();
  const bottomPadding = useTabBarClearance();
  const [filter, setFilter] = useState<EventFilter>('upcoming');
  const eventsByFilter = partitionEvents(events, today);

  const header = (
    <>
      <TabHeader
        title={t('home.title')}
        subtitle={formatDualDate(today)}
        trailing={
          events.length > 0 && (
            <IconButton icon={Search} label={t('search.open')} onPress={() => router.navigate('/search')} />
          )
        }
      />
      <SchedulingErrorBanner />
      <DraftBanner />
      <FeaturedEvents events={events} conflictingIds={conflictingIds} />
      <EventFilterTabs eventsByFilter={eventsByFilter} value={filter} onChange={setFilter} />
    </>
  );

  return (
    <TabScreen>
      <EventList
        events={eventsByFilter[filter]}
        conflictingIds={conflictingIds}
        header={header}
        emptyState={<EmptyEventList filter={events.length === 0 ? 'all' : filter} />}
        bottomPadding={bottomPadding}
      />
    </TabScreen>
  );
}
