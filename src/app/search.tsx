import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventList } from '@/components/event/EventList';
import { Screen } from '@/components/ui/Screen';
import { SearchHeader } from '@/components/ui/SearchHeader';
import { StatusView } from '@/components/ui/StatusView';
import { useConflictingEventIds } from '@/hooks/useEvents';
import { useEventSearch } from '@/hooks/useEventSearch';
import { useLocalizer } from '@/hooks/useLocalizer';
import { SPACING } from '@/theme/tokens';

function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const events = useEventSearch(query);
  const conflictingIds = useConflictingEventIds();

  const emptyState =
    query === '' ? (
      <StatusView icon={Search} title={t('search.prompt.title')} message={t('search.prompt.message')} />
    ) : (
      <StatusView
        icon={SearchX}
        title={t('search.noResults.title')}
        message={t('search.noResults.message')}
      />
    );

  return (
    <EventList
      events={events}
      conflictingIds={conflictingIds}
      emptyState={emptyState}
      bottomPadding={insets.bottom + SPACING.xl}
    />
  );
}

export default function SearchScreen(): ReactNode {
  const { t } = useLocalizer();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  return (
    <Screen>
      <SearchHeader
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        query={query}
        onChange={setQuery}
        autoFocus
      />
      <SearchResults query={deferredQuery} />
    </Screen>
  );
}
