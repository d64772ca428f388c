import { randomUUID } from 'node:crypto';

import { openDevDatabase } from '../../../dev/server/openDevDatabase';
import { entries } from '../../../server/db/schema';
import { setUpFakeClock } from '../support/fakeClock';
import { dropDatabase } from '../support/localDatabases';

const databaseName = `mawajeeb_test_${randomUUID()}`;

async function countEntriesAfterStart() {
  const database = openDevDatabase(databaseName);
  await database.ensureMigrated();
  const entryCount = await database.orm.$count(entries);
  await database.close();
  return entryCount;
}

setUpFakeClock();
afterAll(() => dropDatabase(databaseName));

it('seeds the sample weddings once over two starts', async () => {
  expect([await countEntriesAfterStart(), await countEntriesAfterStart()]).toEqual([58, 58]);
});
