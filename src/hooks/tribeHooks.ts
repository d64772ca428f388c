import { useStore } from 'zustand';

import { COUNTRY_CODES, type CountryCode } from '@/lib/api/constants';
import type { PublicEntry, Tribe } from '@/lib/api/schemas';
import { type LocalDate, toYearMonth } from '@/lib/date/localDate';
import { refreshSubmissions } from '@/workflows/tribes/submissions';
import type { LocalSubmission } from '@/workflows/tribes/TribesContext';

import { useAppContext } from './useAppContext';
import { type CachedRequest, useCachedRequest } from './useCachedRequest';
import { type RemoteRefresh, useRemoteRefresh } from './useRemoteRefresh';

export function useTribeSelection(): { countryCode: CountryCode; tribe: Tribe | null } {
  const { services, tribeSelectionStore } = useAppContext();
  const { countryCode, tribe } = useStore(tribeSelectionStore);
  const regionCountryCode = COUNTRY_CODES.find((code) => code === services.systemSettings.regionCode);
  return { countryCode: countryCode ?? regionCountryCode ?? COUNTRY_CODES[0], tribe };
}

export function useTribeList(countryCode: CountryCode): CachedRequest<Tribe[]> {
  return useCachedRequest(`tribes/${countryCode}`, (api) => api.listTribes(countryCode));
}

/** Returns the approved entries of the Gregorian month that contains `date`. */
export function useMonthEntries(tribeId: string, date: LocalDate): CachedRequest<PublicEntry[]> {
  const month = toYearMonth(date);
  return useCachedRequest(`entries/${tribeId}/${month}`, (api) => api.listEntries({ tribeId, month }));
}

export function useSubmissions(): RemoteRefresh & {
  submissions: LocalSubmission[];
  verifiedPhones: string[];
} {
  const context = useAppContext();
  const mirror = useStore(context.submissionsStore);
  const refresh = useRemoteRefresh('submissions', () => refreshSubmissions(context));
  return { ...refresh, ...mirror };
}
