import { createPersistedStore, type PersistedStore } from '@/data/createPersistedStore';
import type { Database } from '@/data/Database';
import { createResponseCache, type ResponseCache } from '@/data/ResponseCache';
import type { CountryCode } from '@/lib/api/constants';
import type { Submission, Tribe } from '@/lib/api/schemas';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

interface TribeSelection {
  /** Null until the user chooses; the phone's region then applies. */
  countryCode: CountryCode | null;
  tribe: Tribe | null;
}

export interface LocalSubmission extends Submission {
  phoneE164: string;
}

interface SubmissionMirror {
  /** Newest first. */
  submissions: LocalSubmission[];
  /** The numbers whose status token this installation has obtained. */
  verifiedPhones: string[];
}

export interface TribesContext {
  responseCache: ResponseCache;
  tribeSelectionStore: PersistedStore<TribeSelection>;
  submissionsStore: PersistedStore<SubmissionMirror>;
}

export function createTribesContext(database: Database, storage: KeyValueStorage): TribesContext {
  return {
    responseCache: createResponseCache(database),
    tribeSelectionStore: createPersistedStore<TribeSelection>(storage, 'tribeSelection', {
      countryCode: null,
      tribe: null,
    }),
    submissionsStore: createPersistedStore<SubmissionMirror>(storage, 'submissions', {
      submissions: [],
      verifiedPhones: [],
    }),
  };
}
