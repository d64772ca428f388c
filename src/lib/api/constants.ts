export const COUNTRY_CODES = ['SA', 'AE', 'KW', 'QA', 'BH', 'OM'] as const;
export type CountryCode = (typeof COUNTRY_CODES)[number];

export const ENTRY_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

/** The fields that the parser can report as uncertain. */
export const PARSED_FIELDS = [
  'occasionType',
  'subjectName',
  'hosts',
  'venueName',
  'venueMapUrl',
  'date',
  'startTime',
  'endTime',
] as const;
export type ParsedField = (typeof PARSED_FIELDS)[number];

/** The HTTP status of each error code. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  invalid_phone: 400,
  invalid_date: 400,
  code_incorrect: 400,
  code_expired: 400,
  code_attempts_exhausted: 400,
  unauthorized: 401,
  not_found: 404,
  duplicate_entry: 409,
  payload_too_large: 413,
  resend_too_soon: 429,
  rate_limited: 429,
  internal_error: 500,
  sms_failed: 502,
  database_unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const INSTALL_ID_HEADER = 'x-install-id';
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

export const OTP_CODE_LENGTH = 6;
export const MAX_CODE_ATTEMPT_COUNT = 3;
export const MAX_ENTRY_TEXT_LENGTH = 60;
