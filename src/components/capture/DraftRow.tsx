import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDraftStatus } from '@/hooks/captureHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { CaptureJob } from '@/lib/capture/CaptureJob';
import { buildEventTitle } from '@/lib/event/buildEventTitle';
import { RADII } from '@/theme/tokens';

import { ListRow } from '../ui/ListRow';
import { StoredImage } from './StoredImage';

export function DraftRow({ draft }: { draft: CaptureJob }): ReactNode {
  const { t, locale, formatDate } = useLocalizer();
  const status = useDraftStatus(draft);
  const fields = draft.parsedInvitation;

  return (
    <ListRow
      leading={<StoredImage imageId={draft.imageId} placeholderIcon={FileText} style={styles.thumbnail} />}
      title={
        fields
          ? buildEventTitle({ ...fields, occasionType: fields.occasionType ?? 'other' }, locale)
          : t('form.newTitle')
      }
      subtitle={fields?.date ? formatDate(fields.date) : t(`review.status.${status}.title`)}
      onPress={() => router.navigate(`/review/${draft.id}`)}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 48, height: 60, borderRadius: RADII.badge } });
