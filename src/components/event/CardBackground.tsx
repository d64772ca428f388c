import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTheme } from '@/hooks/useTheme';
import type { OccasionType } from '@/lib/event/Event';
import { buildArchPath, buildStarGridPath, type Size } from '@/theme/shapes';

const INNER_ARCH_GAP = 5;

interface CardBackgroundProps {
  occasionType: OccasionType;
  /** The distance from the top of the card to the point of the arch. */
  archTop: number;
  /** The distance from each side of the card to the arch. */
  archInset: number;
}

/** Fills its parent with the occasion's colour, a field of stars and a gold arch. */
export function CardBackground({ occasionType, archTop, archInset }: CardBackgroundProps): ReactNode {
  const { colors, occasionColors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const backgroundColor = occasionColors[occasionType].card;

  const buildArch = ({ width, height }: Size, gap: number): string =>
    buildArchPath({
      centerX: width / 2,
      top: archTop + gap * 1.4,
      bottom: height,
      width: width - 2 * (archInset + gap),
    });

  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.background, { backgroundColor }]}>
      {size && (
        <Svg {...size} fill="none" stroke={colors.cardBorder}>
          <Path d={buildStarGridPath(size)} strokeOpacity={0.22} />
          <Path d={buildArch(size, 0)} fill={backgroundColor} strokeWidth={1.2} />
          <Path d={buildArch(size, INNER_ARCH_GAP)} strokeOpacity={0.4} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
