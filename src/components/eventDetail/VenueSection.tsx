import { openURL } from 'expo-linking';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { Event } from '@/lib/event/Event';
import { SPACING } from '@/theme/tokens';

import { Button } from '../ui/Button';
import { CopyButton } from '../ui/CopyButton';
import { InlineMessage } from '../ui/InlineMessage';
import { ListRow } from '../ui/ListRow';

function OpenMapButton({ url }: { url: string }): ReactNode {
  const { t } = useLocalizer();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  return (
    <View style={styles.mapAction}>
      <Button
        label={t('detail.openMap')}
        icon={Navigation}
        isSmall
        onPress={() => openURL(url).catch(() => setFailedUrl(url))}
      />
      {failedUrl === url && <InlineMessage message={t('detail.openMapFailed')} />}
    </View>
  );
}

interface VenueSectionProps {
  event: Event;
  onEdit(): void;
}

export function VenueSection({ event: { venueName, venueMapUrl }, onEdit }: VenueSectionProps): ReactNode {
  const { t } = useLocalizer();
  if (venueName === null && venueMapUrl === null)
    return <ListRow icon={MapPin} title={t('detail.addVenue')} onPress={onEdit} />;

  return (
    <View>
      <ListRow icon={MapPin} title={venueName ?? t('detail.unnamedVenue')} subtitle={t('detail.venue')} />
      <View style={styles.actions}>
        {venueMapUrl !== null && <OpenMapButton url={venueMapUrl} />}
        {venueMapUrl === null && venueName !== null && (
          <>
            <Button
              label={t('detail.addMapUrl')}
              icon={Link}
              variant="secondary"
              isSmall
              onPress={onEdit}
              style={styles.action}
            />
            <CopyButton label={t('detail.copyVenue')} text={venueName} style={styles.action} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md, paddingTop: 0 },
  action: { flexGrow: 1, flexShrink: 1 },
  mapAction: { flex: 1, gap: SPACING.sm },
});
