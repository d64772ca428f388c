import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/theme/shapes';

/** Returns a view's size, which is null before its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A view on a hidden screen reports a width of 0; keeping the last size avoids a redraw on return.
    const hasChanged = layout.width !== size?.width || layout.height !== size?.height;
    if (layout.width > 0 && hasChanged) setSize({ width: layout.width, height: layout.height });
  };

  return [size, handleLayout];
}
