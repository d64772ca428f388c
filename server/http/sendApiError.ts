import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ApiError } from '../../src/lib/api/schemas';
import { ERROR_MESSAGES } from './errorMessages';
import { getRequestLocale } from './getRequestLocale';
import { prepareErrorReply } from './prepareErrorReply';

export function sendApiError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, details } = prepareErrorReply(error, reply);
  const body: ApiError = { code, message: ERROR_MESSAGES[getRequestLocale(request)][code], ...details };
  reply.send(body);
}
