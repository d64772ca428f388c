import jwt from '@fastify/jwt';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';

import type { AppDependencies } from './AppDependencies';
import { consoleRoutes } from './console/consoleRoutes';
import { computeHmac } from './crypto/computeHmac';
import { scheduleCleanup } from './db/scheduleCleanup';
import { entryRoutes } from './entries/entryRoutes';
import { createLoggerOptions } from './http/createLoggerOptions';
import { healthRoutes } from './http/healthRoutes';
import { parseRoutes } from './http/parseRoutes';
import { RequestError } from './http/RequestError';
import { RequestLogController } from './http/RequestLogController';
import { sendApiError } from './http/sendApiError';
import { otpRoutes } from './otp/otpRoutes';
import { tribeRoutes } from './tribes/tribeRoutes';

export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { database, config } = dependencies;
  const app = Fastify({
    logger: createLoggerOptions(config.log),
    logController: new RequestLogController(),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: 16 * 1024,
    requestTimeout: 30_000,
    ajv: { customOptions: { coerceTypes: false } },
    frameworkErrors: sendApiError,
    // Fastify's own 503 body is not an ApiError. The database stays open until these requests finish.
    return503OnClosing: false,
  });
  app.setErrorHandler(sendApiError);

  await app.register(jwt, { secret: computeHmac(config.secret, 'signing-key', 'token') });
  await app.register(rateLimit, {
    max: config.limits.requestsPerIpPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { ttl }) =>
      new RequestError('rate_limited', { retryAfterSeconds: Math.ceil(ttl / 1000) }),
  });
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new RequestError('not_found');
  });

  await app.register(parseRoutes, dependencies);
  await app.register(consoleRoutes, dependencies);
  await app.register(async (databaseScope) => {
    databaseScope.addHook('preHandler', () => database.ensureMigrated());
    await databaseScope.register(healthRoutes, dependencies);
    await databaseScope.register(tribeRoutes, dependencies);
    await databaseScope.register(otpRoutes, dependencies);
    await databaseScope.register(entryRoutes, dependencies);
  });

  scheduleCleanup(app, database);
  return app;
}
