import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDirectionSign } from '@/hooks/useLocalizer';

import { TIMING_CONFIG } from '../ui/animation';

const ACTIVATION_DISTANCE = 12;
const PAGE_CHANGE_DISTANCE = 56;
/** A release counts as if the finger had continued at its velocity for this long. */
const PROJECTION_SECONDS = 0.1;
const ENTRY_DISTANCE = 120;
const FADE_DISTANCE = 320;

export type PageStep = 1 | -1;

interface SwipePagerProps {
  hasPreviousPage: boolean;
  hasNextPage: boolean;
  onStep(step: PageStep): void;
  children: ReactNode;
}

/** Moves its page with the finger. The next page enters from the end of the reading direction. */
export function SwipePager({ hasPreviousPage, hasNextPage, onStep, children }: SwipePagerProps): ReactNode {
  const directionSign = useDirectionSign();
  const translateX = useSharedValue(0);

  const pan = Gesture.Pan()
    .withTestId('swipe-pager')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => translateX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const distance = event.translationX + event.velocityX * PROJECTION_SECONDS;
      const step = distance * directionSign < 0 ? 1 : -1;
      const hasPage = step === 1 ? hasNextPage : hasPreviousPage;
      if (!isCompleted || !hasPage || Math.abs(distance) < PAGE_CHANGE_DISTANCE) {
        translateX.set(withTiming(0, TIMING_CONFIG));
        return;
      }
      const entryOffset = step * directionSign * ENTRY_DISTANCE;
      translateX.set(withSequence(withTiming(entryOffset, { duration: 0 }), withTiming(0, TIMING_CONFIG)));
      scheduleOnRN(onStep, step);
    });

  const pageStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(Math.abs(translateX.get()) / FADE_DISTANCE, 1),
    transform: [{ translateX: translateX.get() }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={pageStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
