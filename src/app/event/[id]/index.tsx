import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventNotFound } from '@/components/event/EventNotFound';
import { ConflictPanel } from '@/components/eventDetail/ConflictPanel';
import { EventActions } from '@/components/eventDetail/EventActions';
import { EventDetailHeader } from '@/components/eventDetail/EventDetailHeader';
import { EventDetailPanel } from '@/components/eventDetail/EventDetailPanel';
import { EventReminders } from '@/components/eventDetail/EventReminders';
import { StatusBarBackground } from '@/components/eventDetail/StatusBarBackground';
import {
  NotificationPermissionBanner,
  SchedulingErrorBanner,
} from '@/components/reminder/notificationBanners';
import { navigateBack } from '@/components/ui/navigateBack';
import { ScreenContent } from '@/components/ui/Screen';
import { useEvent } from '@/hooks/useEvents';
import { useWorkflow } from '@/hooks/useWorkflow';
import type { Event } from '@/lib/event/Event';
import { deleteEvent } from '@/workflows/events/eventMutations';

export default function EventDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const deletion = useWorkflow(deleteEvent);
  // An event that is deleted here stays on the screen during the transition back.
  const [deletedEvent, setDeletedEvent] = useState<Event>();
  const [isScrolled, setIsScrolled] = useState(false);
  const event = useEvent(id) ?? deletedEvent;
  if (!event) return <EventNotFound />;

  const openEditor = (): void => router.navigate(`/event/${id}/edit`);

  const handleDelete = (): void => {
    setDeletedEvent(event);
    deletion.mutate(id, { onSuccess: navigateBack });
  };

  return (
    <View style={styles.screen}>
      <ScreenContent
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      >
        <EventDetailHeader event={event} onEdit={openEditor} />
        <NotificationPermissionBanner />
        <SchedulingErrorBanner />
        <ConflictPanel event={event} />
        <EventDetailPanel event={event} onEdit={openEditor} />
        <EventReminders event={event} onEdit={openEditor} />
        <EventActions event={event} hasDeleteError={deletion.isError} onDelete={handleDelete} />
      </ScreenContent>
      <StatusBarBackground occasionType={event.occasionType} isOpaque={isScrolled} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
