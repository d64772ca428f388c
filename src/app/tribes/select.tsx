import { type ReactNode, useState } from 'react';

import { RequestFailureView } from '@/components/tribes/requestStates';
import { UnlistedTribeNote } from '@/components/tribes/UnlistedTribeNote';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { SearchHeader } from '@/components/ui/SearchHeader';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTribeList, useTribeSelection } from '@/hooks/tribeHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWorkflow } from '@/hooks/useWorkflow';
import { getTribeName, searchTribes } from '@/lib/tribes/searchTribes';
import { selectTribe } from '@/workflows/tribes/tribeSelection';

export default function TribePickerScreen(): ReactNode {
  const { t, locale } = useLocalizer();
  const { countryCode } = useTribeSelection();
  const request = useTribeList(countryCode);
  const selection = useWorkflow(selectTribe);
  const [query, setQuery] = useState('');
  const tribes = request.response && searchTribes(request.response.data, query, locale);

  return (
    <Screen>
      <SearchHeader
        label={t('tribes.search')}
        placeholder={t('tribes.search')}
        query={query}
        onChange={setQuery}
      />
      <ScreenContent keyboardDismissMode="on-drag">
        {selection.isError && <InlineMessage message={t('errors.changeFailed')} />}
        {!tribes && (request.failure ? <RequestFailureView request={request} /> : <Skeleton rowCount={6} />)}
        {tribes && tribes.length > 0 && (
          <Section title={t(`tribes.countries.${countryCode}`)}>
            {tribes.map((tribe) => (
              <ListRow
                key={tribe.id}
                title={getTribeName(tribe, locale)}
                onPress={() => selection.mutate(tribe, { onSuccess: navigateBack })}
              />
            ))}
          </Section>
        )}
        {tribes && <UnlistedTribeNote />}
      </ScreenContent>
    </Screen>
  );
}
