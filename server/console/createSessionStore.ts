import { callbackify } from 'node:util';

import type { SessionStore } from '@fastify/session';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import type { Session } from 'fastify';

import type { Orm } from '../db/Database';
import { reviewerSessions } from '../db/schema';
import { addSeconds, SECONDS_PER_HOUR } from '../time/durations';

declare module 'fastify' {
  interface Session {
    /** Unset before sign-in. */
    username: string;
  }
}

export const SESSION_LIFETIME_SECONDS = 8 * SECONDS_PER_HOUR;

/** The version marker that the store contract of @fastify/session defines. */
const GENERATION = sql`${reviewerSessions.data} -> '__fastifySessionMetadata' ->> 'generation'`;

function matchActiveSession(id: string): SQL | undefined {
  return and(eq(reviewerSessions.id, id), gt(reviewerSessions.expiresAt, new Date()));
}

/** Keeps sessions in PostgreSQL, so that all processes share them. An update does not extend a session. */
export function createSessionStore(orm: Orm): SessionStore {
  return {
    get: callbackify(async (id: string): Promise<Session | null> => {
      const [row] = await orm.select().from(reviewerSessions).where(matchActiveSession(id));
      return row?.data ?? null;
    }),

    set: callbackify(async (id: string, data: Session): Promise<void> => {
      const expiresAt = addSeconds(new Date(), SESSION_LIFETIME_SECONDS);
      await orm.insert(reviewerSessions).values({ id, data, expiresAt });
    }),

    compareAndSet: callbackify(async (id: string, generation: string, data: Session): Promise<void> => {
      const { rowCount } = await orm
        .update(reviewerSessions)
        .set({ data })
        .where(and(matchActiveSession(id), eq(GENERATION, generation)));
      if (rowCount === 0)
        throw Object.assign(new Error('The session has ended or changed'), { code: 'ENOENT' });
    }),

    destroy: callbackify(async (id: string): Promise<void> => {
      await orm.delete(reviewerSessions).where(eq(reviewerSessions.id, id));
    }),
  };
}
