import { eq } from 'drizzle-orm';

import type { Submission } from '../../src/lib/api/schemas';
import type { AppDependencies } from '../AppDependencies';
import { entries, tribes } from '../db/schema';
import { RequestError } from '../http/RequestError';
import type { PhoneIdentity } from '../otp/identifyPhone';
import { reserveQuotas } from '../quotas/reserveQuotas';
import { SECONDS_PER_DAY } from '../time/durations';
import { listSubmissions } from './listSubmissions';
import type { EntryDetails } from './validateEntry';

/** Keeps one verified phone from flooding the review queue. */
const ENTRIES_PER_PHONE_PER_DAY = 10;

interface NewEntry extends EntryDetails, PhoneIdentity {
  idempotencyKey: string;
}

/** Stores a pending entry, or returns the one that the phone already stored with `entry.idempotencyKey`. */
export function submitEntry({ database, config }: AppDependencies, entry: NewEntry): Promise<Submission> {
  const { phoneHash, idempotencyKey } = entry;

  return database.runTransaction(async (transaction) => {
    const tribeCount = await transaction.$count(tribes, eq(tribes.id, entry.tribeId));
    if (tribeCount === 0) throw new RequestError('not_found');

    // Conflicts with a row that has the same idempotency key, or is pending for the same phone and date.
    const { rowCount } = await transaction
      .insert(entries)
      .values({ ...entry, submittedAt: new Date() })
      .onConflictDoNothing();
    if (rowCount === 1) {
      await reserveQuotas(transaction, config.secret, [
        { key: `entries:${phoneHash}`, maxCount: ENTRIES_PER_PHONE_PER_DAY, windowSeconds: SECONDS_PER_DAY },
      ]);
    }

    const [submission] = await listSubmissions(transaction, { phoneHash, idempotencyKey });
    if (!submission) throw new RequestError('duplicate_entry');
    return submission;
  });
}
