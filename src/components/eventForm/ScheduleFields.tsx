import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useEventFormSchedule } from '@/hooks/useEventForm';
import { useEvents } from '@/hooks/useEvents';
import { useLocalizer } from '@/hooks/useLocalizer';
import { buildEventTitle } from '@/lib/event/buildEventTitle';
import { findConflictingEvents } from '@/lib/event/conflicts';
import { SPACING } from '@/theme/tokens';

import { InlineMessage } from '../ui/InlineMessage';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

const MIN_DATE_WIDTH = 200;
const MIN_TIME_WIDTH = 118;

interface ScheduleFieldsProps {
  /** The event that is being edited, which does not conflict with itself. */
  eventId?: string;
}

function ConflictMessages({ eventId }: ScheduleFieldsProps): ReactNode {
  const { t, locale, formatTime } = useLocalizer();
  const schedule = useEventFormSchedule();
  const events = useEvents();

  return findConflictingEvents({ ...schedule, id: eventId }, events).map((event) => {
    const title = buildEventTitle(event, locale);
    const message =
      event.startTime === null
        ? t('form.conflict', { title })
        : t('form.timedConflict', { title, time: formatTime(event.startTime) });
    return <InlineMessage key={event.id} icon={TriangleAlert} message={message} />;
  });
}

/** The date and start time, side by side where both fit at the system's text size. */
export function ScheduleFields({ eventId }: ScheduleFieldsProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <DateField style={[styles.date, { flexBasis: MIN_DATE_WIDTH * fontScale }]} />
        <TimeField name="startTime" style={[styles.time, { flexBasis: MIN_TIME_WIDTH * fontScale }]} />
      </View>
      <ConflictMessages eventId={eventId} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.lg },
  date: { flexGrow: 8, flexShrink: 1 },
  time: { flexGrow: 1, flexShrink: 1 },
});
