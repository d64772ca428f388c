import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import type { CaptureJob } from '@/lib/capture/CaptureJob';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { StoredImage } from './StoredImage';

interface DraftThumbnailProps {
  draft: CaptureJob;
  onOpenText(): void;
}

/** The draft's image or, without one, the start of its text. A press shows it whole. */
export function DraftThumbnail({ draft: { imageId, rawText }, onOpenText }: DraftThumbnailProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalizer();
  if (imageId === null && rawText === '') return null;

  return (
    <Touchable
      aria-label={t(imageId === null ? 'review.openText' : 'review.openImage')}
      onPress={
        imageId === null ? onOpenText : () => router.navigate({ pathname: '/image', params: { imageId } })
      }
      style={styles.thumbnail}
    >
      {imageId === null ? (
        <AppText
          variant="small"
          color="accent"
          isCentered
          numberOfLines={7}
          allowFontScaling={false}
          style={styles.text}
        >
          {rawText}
        </AppText>
      ) : (
        <StoredImage imageId={imageId} placeholderIcon={ImageOff} style={styles.image} />
      )}
      <View style={styles.badge}>
        <Icon icon={Maximize} size="sm" color="onPrimary" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: '35%',
    height: 160,
    borderRadius: RADII.control,
    backgroundColor: colors.selectedBackground,
  },
  image: { flex: 1 },
  text: { margin: SPACING.sm, marginTop: SPACING.md },
  badge: {
    position: 'absolute',
    bottom: 6,
    end: 6,
    padding: 5,
    borderRadius: RADII.badge,
    backgroundColor: colors.backdrop,
  },
}));
