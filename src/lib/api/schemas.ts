// The server validates and serialises with these schemas. The app imports only their types.
import { type Static, type TSchema, type TUnsafe, Type } from '@sinclair/typebox';

import { OCCASION_TYPES } from '../event/Event';
import {
  API_ERROR_STATUSES,
  type ApiErrorCode,
  COUNTRY_CODES,
  ENTRY_STATUSES,
  IDEMPOTENCY_KEY_HEADER,
  INSTALL_ID_HEADER,
  MAX_ENTRY_TEXT_LENGTH,
  PARSED_FIELDS,
} from './constants';

export function createEnumSchema<const Value extends string>(values: readonly Value[]): TUnsafe<Value> {
  return Type.Unsafe<Value>({ type: 'string', enum: values });
}

function createNullableSchema<Schema extends TSchema>(schema: Schema): TUnsafe<Static<Schema> | null> {
  return Type.Unsafe<Static<Schema> | null>({ ...schema, nullable: true });
}

const localDateSchema = Type.String({ format: 'date', pattern: '^(19|2)' });
const optionalTextSchema = createNullableSchema(Type.String());
const countryCodeSchema = createEnumSchema(COUNTRY_CODES);
const tribeIdSchema = Type.String({ pattern: '^[a-z0-9-]{1,64}$' });
const phoneSchema = Type.String({ maxLength: 32 });
const entryTextSchema = Type.String({ minLength: 1, maxLength: MAX_ENTRY_TEXT_LENGTH });
const opaqueIdSchema = Type.String({ pattern: '^[!-~]{1,128}$' });

export const requestHeadersSchema = Type.Object({
  [INSTALL_ID_HEADER]: Type.Optional(opaqueIdSchema),
  [IDEMPOTENCY_KEY_HEADER]: Type.Optional(opaqueIdSchema),
});

export const apiErrorSchema = Type.Object({
  code: createEnumSchema(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
  /** In the language of the request's Accept-Language header. */
  message: Type.String(),
  attemptsLeft: Type.Optional(Type.Integer()),
  retryAfterSeconds: Type.Optional(Type.Integer()),
});
export type ApiError = Static<typeof apiErrorSchema>;

export const parseRequestSchema = Type.Object({
  rawText: Type.String({ minLength: 1 }),
  /** The day of capture, against which relative and year-less dates are resolved. */
  referenceDate: Type.Optional(localDateSchema),
  isOcrText: Type.Optional(Type.Boolean()),
});
export type ParseRequest = Static<typeof parseRequestSchema>;

export const parsedInvitationSchema = Type.Object({
  occasionType: createNullableSchema(createEnumSchema(OCCASION_TYPES)),
  subjectName: optionalTextSchema,
  hosts: Type.Array(Type.String()),
  venueName: optionalTextSchema,
  venueMapUrl: optionalTextSchema,
  date: optionalTextSchema,
  startTime: optionalTextSchema,
  endTime: optionalTextSchema,
  notes: Type.String(),
  uncertainFields: Type.Array(createEnumSchema(PARSED_FIELDS)),
});
export type ParsedInvitation = Static<typeof parsedInvitationSchema>;

export const tribesQuerySchema = Type.Object({ country: countryCodeSchema });

export const tribeSchema = Type.Object({
  id: Type.String(),
  countryCode: countryCodeSchema,
  nameAr: Type.String(),
  nameEn: Type.String(),
});
export type Tribe = Static<typeof tribeSchema>;

export const entriesQuerySchema = Type.Object({
  tribeId: tribeIdSchema,
  month: Type.String({ pattern: '^2[0-9]{3}-(0[1-9]|1[0-2])$' }),
});
export type EntriesQuery = Static<typeof entriesQuerySchema>;

export const publicEntrySchema = Type.Object({
  id: Type.String(),
  date: Type.String(),
  familyNames: Type.String(),
  city: Type.String(),
});
export type PublicEntry = Static<typeof publicEntrySchema>;

export const sendCodeRequestSchema = Type.Object({ phoneE164: phoneSchema });
export type SendCodeRequest = Static<typeof sendCodeRequestSchema>;

export const sentCodeSchema = Type.Object({
  expiresInSeconds: Type.Integer(),
  resendAfterSeconds: Type.Integer(),
});
export type SentCode = Static<typeof sentCodeSchema>;

export const verifyCodeRequestSchema = Type.Object({
  phoneE164: phoneSchema,
  code: Type.String({ maxLength: 32 }),
});
export type VerifyCodeRequest = Static<typeof verifyCodeRequestSchema>;

export const verificationTokensSchema = Type.Object({
  /** Short-lived; authorises POST /entries. */
  submitToken: Type.String(),
  /** Long-lived and read-only; authorises GET /submissions. */
  statusToken: Type.String(),
});
export type VerificationTokens = Static<typeof verificationTokensSchema>;

export const entryRequestSchema = Type.Object({
  tribeId: tribeIdSchema,
  date: localDateSchema,
  groomFamilyName: entryTextSchema,
  brideFamilyName: entryTextSchema,
  city: entryTextSchema,
  /** Must be the number that the submit token was issued for. */
  phoneE164: phoneSchema,
});
export type EntryRequest = Static<typeof entryRequestSchema>;

export const submissionSchema = Type.Object({
  ...publicEntrySchema.properties,
  tribeId: Type.String(),
  countryCode: countryCodeSchema,
  status: createEnumSchema(ENTRY_STATUSES),
  rejectReason: optionalTextSchema,
  /** ISO 8601 instant. */
  submittedAt: Type.String(),
});
export type Submission = Static<typeof submissionSchema>;
