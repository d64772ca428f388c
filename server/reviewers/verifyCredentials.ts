import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';

import type { AppDependencies } from '../AppDependencies';
import { reviewers } from '../db/schema';
import { releaseQuotas, reserveQuotas } from '../quotas/reserveQuotas';
import { SECONDS_PER_MINUTE } from '../time/durations';
import { type Credentials, USERNAME_PATTERN } from './reviewerAccounts';

const FAILURE_LIMIT = { maxCount: 10, windowSeconds: 15 * SECONDS_PER_MINUTE };

/** Throws `rate_limited` when `username` has had too many failures, from whichever addresses. */
export async function verifyCredentials(
  { database, config }: AppDependencies,
  { username, password }: Credentials,
): Promise<boolean> {
  if (!USERNAME_PATTERN.test(username)) return false;

  // An attempt counts as a failure until it succeeds, so parallel guesses cannot exceed the limit.
  const reservationId = await database.runTransaction((transaction) =>
    reserveQuotas(transaction, config.secret, [{ key: `sign-in:${username}`, ...FAILURE_LIMIT }]),
  );

  const [reviewer] = await database.orm.select().from(reviewers).where(eq(reviewers.username, username));
  if (!reviewer?.passwordHash) {
    // Takes as long as a verification, so the response time does not reveal which usernames exist.
    await hash(password);
    return false;
  }

  const isValid = await verify(reviewer.passwordHash, password);
  if (isValid) await releaseQuotas(database.orm, reservationId);
  return isValid;
}
