import { and, eq } from 'drizzle-orm';

import type { Orm } from '../db/Database';
import { entries } from '../db/schema';

export type Decision = { entryId: string; username: string } & (
  { action: 'approve' } | { action: 'reject' | 'withdraw'; reason: string }
);

/** The status that an entry must have for each action to apply. */
export const REQUIRED_STATUSES = { approve: 'pending', reject: 'pending', withdraw: 'approved' } as const;

export type DecisionOutcome = 'applied' | 'conflict';

/** Returns `conflict`, and changes nothing, if the entry no longer has the status that the action requires. */
export async function decideEntry(orm: Orm, decision: Decision): Promise<DecisionOutcome> {
  const { entryId, username, action } = decision;
  const { rowCount } = await orm
    .update(entries)
    .set(
      action === 'approve'
        ? { status: 'approved', approvedBy: username, approvedAt: new Date() }
        : { status: 'rejected', rejectedBy: username, rejectedAt: new Date(), rejectReason: decision.reason },
    )
    .where(and(eq(entries.id, entryId), eq(entries.status, REQUIRED_STATUSES[action])));
  return rowCount === 1 ? 'applied' : 'conflict';
}
