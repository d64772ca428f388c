import { type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLocalizer } from '@/hooks/useLocalizer';
import { buildStarGridPath } from '@/theme/shapes';

interface StarPatternProps {
  color: string;
  opacity: number;
  /** The edge at which the stars have faded out. */
  fadeEdge: 'bottom' | 'start';
  style: StyleProp<ViewStyle>;
}

/** A decorative field of stars that fades out towards one edge. */
export function StarPattern({ color, opacity, fadeEdge, style }: StarPatternProps): ReactNode {
  const gradientId = useId();
  const { direction } = useLocalizer();
  const [size, handleLayout] = useLayoutSize();
  const horizontalAxis = direction === 'rtl' ? { x1: 0, x2: 1 } : { x1: 1, x2: 0 };
  const axis = fadeEdge === 'bottom' ? { x2: 0, y2: 1 } : horizontalAxis;

  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.container, style]}>
      {size && (
        <Svg {...size}>
          <Defs>
            <LinearGradient id={gradientId} {...axis}>
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={0.9} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={buildStarGridPath(size)} fill="none" stroke={`url(#${gradientId})`} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', pointerEvents: 'none' },
});
