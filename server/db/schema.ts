import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Session } from 'fastify';

import { COUNTRY_CODES, ENTRY_STATUSES } from '../../src/lib/api/constants';

const WITH_TIME_ZONE = { withTimezone: true };

export const countryCode = pgEnum('country_code', COUNTRY_CODES);
export const entryStatus = pgEnum('entry_status', ENTRY_STATUSES);

export const tribes = pgTable(
  'tribes',
  {
    id: text().primaryKey(),
    countryCode: countryCode().notNull(),
    nameAr: text().notNull(),
    nameEn: text().notNull(),
  },
  (table) => [
    uniqueIndex('tribes_name_ar').on(table.countryCode, table.nameAr),
    uniqueIndex('tribes_name_en').on(table.countryCode, sql`lower(name_en)`),
  ],
);

export const reviewers = pgTable('reviewers', {
  username: text().primaryKey(),
  /** Null for a disabled reviewer, whose row remains because decisions refer to it. */
  passwordHash: text(),
});

export const reviewerSessions = pgTable('reviewer_sessions', {
  id: text().primaryKey(),
  data: jsonb().$type<Session>().notNull(),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});

export const entries = pgTable(
  'entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    tribeId: text()
      .notNull()
      .references(() => tribes.id),
    date: date().notNull(),
    familyNames: text().notNull(),
    city: text().notNull(),
    phoneE164: text('phone_e164').notNull(),
    phoneHash: text().notNull(),
    idempotencyKey: text().notNull(),
    status: entryStatus().notNull().default('pending'),
    submittedAt: timestamp(WITH_TIME_ZONE).notNull(),
    approvedBy: text().references(() => reviewers.username),
    approvedAt: timestamp(WITH_TIME_ZONE),
    rejectedBy: text().references(() => reviewers.username),
    rejectedAt: timestamp(WITH_TIME_ZONE),
    rejectReason: text(),
  },
  (table) => [
    uniqueIndex('entries_one_pending')
      .on(table.phoneHash, table.date)
      .where(sql`status = 'pending'`),
    uniqueIndex('entries_idempotency').on(table.phoneHash, table.idempotencyKey),
    // Holds every public column, so GET /entries is an index-only scan.
    index('entries_calendar')
      .on(table.tribeId, table.date, table.id, table.familyNames, table.city)
      .where(sql`status = 'approved'`),
    index('entries_pending')
      .on(table.submittedAt, table.id)
      .where(sql`status = 'pending'`),
    index('entries_approved')
      .on(table.approvedAt, table.id)
      .where(sql`status = 'approved'`),
    index('entries_rejected')
      .on(table.rejectedAt, table.id)
      .where(sql`status = 'rejected'`),
    check('entries_approval', sql`status <> 'approved' OR (approved_by, approved_at) IS NOT NULL`),
    check(
      'entries_rejection',
      sql`status <> 'rejected' OR (rejected_by, rejected_at, reject_reason) IS NOT NULL`,
    ),
  ],
);

export const otpCodes = pgTable('otp_codes', {
  phoneHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptsLeft: integer().notNull(),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});

/** One row is one use of a quota, which counts until `expiresAt`. */
export const quotaUses = pgTable(
  'quota_uses',
  {
    reservationId: uuid().notNull(),
    keyHash: text().notNull(),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.reservationId, table.keyHash] }),
    index('quota_uses_key').on(table.keyHash, table.expiresAt),
  ],
);
