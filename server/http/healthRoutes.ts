import { sql } from 'drizzle-orm';

import type { RoutePlugin } from './RoutePlugin';

export const healthRoutes: RoutePlugin = async (app, { database }) => {
  app.get('/health', { logLevel: 'error' }, async () => {
    await database.orm.execute(sql`SELECT 1`);
    return { status: 'ok' };
  });
};
