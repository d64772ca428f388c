import type { FastifyError, FastifyReply } from 'fastify';

import { isDatabaseUnavailable } from '../db/databaseErrors';
import { RequestError } from './RequestError';

function toRequestError(error: FastifyError): RequestError {
  if (error instanceof RequestError) return error;
  if (error.statusCode === 413) return new RequestError('payload_too_large');
  if (error.statusCode && error.statusCode < 500) return new RequestError('invalid_request');
  return new RequestError(isDatabaseUnavailable(error) ? 'database_unavailable' : 'internal_error');
}

/** Classifies `error`, logs it if it is a server error, and sets the status and headers of `reply`. */
export function prepareErrorReply(error: FastifyError, reply: FastifyReply): RequestError {
  const requestError = toRequestError(error);
  const { code, statusCode, details } = requestError;

  if (code === 'internal_error') reply.log.error({ err: error, code }, 'Request failed');
  else if (statusCode >= 500) reply.log.warn({ err: error, code }, 'A dependency of the request failed');

  reply.code(statusCode);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return requestError;
}
