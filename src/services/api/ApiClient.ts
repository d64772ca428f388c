import type { ApiResult } from '@/lib/api/ApiResult';
import { type CountryCode, IDEMPOTENCY_KEY_HEADER, INSTALL_ID_HEADER } from '@/lib/api/constants';
import type * as Api from '@/lib/api/schemas';
import type { Locale } from '@/lib/settings/Preferences';

import type { ApiTransport } from './ApiTransport';
import { sendApiRequest } from './sendApiRequest';

export interface EntrySubmission {
  entry: Api.EntryRequest;
  submitToken: string;
  /** A retry with the same key returns the entry that the first attempt created. */
  idempotencyKey: string;
}

export interface ApiClient {
  parseInvitation(request: Api.ParseRequest): Promise<ApiResult<Api.ParsedInvitation>>;
  listTribes(countryCode: CountryCode): Promise<ApiResult<Api.Tribe[]>>;
  listEntries(query: Api.EntriesQuery): Promise<ApiResult<Api.PublicEntry[]>>;
  sendCode(request: Api.SendCodeRequest): Promise<ApiResult<Api.SentCode>>;
  verifyCode(request: Api.VerifyCodeRequest): Promise<ApiResult<Api.VerificationTokens>>;
  submitEntry(submission: EntrySubmission): Promise<ApiResult<Api.Submission>>;
  listSubmissions(statusToken: string): Promise<ApiResult<Api.Submission[]>>;
}

interface ApiClientOptions {
  transport: ApiTransport;
  getInstallId(): Promise<string>;
  /** The language of the server's error messages. */
  getLocale(): Locale;
}

export function createApiClient({ transport, getInstallId, getLocale }: ApiClientOptions): ApiClient {
  async function callApi<Data>(
    path: string,
    body?: object,
    extraHeaders: Record<string, string> = {},
  ): Promise<ApiResult<Data>> {
    const headers = {
      [INSTALL_ID_HEADER]: await getInstallId(),
      'accept-language': getLocale(),
      ...extraHeaders,
    };
    if (!body) return sendApiRequest(transport, { method: 'GET', path, headers });
    return sendApiRequest(transport, {
      method: 'POST',
      path,
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  return {
    parseInvitation: (request) => callApi('/parse', request),
    listTribes: (countryCode) => callApi(`/tribes?country=${countryCode}`),
    listEntries: ({ tribeId, month }) =>
      callApi(`/entries?tribeId=${encodeURIComponent(tribeId)}&month=${month}`),
    sendCode: (request) => callApi('/otp/send', request),
    verifyCode: (request) => callApi('/otp/verify', request),
    submitEntry: ({ entry, submitToken, idempotencyKey }) =>
      callApi('/entries', entry, {
        authorization: `Bearer ${submitToken}`,
        [IDEMPOTENCY_KEY_HEADER]: idempotencyKey,
      }),
    listSubmissions: (statusToken) =>
      callApi('/submissions', undefined, { authorization: `Bearer ${statusToken}` }),
  };
}
