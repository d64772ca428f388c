import type { JWT } from '@fastify/jwt';
import type { FastifyRequest } from 'fastify';

import type { VerificationTokens } from '../../src/lib/api/schemas';
import { RequestError } from '../http/RequestError';

type TokenScope = 'submit' | 'status';

interface TokenPayload {
  /** The HMAC of the verified phone number. */
  sub: string;
  scope: TokenScope;
}

declare module '@fastify/jwt' {
  interface FastifyJWT {
    payload: TokenPayload;
  }
}

/** A status token outlives the latest wedding date that could be submitted with it. */
const TOKEN_LIFETIMES: Record<TokenScope, string> = { submit: '15m', status: '3y' };

export function issueTokens(jwt: JWT, phoneHash: string): VerificationTokens {
  const signToken = (scope: TokenScope): string =>
    jwt.sign({ sub: phoneHash, scope }, { expiresIn: TOKEN_LIFETIMES[scope] });
  return { submitToken: signToken('submit'), statusToken: signToken('status') };
}

/** Returns a hook that sets `request.user` from a bearer token of `scope`, or throws `unauthorized`. */
export function requireToken(
  scope: TokenScope,
): (request: Pick<FastifyRequest, 'jwtVerify'>) => Promise<void> {
  return async (request) => {
    const payload = await request.jwtVerify<TokenPayload>().catch((error: unknown) => {
      throw new RequestError('unauthorized', { cause: error });
    });
    if (payload.scope !== scope) throw new RequestError('unauthorized');
  };
}
