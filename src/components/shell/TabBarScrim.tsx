import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { useTabBarClearance } from '../ui/TabScreen';

/** Fades out the content that scrolls behind and below the floating tab bar. */
export function TabBarScrim(): ReactNode {
  const gradientId = useId();
  const { background } = useTheme().colors;
  const height = useTabBarClearance();

  return (
    <View aria-hidden style={[styles.scrim, { height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.6} stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'none' },
});
