import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDirectionSign } from '@/hooks/useLocalizer';

import { TIMING_CONFIG } from './animation';

interface IndicatorProps {
  offset: number;
  width: number;
  style: StyleProp<ViewStyle>;
}

function Indicator({ offset, width, style }: IndicatorProps): ReactNode {
  const translateX = offset * useDirectionSign();
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(width, TIMING_CONFIG),
    transform: [{ translateX: withTiming(translateX, TIMING_CONFIG) }],
  }));
  return <Animated.View style={[styles.indicator, style, animatedStyle]} />;
}

interface SlidingSelectionProps {
  selectedIndex: number;
  indicatorStyle: StyleProp<ViewStyle>;
  itemStyle: StyleProp<ViewStyle>;
  children: ReactElement[];
}

/** A row of items with a background that slides to the selected one. */
export function SlidingSelection({
  selectedIndex,
  indicatorStyle,
  itemStyle,
  children,
}: SlidingSelectionProps): ReactNode {
  const [widths, setWidths] = useState(() => children.map(() => 0));
  const offset = widths.slice(0, selectedIndex).reduce((sum, width) => sum + width, 0);

  const setWidth = (itemIndex: number, itemWidth: number): void => {
    if (itemWidth === 0 || itemWidth === widths[itemIndex]) return;
    setWidths((current) => current.map((width, index) => (index === itemIndex ? itemWidth : width)));
  };

  return (
    <View style={styles.row}>
      {!widths.includes(0) && (
        <Indicator offset={offset} width={widths[selectedIndex]} style={indicatorStyle} />
      )}
      {children.map((child, index) => (
        <View
          key={child.key}
          style={itemStyle}
          onLayout={(event) => setWidth(index, event.nativeEvent.layout.width)}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // Without a horizontal inset, an absolute child starts where the row starts.
  indicator: { position: 'absolute', top: 0, bottom: 0 },
});
