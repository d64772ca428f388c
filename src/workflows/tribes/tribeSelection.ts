import type { CountryCode } from '@/lib/api/constants';
import type { Tribe } from '@/lib/api/schemas';

import type { AppContext } from '../AppContext';

export function selectCountry({ tribeSelectionStore }: AppContext, countryCode: CountryCode): Promise<void> {
  return tribeSelectionStore.updateState(({ tribe }) => ({
    countryCode,
    tribe: tribe?.countryCode === countryCode ? tribe : null,
  }));
}

export function selectTribe({ tribeSelectionStore }: AppContext, tribe: Tribe): Promise<void> {
  return tribeSelectionStore.updateState({ countryCode: tribe.countryCode, tribe });
}
