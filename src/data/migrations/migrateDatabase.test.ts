import { openTestDatabase } from '@test/openTestDatabase';

import { migrateDatabase } from './migrateDatabase';

const CREATE_TABLE = 'CREATE TABLE items (id); INSERT INTO items VALUES (1)';
const ADD_COLUMN = 'ALTER TABLE items ADD COLUMN name';

async function openVersionOneDatabase() {
  const connection = await openTestDatabase();
  await migrateDatabase(connection, [CREATE_TABLE]);
  return connection;
}

describe('migrateDatabase', () => {
  it('applies only the migrations that are missing', async () => {
    const connection = await openVersionOneDatabase();

    await migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);

    expect(await connection.getAllAsync('SELECT * FROM items', [])).toEqual([{ id: 1, name: null }]);
  });

  it('leaves the database unchanged when a migration fails', async () => {
    const connection = await openVersionOneDatabase();

    await expect(migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN, 'INVALID'])).rejects.toThrow(
      'syntax error',
    );

    expect(await connection.getAllAsync('SELECT * FROM items', [])).toEqual([{ id: 1 }]);
  });

  it('refuses a database of a newer release', async () => {
    const connection = await openVersionOneDatabase();

    await expect(migrateDatabase(connection, [])).rejects.toThrow('Unsupported database user_version 1');
  });
});
