import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { buildEventTitle } from '@/lib/event/buildEventTitle';
import type { Event } from '@/lib/event/Event';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ConflictBadge } from './ConflictBadge';
import { DateTile } from './DateTile';
import { openEvent } from './openEvent';

function RowDetail({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      <Icon icon={icon} size="sm" color="textMuted" />
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
}

interface EventRowProps {
  event: Event;
  hasConflict: boolean;
  /** Rows of a virtualised list have no common parent, so each draws its own part of the panel. */
  isFirst: boolean;
  isLast: boolean;
}

export function EventRow({ event, hasConflict, isFirst, isLast }: EventRowProps): ReactNode {
  const styles = useStyles();
  const { t, locale, formatDate, formatList, formatTime } = useLocalizer();
  const isNarrow = useIsNarrowWindow();
  const title = buildEventTitle(event, locale);
  const time = event.startTime && formatTime(event.startTime);
  const label = formatList([
    title,
    event.date && formatDate(event.date),
    time,
    event.venueName,
    hasConflict && t('event.conflict'),
  ]);

  return (
    <View style={[styles.panel, isFirst && styles.first, isLast && styles.last]}>
      <Touchable aria-label={label} onPress={() => openEvent(event.id)} style={styles.row}>
        <DateTile date={event.date} occasionType={event.occasionType} />
        <View style={styles.text}>
          <AppText variant="rowTitleStrong" numberOfLines={2}>
            {title}
          </AppText>
          <View style={styles.details}>
            {time !== null && <RowDetail icon={Clock} text={time} />}
            {event.venueName !== null && <RowDetail icon={MapPin} text={event.venueName} />}
          </View>
        </View>
        {hasConflict && <ConflictBadge isLabelHidden={isNarrow} />}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: RADII.panel, borderTopEndRadius: RADII.panel },
  last: { borderBottomStartRadius: RADII.panel, borderBottomEndRadius: RADII.panel },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  detailText: { flexShrink: 1 },
}));
