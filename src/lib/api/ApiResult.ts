import type { ApiError } from './schemas';

export type ApiFailure =
  /** The phone has no connection, or the server cannot be reached. */
  | { type: 'offline'; error?: undefined }
  | { type: 'timeout'; error?: undefined }
  | { type: 'refused'; error: ApiError }
  /** `error` is absent if the response came from something other than the API, such as a proxy. */
  | { type: 'serverError'; error?: ApiError };

export type ApiResult<Data> = { ok: true; data: Data } | { ok: false; failure: ApiFailure };
