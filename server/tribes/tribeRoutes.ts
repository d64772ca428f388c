import { Type } from '@sinclair/typebox';

import { tribeSchema, tribesQuerySchema } from '../../src/lib/api/schemas';
import { getRequestLocale } from '../http/getRequestLocale';
import type { RoutePlugin } from '../http/RoutePlugin';
import { listTribes } from './listTribes';

export const tribeRoutes: RoutePlugin = async (app, { database }) => {
  app.get(
    '/tribes',
    { schema: { querystring: tribesQuerySchema, response: { 200: Type.Array(tribeSchema) } } },
    (request) => listTribes(database.orm, request.query.country, getRequestLocale(request)),
  );
};
