import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { createRange } from '@/lib/collection/createRange';
import { RADII, SPACING } from '@/theme/tokens';

import { Panel } from './Panel';

const PULSE_DURATION_MS = 700;

/** A panel of placeholder rows, shown while a list loads. */
export function Skeleton({ rowCount }: { rowCount: number }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalizer();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={pulseStyle}>
      <Panel>
        {createRange(1, rowCount).map((rowNumber) => (
          <View key={rowNumber} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ))}
      </Panel>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  tile: { width: 36, height: 36, borderRadius: 10, backgroundColor: colors.border },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '60%', height: 10, borderRadius: RADII.pill, backgroundColor: colors.border },
  shortLine: { width: '30%' },
}));
