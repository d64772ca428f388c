import type { DatabaseConnection } from '@/services/DatabaseConnection';

export interface InsertTarget<Row> {
  table: string;
  columns: readonly (keyof Row & string)[];
  onConflict: 'ABORT' | 'IGNORE' | 'REPLACE';
}

/**
 * Inserts `rows` through one JSON parameter, so that the number of native calls does not depend on the row count.
 * An array or object value is stored as JSON text, and a boolean as 0 or 1.
 */
export async function insertRows<Row>(
  connection: DatabaseConnection,
  { table, columns, onConflict }: InsertTarget<Row>,
  rows: readonly Row[],
): Promise<void> {
  const values = columns.map((column) => `value ->> '${column}'`);
  const sql = `INSERT OR ${onConflict} INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?)`;
  await connection.runAsync(sql, [JSON.stringify(rows)]);
}
