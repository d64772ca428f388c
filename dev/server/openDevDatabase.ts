import { eq } from 'drizzle-orm';

import type { Database } from '../../server/db/Database';
import { memoizeSuccess } from '../../server/db/memoizeSuccess';
import { openDatabase } from '../../server/db/openDatabase';
import { entries, reviewers } from '../../server/db/schema';
import { createReviewer } from '../../server/reviewers/reviewerAccounts';
import { getGulfToday } from '../../server/time/getGulfToday';
import { ensureDatabaseExists, getDatabaseUrl } from '../../test/server/support/localDatabases';
import { buildSampleEntries } from './buildSampleEntries';
import { TEST_REVIEWER } from './testReviewer';

/** Returns a database whose `ensureMigrated` also creates and seeds it, so PostgreSQL can be started later. */
export function openDevDatabase(databaseName: string): Database {
  const database = openDatabase(getDatabaseUrl(databaseName));
  const { orm } = database;

  return {
    ...database,
    ensureMigrated: memoizeSuccess(async () => {
      await ensureDatabaseExists(databaseName);
      await database.ensureMigrated();

      const reviewerCount = await orm.$count(reviewers, eq(reviewers.username, TEST_REVIEWER.username));
      if (reviewerCount === 0) await createReviewer(database, TEST_REVIEWER);
      await orm.insert(entries).values(buildSampleEntries(getGulfToday())).onConflictDoNothing();
    }),
  };
}
