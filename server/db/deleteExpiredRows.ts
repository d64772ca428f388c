import { lte } from 'drizzle-orm';

import type { Database } from './Database';
import { otpCodes, quotaUses, reviewerSessions } from './schema';

export async function deleteExpiredRows(database: Database): Promise<void> {
  await database.ensureMigrated();
  for (const table of [otpCodes, quotaUses, reviewerSessions]) {
    await database.orm.delete(table).where(lte(table.expiresAt, new Date()));
  }
}
