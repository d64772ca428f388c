import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useImageUri } from '@/hooks/captureHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { RADII } from '@/theme/tokens';

import { RawTextSheet } from '../capture/RawTextSheet';
import { StoredImage } from '../capture/StoredImage';
import { ListRow } from '../ui/ListRow';

export function SourceImageRow({ imageId }: { imageId: string }): ReactNode {
  const { t } = useLocalizer();
  const uri = useImageUri(imageId);
  if (uri === null)
    return (
      <ListRow
        icon={ImageOff}
        title={t('capture.imageUnavailable.title')}
        subtitle={t('capture.imageUnavailable.message')}
      />
    );

  return (
    <ListRow
      leading={<StoredImage imageId={imageId} placeholderIcon={ImageOff} style={styles.thumbnail} />}
      title={t('capture.image.title')}
      subtitle={t('capture.image.message')}
      onPress={() => router.navigate({ pathname: '/image', params: { imageId } })}
    />
  );
}

export function SourceTextRow({ text }: { text: string }): ReactNode {
  const { t } = useLocalizer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow icon={FileText} title={t('review.rawText')} onPress={() => setIsSheetOpen(true)} />
      <RawTextSheet text={text} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 36, height: 46, borderRadius: RADII.badge } });
