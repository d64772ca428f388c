import { and, eq, gte, lt, sql } from 'drizzle-orm';

import type { EntriesQuery, PublicEntry } from '../../src/lib/api/schemas';
import type { Orm } from '../db/Database';
import { entries } from '../db/schema';

export const PUBLIC_ENTRY_COLUMNS = {
  id: entries.id,
  date: entries.date,
  familyNames: sql<string>`${entries.familyNames}`.as('familyNames'),
  city: entries.city,
} satisfies Record<keyof PublicEntry, unknown>;

/**
 * Returns a function that gives a tribe's approved entries of one month, in date order, as the JSON text of
 * `PublicEntry[]`. PostgreSQL writes the JSON, because decoding and re-encoding rows is most of a request's cost.
 */
export function prepareCalendarQuery(orm: Orm): (query: EntriesQuery) => Promise<string> {
  const firstDate = sql.placeholder('firstDate');
  const monthEntries = orm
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
    .as('month_entries');
  const statement = orm
    .select({ json: sql<string>`coalesce(json_agg(month_entries), '[]')::text` })
    .from(monthEntries)
    .prepare('calendar');

  return async ({ tribeId, month }) => {
    const [{ json }] = await statement.execute({ tribeId, firstDate: `${month}-01` });
    return json;
  };
}
