import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEventFormSchedule, useEventFormTitleFields } from '@/hooks/useEventForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { buildEventTitle } from '@/lib/event/buildEventTitle';
import { MAX_FONT_SCALES, RADII, SPACING } from '@/theme/tokens';

import { OCCASION_ICONS } from '../event/occasionIcons';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { StarPattern } from '../ui/StarPattern';

export function TitlePreview(): ReactNode {
  const { t, locale, formatDate, formatList, formatTime } = useLocalizer();
  const { colors, occasionColors } = useTheme();
  const titleFields = useEventFormTitleFields();
  const { date, startTime } = useEventFormSchedule();
  const { occasionType } = titleFields;

  return (
    <View style={[styles.preview, { backgroundColor: occasionColors[occasionType].card }]}>
      <StarPattern color={colors.cardBorder} opacity={0.3} fadeEdge="start" style={styles.pattern} />
      <Icon icon={OCCASION_ICONS[occasionType]} size="xl" color="cardAccent" />
      <View style={styles.text}>
        <AppText
          variant="heading"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        >
          {buildEventTitle(titleFields, locale)}
        </AppText>
        <AppText variant="caption" color="cardTextMuted">
          {formatList([
            date === null ? t('event.noDate') : formatDate(date),
            startTime && formatTime(startTime),
          ])}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.panel,
    overflow: 'hidden',
  },
  pattern: { top: 0, bottom: 0, end: 0, width: '55%' },
  text: { flex: 1 },
});
