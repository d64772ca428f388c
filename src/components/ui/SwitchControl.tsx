import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDirectionSign } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/tokens';

import { TIMING_CONFIG } from './animation';
import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - 2 * TRACK_PADDING - THUMB_SIZE;

interface SwitchControlProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The native switch mirrors with the system's language; this one mirrors with the app's. */
export function SwitchControl({ label, isOn, onChange }: SwitchControlProps): ReactNode {
  const styles = useStyles();
  const translateX = useDirectionSign() * (isOn ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(translateX, TIMING_CONFIG) }],
  }));

  const handlePress = (): void => {
    playSelectionHaptic();
    onChange(!isOn);
  };

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={handlePress}
      style={styles.control}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchTrack,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.onPrimary,
  },
}));
