import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { useLayoutSize } from '@/hooks/useLayoutSize';

const MAX_SCALE = 4;

/** Fits an image to the available space. A pinch or a double tap zooms it. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  return (
    <View onLayout={handleLayout} style={[styles.viewport, { marginBottom: insets.bottom }]}>
      {size && (
        <ResumableZoom maxScale={MAX_SCALE} extendGestures>
          <Image
            source={uri}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={aspectRatio === null ? size : fitContainer(aspectRatio, size)}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
