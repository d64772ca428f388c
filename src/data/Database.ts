import { Mutex } from 'async-mutex';

import type { DatabaseConnection, SqlValue } from '@/services/DatabaseConnection';

import { migrateDatabase } from './migrations/migrateDatabase';

type DatabaseTask<Result> = (connection: DatabaseConnection) => Promise<Result>;

/** Runs one task at a time: all tasks share a connection, so a concurrent one would join an open transaction. */
export interface Database {
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  runQuery<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Rolls back if `task` rejects. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

/** The first task opens and migrates the database. If that fails, the next task tries again. */
export function createDatabase(openConnection: () => Promise<DatabaseConnection>): Database {
  const mutex = new Mutex();
  let migratedConnection: DatabaseConnection | undefined;

  async function openMigratedConnection(): Promise<DatabaseConnection> {
    const connection = await openConnection();
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrateDatabase(connection);
    return connection;
  }

  function runQuery<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      migratedConnection ??= await openMigratedConnection();
      return task(migratedConnection);
    });
  }

  function runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return runQuery(async (connection) => {
      let result!: Result;
      await connection.withTransactionAsync(async () => {
        result = await task(connection);
      });
      return result;
    });
  }

  return {
    selectRows: (sql, parameters = []) => runQuery((connection) => connection.getAllAsync(sql, parameters)),
    runStatement: (sql, parameters) =>
      runQuery(async (connection) => void (await connection.runAsync(sql, parameters))),
    runQuery,
    runTransaction,
  };
}
