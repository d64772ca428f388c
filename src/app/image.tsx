import { useLocalSearchParams } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { ZoomableImage } from '@/components/capture/ZoomableImage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatusView } from '@/components/ui/StatusView';
import { useImageUri } from '@/hooks/captureHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { IMAGE_ID_PATTERN } from '@/lib/event/Event';

export default function ImageScreen(): ReactNode {
  const { t } = useLocalizer();
  const { imageId = '' } = useLocalSearchParams<{ imageId?: string }>();
  const uri = useImageUri(IMAGE_ID_PATTERN.test(imageId) ? imageId : null);

  return (
    <Screen>
      <ScreenHeader title={t('capture.image.title')} exitIcon="close" />
      {uri === null && (
        <StatusView
          icon={ImageOff}
          title={t('capture.imageUnavailable.title')}
          message={t('capture.imageUnavailable.message')}
        />
      )}
      {uri && <ZoomableImage uri={uri} label={t('capture.image.title')} />}
    </Screen>
  );
}
