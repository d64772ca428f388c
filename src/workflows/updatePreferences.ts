import { applyPreferenceChanges } from '@/lib/settings/applyPreferenceChanges';
import type { Preferences } from '@/lib/settings/Preferences';

import type { AppContext } from './AppContext';
import { propagateChange } from './propagateChange';

export async function updatePreferences(context: AppContext, changes: Partial<Preferences>): Promise<void> {
  await context.preferencesStore.updateState((preferences) =>
    applyPreferenceChanges(preferences, changes, new Date()),
  );
  propagateChange(context);
}
