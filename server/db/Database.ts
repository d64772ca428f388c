import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';

/** Runs queries on the pool or in a transaction. */
export type Orm = PgDatabase<NodePgQueryResultHKT>;

export interface Database {
  orm: Orm;
  /** Applies pending migrations once. After a failure, the next call tries again. */
  ensureMigrated(): Promise<void>;
  runTransaction<Result>(operation: (transaction: Orm) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
