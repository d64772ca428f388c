import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme/tokens';

import { IllustratedCard } from '../event/InvitationIllustration';
import { Illustration } from '../ui/Illustration';

/** The density level of each cell in a five-column grid; 0 is a free date. */
const CELL_LEVELS = [0, 0, 1, 3, 0, 0, 2, 0, 4, 1, 0, 0, 0, 3, 2, 1, 0, 0, 4, 0];

export function TribesIllustration(): ReactNode {
  const styles = useStyles();
  const { colors, densityColors } = useTheme();
  const levelColors = [colors.selectedBackground, ...densityColors];

  return (
    <Illustration height={184} style={styles.illustration}>
      <View style={styles.calendar}>
        <View style={styles.titleBar} />
        <View style={styles.grid}>
          {CELL_LEVELS.map((level, index) => (
            <View key={index} style={[styles.cell, { backgroundColor: levelColors[level] }]} />
          ))}
        </View>
      </View>
      <IllustratedCard occasionType="wedding" style={styles.card} />
    </Illustration>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  illustration: { flexDirection: 'row', alignItems: 'center' },
  calendar: {
    width: 170,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADII.panel,
    backgroundColor: colors.surface,
    transform: [{ rotate: '4deg' }],
  },
  titleBar: { width: 56, height: 8, borderRadius: RADII.pill, backgroundColor: colors.accent },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: { width: 22, height: 22, borderRadius: 6 },
  card: { marginStart: -SPACING.xl, transform: [{ rotate: '-6deg' }] },
}));
