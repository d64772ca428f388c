import { and, eq, gte, lt, sql } from 'drizzle-orm';

import type { EntriesQuery, PublicEntry } from '../../src/lib/api/schemas';
import type { Orm } from '../db/Database';
import { entries } from '../db/schema';

export const PUBLIC_ENTRY_COLUMNS = {
  id: entries.id,
  date: entries.date,
  familyNames: entries.familyNames,
  city: entries.city,
};

/** Returns a function that lists a tribe's approved entries of one month, in date order. */
export function prepareCalendarQuery(orm: Orm): (query: EntriesQuery) => Promise<PublicEntry[]> {
  const firstDate = sql.placeholder('firstDate');
  const statement = orm
    .select(PUBLIC_ENTRY_COLUMNS)
    .from(entries)
    .where(
      and(
        // With a parameter in place of this literal, the cached plan could not use the partial index.
        sql`${entries.status} = 'approved'`,
        eq(entries.tribeId, sql.placeholder('tribeId')),
        gte(entries.date, firstDate),
        lt(entries.date, sql`(${firstDate}::date + interval '1 month')::date`),
      ),
    )
    .orderBy(entries.date, entries.id)
    .prepare('calendar');

  return ({ tribeId, month }) => statement.execute({ tribeId, firstDate: `${month}-01` });
}
