import { Easing, type WithTimingConfig } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/theme/tokens';

/** Reanimated skips the animation when the system's reduced-motion setting is on. */
export const TIMING_CONFIG: WithTimingConfig = {
  duration: ANIMATION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};
