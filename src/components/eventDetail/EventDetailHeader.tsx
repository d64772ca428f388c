import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNow } from '@/hooks/clockHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { toLocalDate } from '@/lib/date/localDate';
import { buildEventTitle } from '@/lib/event/buildEventTitle';
import { type Event, hasDate } from '@/lib/event/Event';
import { getEventPhase } from '@/lib/event/eventTimeRange';
import { MAX_FONT_SCALES, RADII, SPACING } from '@/theme/tokens';

import { CardBackground } from '../event/CardBackground';
import { OCCASION_ICONS } from '../event/occasionIcons';
import { AppText } from '../ui/AppText';
import { Icon, useChevrons } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { navigateBack } from '../ui/navigateBack';

const ARCH_INSET = 44;
const MAX_LARGE_TITLE_LENGTH = 30;

function useTimingLabel(event: Event): string {
  const { t, formatRelativeDay } = useLocalizer();
  const now = useNow();
  if (!hasDate(event)) return t('event.noDate');
  if (getEventPhase(event, now) === 'ongoing') return t('event.ongoing');
  return formatRelativeDay(event.date, toLocalDate(now), event.startTime);
}

function useTimeLabel({ startTime, endTime }: Event): string | null {
  const { t, formatTime } = useLocalizer();
  if (startTime === null) return null;
  if (endTime === null) return formatTime(startTime);
  return t('date.range', { start: formatTime(startTime), end: formatTime(endTime) });
}

interface EventDetailHeaderProps {
  event: Event;
  onEdit(): void;
}

export function EventDetailHeader({ event, onEdit }: EventDetailHeaderProps): ReactNode {
  const { t, locale, formatFullDate, formatHijriDate, formatList } = useLocalizer();
  const chevrons = useChevrons();
  const insets = useSafeAreaInsets();
  const timingLabel = useTimingLabel(event);
  const timeLabel = useTimeLabel(event);
  const title = buildEventTitle(event, locale);

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      <CardBackground
        occasionType={event.occasionType}
        archTop={insets.top + SPACING.lg}
        archInset={ARCH_INSET}
      />
      <View style={styles.buttons}>
        <IconButton icon={chevrons.back} label={t('common.back')} variant="onCard" onPress={navigateBack} />
        <IconButton icon={Pencil} label={t('common.edit')} variant="onCard" onPress={onEdit} />
      </View>
      <View style={styles.content}>
        <Icon icon={OCCASION_ICONS[event.occasionType]} size="xl" color="cardAccent" />
        <AppText variant="bodyStrong" color="cardAccent" isCentered isCompact style={styles.timing}>
          {timingLabel}
        </AppText>
        <AppText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'longCardTitle' : 'title'}
          role="heading"
          color="onPrimary"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          style={styles.title}
        >
          {title}
        </AppText>
        {event.date !== null && (
          <>
            <AppText variant="bodyStrong" color="onPrimary" isCentered>
              {event.endTime === null
                ? formatList([formatFullDate(event.date), timeLabel])
                : `${formatFullDate(event.date)}\n${timeLabel}`}
            </AppText>
            <AppText variant="caption" color="cardTextMuted" isCentered>
              {formatHijriDate(event.date)}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: -SPACING.lg,
    paddingBottom: SPACING.xl,
    borderBottomStartRadius: RADII.card,
    borderBottomEndRadius: RADII.card,
    overflow: 'hidden',
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACING.lg },
  content: {
    minHeight: 170,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: ARCH_INSET + SPACING.lg,
    paddingTop: SPACING.md,
  },
  timing: { marginTop: SPACING.sm },
  title: { maxWidth: '100%', marginBottom: SPACING.xs },
});
