import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { buildEventTitle } from '@/lib/event/buildEventTitle';
import type { Event } from '@/lib/event/Event';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon, useChevrons } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { openEvent } from './openEvent';

export function OngoingEventBanner({ event }: { event: Event }): ReactNode {
  const styles = useStyles();
  const { t, locale } = useLocalizer();
  const chevrons = useChevrons();
  const backgroundColor = useTheme().occasionColors[event.occasionType].card;

  return (
    <Touchable onPress={() => openEvent(event.id)} style={[styles.banner, { backgroundColor }]}>
      <View style={styles.badge}>
        <AppText variant="captionStrong" color="cardAccent" isCompact>
          {t('event.ongoing')}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="rowTitleStrong" color="onPrimary" numberOfLines={1}>
          {buildEventTitle(event, locale)}
        </AppText>
        {event.venueName !== null && (
          <AppText variant="caption" color="cardTextMuted" numberOfLines={1}>
            {event.venueName}
          </AppText>
        )}
      </View>
      <Icon icon={chevrons.forward} color="cardAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.panel,
  },
  badge: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADII.pill,
  },
  text: { flex: 1 },
}));
