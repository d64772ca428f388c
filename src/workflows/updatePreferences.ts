import { getNextTimestamp } from '@/lib/date/getNextTimestamp';
import { applyPreferenceChanges } from '@/lib/settings/applyPreferenceChanges';
import type { Preferences } from '@/lib/settings/Preferences';

import type { AppContext } from './AppContext';
import { propagateChange } from './propagateChange';

export async function updatePreferences(context: AppContext, changes: Partial<Preferences>): Promise<void> {
  // A choice dated at or before the last reset would be dropped by the next merge.
  const { resetAt } = await context.syncRepository.readMetadata();
  const changedAt = new Date(getNextTimestamp(resetAt, new Date()));
  await context.preferencesStore.updateState((preferences) =>
    applyPreferenceChanges(preferences, changes, changedAt),
  );
  propagateChange(context);
}
