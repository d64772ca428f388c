import { Image, type ImageProps } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useImageUri } from '@/hooks/captureHooks';
import { createThemedStyles } from '@/hooks/useTheme';
import { RADII } from '@/theme/tokens';

import { Icon } from '../ui/Icon';

interface StoredImageProps extends Pick<ImageProps, 'contentFit'> {
  imageId: string | null;
  /** Shown if there is no image. */
  placeholderIcon: LucideIcon;
  style: StyleProp<ViewStyle>;
}

/** A decorative thumbnail; the control around it carries the label. */
export function StoredImage({ imageId, placeholderIcon, contentFit, style }: StoredImageProps): ReactNode {
  const styles = useStyles();
  const uri = useImageUri(imageId);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri === null && <Icon icon={placeholderIcon} size="lg" />}
      {/* A disk cache would keep a copy after the image is deleted. */}
      {uri && (
        <Image source={uri} contentFit={contentFit} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.selectedBackground,
    overflow: 'hidden',
  },
}));
