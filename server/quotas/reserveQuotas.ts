import { randomUUID } from 'node:crypto';

import { and, desc, eq, gt, sql } from 'drizzle-orm';

import type { ApiErrorCode } from '../../src/lib/api/constants';
import { computeHmac } from '../crypto/computeHmac';
import type { Orm } from '../db/Database';
import { quotaUses } from '../db/schema';
import { RequestError } from '../http/RequestError';
import { addSeconds } from '../time/durations';

/** A sliding-window limit that all server processes share. */
export interface Quota {
  /** Stored as an HMAC, so it can hold a phone number or an IP address. */
  key: string;
  maxCount: number;
  windowSeconds: number;
  /** Defaults to `rate_limited`. */
  errorCode?: ApiErrorCode;
}

/** Returns the seconds until fewer than `maxCount` uses of `keyHash` are unexpired; 0 if that is already so. */
async function getRetryAfterSeconds(transaction: Orm, keyHash: string, maxCount: number): Promise<number> {
  const now = new Date();
  const [blockingUse] = await transaction
    .select({ expiresAt: quotaUses.expiresAt })
    .from(quotaUses)
    .where(and(eq(quotaUses.keyHash, keyHash), gt(quotaUses.expiresAt, now)))
    .orderBy(desc(quotaUses.expiresAt))
    .offset(maxCount - 1)
    .limit(1);
  return blockingUse ? Math.ceil((blockingUse.expiresAt.getTime() - now.getTime()) / 1000) : 0;
}

/**
 * Records one use of each quota and returns the reservation's id. Throws for the first exhausted quota, which
 * rolls `transaction` back. Each key stays locked until `transaction` ends.
 */
export async function reserveQuotas(transaction: Orm, secret: string, quotas: Quota[]): Promise<string> {
  const reservationId = randomUUID();

  for (const { key, maxCount, windowSeconds, errorCode = 'rate_limited' } of quotas) {
    const keyHash = computeHmac(secret, 'quota', key);
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${keyHash}, 0))`);

    const retryAfterSeconds = await getRetryAfterSeconds(transaction, keyHash, maxCount);
    if (retryAfterSeconds > 0) throw new RequestError(errorCode, { retryAfterSeconds });

    const expiresAt = addSeconds(new Date(), windowSeconds);
    await transaction.insert(quotaUses).values({ reservationId, keyHash, expiresAt });
  }
  return reservationId;
}

export async function releaseQuotas(orm: Orm, reservationId: string): Promise<void> {
  await orm.delete(quotaUses).where(eq(quotaUses.reservationId, reservationId));
}
