import { randomBytes } from 'node:crypto';

import { readEnvironment } from '../config/readEnvironment';
import type { Database } from '../db/Database';
import { openDatabase } from '../db/openDatabase';
import { runMain } from '../runMain';
import { createReviewer, disableReviewer, resetPassword } from './reviewerAccounts';

const COMMANDS = ['create', 'reset-password', 'disable'];
const USAGE = `Usage: npm run reviewer --workspace server -- <${COMMANDS.join('|')}> <username>`;

/** Returns the line to print. The password is generated, so it is strong and stays out of the shell's history. */
async function runCommand(database: Database, command: string, username: string): Promise<string> {
  if (command === 'disable') {
    await disableReviewer(database, username);
    return `Disabled ${username}`;
  }

  const password = randomBytes(15).toString('base64url');
  if (command === 'create') await createReviewer(database, { username, password });
  else await resetPassword(database, { username, password });
  return `Password for ${username}: ${password}`;
}

runMain(async () => {
  const [command, username, ...extraArguments] = process.argv.slice(2);
  if (!COMMANDS.includes(command) || !username || extraArguments.length > 0) throw new Error(USAGE);

  const databaseUrl = readEnvironment().DATABASE_URL;
  if (!databaseUrl) throw new Error('DATABASE_URL is not set');

  const database = openDatabase(databaseUrl);
  await database.ensureMigrated();
  console.log(await runCommand(database, command, username));
  await database.close();
});
