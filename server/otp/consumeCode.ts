import { eq } from 'drizzle-orm';

import type { Database } from '../db/Database';
import { otpCodes } from '../db/schema';
import { RequestError } from '../http/RequestError';

/** Deletes the phone's code if it matches `codeHash`. Otherwise uses one attempt and throws. */
export async function consumeCode(database: Database, phoneHash: string, codeHash: string): Promise<void> {
  const hasPhoneHash = eq(otpCodes.phoneHash, phoneHash);

  // The transaction returns its error, because throwing would roll the used attempt back.
  const error = await database.runTransaction(async (transaction) => {
    const [row] = await transaction.select().from(otpCodes).where(hasPhoneHash).for('update');
    if (row?.attemptsLeft === 0) return new RequestError('code_attempts_exhausted', { attemptsLeft: 0 });
    if (!row || row.expiresAt <= new Date()) return new RequestError('code_expired');

    if (row.codeHash === codeHash) {
      await transaction.delete(otpCodes).where(hasPhoneHash);
      return null;
    }

    const attemptsLeft = row.attemptsLeft - 1;
    await transaction.update(otpCodes).set({ attemptsLeft }).where(hasPhoneHash);
    return new RequestError(attemptsLeft > 0 ? 'code_incorrect' : 'code_attempts_exhausted', {
      attemptsLeft,
    });
  });
  if (error) throw error;
}
