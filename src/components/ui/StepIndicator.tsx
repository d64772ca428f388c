import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { createRange } from '@/lib/collection/createRange';
import { RADII, SPACING } from '@/theme/tokens';

interface StepIndicatorProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
}

export function StepIndicator({ stepNumber, stepCount }: StepIndicatorProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalizer();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.progress', { current: stepNumber, total: stepCount })}
      style={styles.row}
    >
      {createRange(1, stepCount).map((segmentNumber) => (
        <View key={segmentNumber} style={[styles.segment, segmentNumber <= stepNumber && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignSelf: 'stretch', flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
