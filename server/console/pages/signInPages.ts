import { Type } from '@sinclair/typebox';

import type { RoutePlugin } from '../../http/RoutePlugin';
import { verifyCredentials } from '../../reviewers/verifyCredentials';
import { renderPage } from '../renderPage';

const credentialsSchema = Type.Object({ username: Type.String(), password: Type.String() });

export const signInPages: RoutePlugin = async (app, dependencies) => {
  const rateLimit = { max: dependencies.config.limits.signInsPerIpPerMinute };

  app.get('/sign-in', async (request, reply) => {
    if (request.session.username) return reply.redirect('/console', 303);
    return renderPage(reply, 'signIn', { username: '' });
  });

  app.post(
    '/sign-in',
    { config: { rateLimit }, schema: { body: credentialsSchema } },
    async (request, reply) => {
      const username = request.body.username.trim().toLowerCase();
      const isValid = await verifyCredentials(dependencies, { username, password: request.body.password });
      if (!isValid) return renderPage(reply.code(401), 'signIn', { username, isIncorrect: true });

      await request.session.regenerate();
      request.session.username = username;
      return reply.redirect('/console', 303);
    },
  );

  app.post('/sign-out', async (request, reply) => {
    await request.session.destroy();
    return reply.redirect('/console/sign-in', 303);
  });
};
