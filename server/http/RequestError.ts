import { API_ERROR_STATUSES, type ApiErrorCode } from '../../src/lib/api/constants';
import type { ApiError } from '../../src/lib/api/schemas';

type ErrorDetails = Omit<ApiError, 'code' | 'message'>;

/** A failure that is reported to the client as an `ApiError`. */
export class RequestError extends Error {
  readonly code: ApiErrorCode;
  readonly statusCode: number;
  readonly details: ErrorDetails;

  constructor(code: ApiErrorCode, { cause, ...details }: ErrorDetails & ErrorOptions = {}) {
    super(`Request failed with code ${code}`, { cause });
    this.code = code;
    this.statusCode = API_ERROR_STATUSES[code];
    this.details = details;
  }
}
