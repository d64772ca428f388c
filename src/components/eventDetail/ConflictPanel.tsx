import type { ReactNode } from 'react';

import { useEvents } from '@/hooks/useEvents';
import { useLocalizer } from '@/hooks/useLocalizer';
import { buildEventTitle } from '@/lib/event/buildEventTitle';
import { findConflictingEvents } from '@/lib/event/conflicts';
import type { Event } from '@/lib/event/Event';
import { isolateText } from '@/lib/text/bidi';

import { ConflictBadge } from '../event/ConflictBadge';
import { openEvent } from '../event/openEvent';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

export function ConflictPanel({ event }: { event: Event }): ReactNode {
  const { locale, formatList, formatTime } = useLocalizer();
  const events = useEvents();

  return (
    <Panel>
      {findConflictingEvents(event, events).map((other) => (
        <ListRow
          key={other.id}
          leading={<ConflictBadge />}
          title={formatList([
            isolateText(buildEventTitle(other, locale)),
            other.startTime && formatTime(other.startTime),
          ])}
          onPress={() => openEvent(other.id)}
        />
      ))}
    </Panel>
  );
}
