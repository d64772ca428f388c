import { randomUUID } from 'node:crypto';

import { Type } from '@sinclair/typebox';

import { IDEMPOTENCY_KEY_HEADER } from '../../src/lib/api/constants';
import {
  entriesQuerySchema,
  entryRequestSchema,
  requestHeadersSchema,
  submissionSchema,
} from '../../src/lib/api/schemas';
import { RequestError } from '../http/RequestError';
import type { RoutePlugin } from '../http/RoutePlugin';
import { identifyPhone } from '../otp/identifyPhone';
import { requireToken } from '../otp/tokens';
import { getGulfToday } from '../time/getGulfToday';
import { listSubmissions } from './listSubmissions';
import { prepareCalendarQuery } from './prepareCalendarQuery';
import { submitEntry } from './submitEntry';
import { validateEntry } from './validateEntry';

export const entryRoutes: RoutePlugin = async (app, dependencies) => {
  const { database, config } = dependencies;
  const queryCalendarJson = prepareCalendarQuery(database.orm);

  app.get('/entries', { schema: { querystring: entriesQuerySchema } }, async (request, reply) => {
    const json = await queryCalendarJson(request.query);
    return reply.type('application/json').send(json);
  });

  app.post(
    '/entries',
    {
      preValidation: requireToken('submit'),
      schema: {
        headers: requestHeadersSchema,
        body: entryRequestSchema,
        response: { 201: submissionSchema },
      },
    },
    async ({ body, headers, user }, reply) => {
      const phone = identifyPhone(config.secret, body.phoneE164);
      if (phone.phoneHash !== user.sub) throw new RequestError('unauthorized');

      const submission = await submitEntry(dependencies, {
        ...validateEntry(body, getGulfToday()),
        ...phone,
        idempotencyKey: headers[IDEMPOTENCY_KEY_HEADER] ?? randomUUID(),
      });
      return reply.code(201).send(submission);
    },
  );

  app.get(
    '/submissions',
    { preValidation: requireToken('status'), schema: { response: { 200: Type.Array(submissionSchema) } } },
    (request) => listSubmissions(database.orm, { phoneHash: request.user.sub }),
  );
};
