import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '@/hooks/clockHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { buildEventTitle } from '@/lib/event/buildEventTitle';
import type { DatedEvent } from '@/lib/event/Event';
import { MAX_FONT_SCALES, RADII, SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { CardBackground } from './CardBackground';
import { ConflictBadge } from './ConflictBadge';
import { OCCASION_ICONS } from './occasionIcons';
import { openEvent } from './openEvent';

export const EVENT_CARD_WIDTH = 240;
const MAX_LARGE_TITLE_LENGTH = 22;

interface EventCardProps {
  event: DatedEvent;
  hasConflict: boolean;
}

export function EventCard({ event, hasConflict }: EventCardProps): ReactNode {
  const { locale, formatList, formatRelativeDay, formatTime, formatWeekday } = useLocalizer();
  const today = useToday();
  const title = buildEventTitle(event, locale);

  return (
    <Touchable onPress={() => openEvent(event.id)} style={styles.card}>
      <CardBackground occasionType={event.occasionType} archTop={16} archInset={14} />
      <Icon icon={OCCASION_ICONS[event.occasionType]} size="xl" color="cardAccent" />
      <AppText variant="bodyStrong" color="cardAccent" isCentered isCompact style={styles.relativeDay}>
        {formatRelativeDay(event.date, today, event.startTime)}
      </AppText>
      <AppText
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'longCardTitle' : 'cardTitle'}
        color="onPrimary"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
      >
        {title}
      </AppText>
      <AppText variant="bodyStrong" color="onPrimary" isCentered style={styles.schedule}>
        {formatList([formatWeekday(event.date), event.startTime && formatTime(event.startTime)])}
      </AppText>
      {event.venueName !== null && (
        <AppText variant="caption" color="cardTextMuted" isCentered numberOfLines={1}>
          {event.venueName}
        </AppText>
      )}
      {hasConflict && <ConflictBadge style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    width: EVENT_CARD_WIDTH,
    flexGrow: 1,
    minHeight: 252,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingTop: 48,
    paddingBottom: SPACING.lg,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  relativeDay: { marginTop: SPACING.sm },
  schedule: { marginTop: SPACING.xs },
  badge: { position: 'absolute', top: 10, start: 10 },
});
