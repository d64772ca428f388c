import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { Event } from '@/lib/event/Event';
import { isolateText } from '@/lib/text/bidi';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SourceImageRow, SourceTextRow } from './sourceRows';
import { VenueSection } from './VenueSection';

interface EventDetailPanelProps {
  event: Event;
  onEdit(): void;
}

export function EventDetailPanel({ event, onEdit }: EventDetailPanelProps): ReactNode {
  const { t, formatList } = useLocalizer();
  const { date, hosts, notes, rawText, sourceImageLocalId } = event;

  return (
    <Panel>
      {date === null && (
        <ListRow
          icon={CalendarPlus}
          title={t('detail.addDate')}
          subtitle={t('detail.addDateHint')}
          onPress={onEdit}
        />
      )}
      <VenueSection event={event} onEdit={onEdit} />
      {hosts.length > 0 && (
        <ListRow
          icon={UsersRound}
          title={formatList(hosts.map(isolateText))}
          subtitle={t(hosts.length === 1 ? 'detail.host' : 'detail.hosts')}
        />
      )}
      {sourceImageLocalId !== null && <SourceImageRow imageId={sourceImageLocalId} />}
      {rawText !== '' && <SourceTextRow text={rawText} />}
      {notes !== '' && (
        <View style={styles.notes}>
          <IconTile icon={StickyNote} />
          <AppText selectable accessibilityHint={t('detail.notes')} style={styles.notesText}>
            {notes}
          </AppText>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  notesText: { flex: 1, paddingTop: 6 },
});
