import { asc, desc, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import { ENTRY_STATUSES, type EntryStatus } from '../../src/lib/api/constants';
import type { Tribe } from '../../src/lib/api/schemas';
import type { Orm } from '../db/Database';
import { entries, tribes } from '../db/schema';

export const REVIEW_PAGE_SIZE = 25;

export type ReviewEntry = typeof entries.$inferSelect & {
  tribe: Tribe;
  /** The number of approved entries with the same tribe and date. */
  sameDateCount: number;
};

const REVIEW_COLUMNS = {
  ...getTableColumns(entries),
  tribe: tribes,
  sameDateCount: sql<number>`(
    SELECT count(*)::integer FROM ${entries} AS other
    WHERE other.status = 'approved' AND other.tribe_id = ${entries.tribeId} AND other.date = ${entries.date}
  )`,
};

/** The longest wait first in the queue; the latest decision first elsewhere. */
const SORT_ORDERS = {
  pending: [asc(entries.submittedAt), asc(entries.id)],
  approved: [desc(entries.approvedAt), desc(entries.id)],
  rejected: [desc(entries.rejectedAt), desc(entries.id)],
};

function selectReviewEntries(orm: Orm, condition: SQL, sortOrder: SQL[] = []): Promise<ReviewEntry[]> {
  return orm
    .select(REVIEW_COLUMNS)
    .from(entries)
    .innerJoin(tribes, eq(tribes.id, entries.tribeId))
    .where(condition)
    .orderBy(...sortOrder);
}

/** `pageNumber` starts at 1. */
export function listReviewEntries(orm: Orm, status: EntryStatus, pageNumber: number): Promise<ReviewEntry[]> {
  // Paging over ids alone skips rows in the index, without joining or counting for each of them.
  const pageIds = orm
    .select({ id: entries.id })
    .from(entries)
    .where(eq(entries.status, status))
    .orderBy(...SORT_ORDERS[status])
    .offset((pageNumber - 1) * REVIEW_PAGE_SIZE)
    .limit(REVIEW_PAGE_SIZE);
  return selectReviewEntries(orm, inArray(entries.id, pageIds), SORT_ORDERS[status]);
}

export async function findReviewEntry(orm: Orm, entryId: string): Promise<ReviewEntry | undefined> {
  const [entry] = await selectReviewEntries(orm, eq(entries.id, entryId));
  return entry;
}

export async function countEntriesByStatus(orm: Orm): Promise<Record<EntryStatus, number>> {
  const [pending, approved, rejected] = await Promise.all(
    ENTRY_STATUSES.map((status) => orm.$count(entries, eq(entries.status, status))),
  );
  return { pending, approved, rejected };
}
