import view from '@fastify/view';
import { Eta } from 'eta';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { resolveServerPath } from '../config/resolveServerPath';
import { prepareErrorReply } from '../http/prepareErrorReply';
import { RequestError } from '../http/RequestError';
import { renderPage } from './renderPage';

function sendErrorPage(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): Promise<string> {
  if (error.code === 'FST_CSRF_INVALID_TOKEN' || error.code === 'FST_CSRF_MISSING_SECRET') {
    return renderPage(reply.code(403), 'error', { errorCode: 'form_expired' });
  }
  return renderPage(reply, 'error', { errorCode: prepareErrorReply(error, reply).code });
}

/** Registers the templates, and makes errors in the scope of `app` render as pages. */
export async function registerViews(app: FastifyInstance): Promise<void> {
  await app.register(view, {
    engine: { eta: new Eta() },
    root: resolveServerPath('console/views'),
    production: true,
  });

  app.setErrorHandler(sendErrorPage);
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new RequestError('not_found');
  });
}
