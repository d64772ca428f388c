import { hash } from '@node-rs/argon2';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../db/Database';
import { reviewers, reviewerSessions } from '../db/schema';

export interface Credentials {
  username: string;
  password: string;
}

export const USERNAME_PATTERN = /^[a-z0-9][a-z0-9._-]{1,31}$/;
const MIN_PASSWORD_LENGTH = 12;

function hashPassword(password: string): Promise<string> {
  if (password.length < MIN_PASSWORD_LENGTH) {
    throw new Error(`password has length ${password.length}; the minimum is ${MIN_PASSWORD_LENGTH}`);
  }
  return hash(password);
}

/** Also ends the reviewer's sessions. */
function setPasswordHash(database: Database, username: string, passwordHash: string | null): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(reviewers)
      .set({ passwordHash })
      .where(eq(reviewers.username, username));
    if (rowCount === 0) throw new Error(`No reviewer has username "${username}"`);
    await transaction
      .delete(reviewerSessions)
      .where(sql`${reviewerSessions.data} ->> 'username' = ${username}`);
  });
}

export async function createReviewer(database: Database, { username, password }: Credentials): Promise<void> {
  if (!USERNAME_PATTERN.test(username))
    throw new Error(`username "${username}" must match ${USERNAME_PATTERN}`);

  const passwordHash = await hashPassword(password);
  const { rowCount } = await database.orm
    .insert(reviewers)
    .values({ username, passwordHash })
    .onConflictDoNothing();
  if (rowCount === 0) throw new Error(`A reviewer with username "${username}" already exists`);
}

/** Also enables a disabled reviewer. */
export async function resetPassword(database: Database, { username, password }: Credentials): Promise<void> {
  await setPasswordHash(database, username, await hashPassword(password));
}

export function disableReviewer(database: Database, username: string): Promise<void> {
  return setPasswordHash(database, username, null);
}
