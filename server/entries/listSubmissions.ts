import { and, desc, eq } from 'drizzle-orm';

import type { Submission } from '../../src/lib/api/schemas';
import type { Orm } from '../db/Database';
import { entries, tribes } from '../db/schema';
import { PUBLIC_ENTRY_COLUMNS } from './prepareCalendarQuery';

interface SubmissionFilter {
  phoneHash: string;
  idempotencyKey?: string;
}

/** Returns a phone's submissions, newest first. */
export async function listSubmissions(
  orm: Orm,
  { phoneHash, idempotencyKey }: SubmissionFilter,
): Promise<Submission[]> {
  const rows = await orm
    .select({
      ...PUBLIC_ENTRY_COLUMNS,
      tribeId: entries.tribeId,
      countryCode: tribes.countryCode,
      status: entries.status,
      rejectReason: entries.rejectReason,
      submittedAt: entries.submittedAt,
    })
    .from(entries)
    .innerJoin(tribes, eq(tribes.id, entries.tribeId))
    .where(
      and(
        eq(entries.phoneHash, phoneHash),
        idempotencyKey ? eq(entries.idempotencyKey, idempotencyKey) : undefined,
      ),
    )
    .orderBy(desc(entries.submittedAt), entries.id);
  return rows.map((row) => ({ ...row, submittedAt: row.submittedAt.toISOString() }));
}
