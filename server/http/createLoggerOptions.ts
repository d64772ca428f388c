import { isNativeError } from 'node:util/types';

import type { FastifyServerOptions } from 'fastify';

import type { AppConfig } from '../config/AppConfig';

type LoggedError = { type: string; message: string; stack: string; code?: string; cause?: LoggedError };

/** Omits the message and all data: Drizzle quotes query parameters, PostgreSQL rows and JSON.parse its input. */
function serializeError(error: NodeJS.ErrnoException): LoggedError {
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: error.code,
    message: '[redacted]',
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: isNativeError(error.cause) ? serializeError(error.cause) : undefined,
  };
}

/** The log holds no text that a client supplied: a request is its method and route pattern, not its URL. */
export function createLoggerOptions(logConfig: AppConfig['log']): FastifyServerOptions['logger'] {
  return {
    ...logConfig,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: serializeError,
    },
  };
}
