import type { ReactNode } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 720;
const SHORT_WINDOW_SCALE = 0.6;

interface IllustrationProps {
  height: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A decorative drawing. On a short screen it shrinks, so that the text and buttons under it stay visible. */
export function Illustration({ height, style, children }: IllustrationProps): ReactNode {
  const scale = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? SHORT_WINDOW_SCALE : 1;
  return (
    <View
      aria-hidden
      style={[
        style,
        { minHeight: height, marginVertical: (height * (scale - 1)) / 2, transform: [{ scale }] },
      ]}
    >
      {children}
    </View>
  );
}
