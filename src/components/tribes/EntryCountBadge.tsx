import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { RADII } from '@/theme/tokens';

import { AppText } from '../ui/AppText';

/** The number of weddings on a date, on a gold that deepens with the count. */
export function EntryCountBadge({ count }: { count: number }): ReactNode {
  const { formatNumber } = useLocalizer();
  const { densityColors } = useTheme();
  const backgroundColor = densityColors[Math.min(count, densityColors.length) - 1];

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="smallStrong" color="onGold" isCentered allowFontScaling={false}>
        {formatNumber(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 26, paddingHorizontal: 2, borderRadius: RADII.badge },
});
