import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Event } from '@/lib/event/Event';
import { EVENT_FILTERS, type EventFilter } from '@/lib/event/partitionEvents';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { SegmentedControl } from '../ui/SegmentedControl';

/** A zero sits in a pill because the digit ٠ alone reads as a dot. Undated events get a filled badge. */
function FilterCount({ filter, count }: { filter: EventFilter; count: number }): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useLocalizer();
  const isBadge = filter === 'undated' && count > 0;

  return (
    <View style={[(isBadge || count === 0) && styles.pill, isBadge && styles.badge]}>
      <AppText variant="smallStrong" color={isBadge ? 'onPrimary' : 'text'} isCompact>
        {formatNumber(count)}
      </AppText>
    </View>
  );
}

interface EventFilterTabsProps {
  eventsByFilter: Record<EventFilter, Event[]>;
  value: EventFilter;
  onChange(filter: EventFilter): void;
}

export function EventFilterTabs({ eventsByFilter, value, onChange }: EventFilterTabsProps): ReactNode {
  const { t } = useLocalizer();
  const segments = EVENT_FILTERS.map((filter) => ({
    value: filter,
    label: t(`home.filter.${filter}`),
    accessory: <FilterCount filter={filter} count={eventsByFilter[filter].length} />,
  }));

  return (
    <SegmentedControl
      role="tab"
      label={t('home.filters')}
      segments={segments}
      value={value}
      onChange={onChange}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  badge: { backgroundColor: colors.primary },
}));
