import cookie, { Signer } from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import session from '@fastify/session';

import { computeHmac } from '../crypto/computeHmac';
import type { RoutePlugin } from '../http/RoutePlugin';
import { assetRoutes } from './assetRoutes';
import { COOKIE_OPTIONS } from './cookieOptions';
import { createSessionStore, SESSION_LIFETIME_SECONDS } from './createSessionStore';
import { decisionPages } from './pages/decisionPages';
import { entryPages } from './pages/entryPages';
import { signInPages } from './pages/signInPages';
import { tribePages } from './pages/tribePages';
import { registerViews } from './registerViews';

const protectedPages: RoutePlugin = async (app, dependencies) => {
  app.addHook('onRequest', async (request, reply) => {
    if (!request.session.username) return reply.redirect('/console/sign-in', 303);
  });

  await app.register(entryPages, dependencies);
  await app.register(decisionPages, dependencies);
  await app.register(tribePages, dependencies);
};

const sessionPages: RoutePlugin = async (app, dependencies) => {
  const { database, config } = dependencies;

  app.addHook('onRequest', () => database.ensureMigrated());
  await app.register(session, {
    secret: new Signer(computeHmac(config.secret, 'signing-key', 'session')),
    store: createSessionStore(database.orm),
    cookie: { ...COOKIE_OPTIONS, maxAge: SESSION_LIFETIME_SECONDS * 1000 },
    saveUninitialized: false,
    rolling: false,
  });

  await app.register(csrfProtection, { cookieOpts: { ...COOKIE_OPTIONS, signed: true } });
  app.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'POST') app.csrfProtection(request, reply, done);
    else done();
  });

  await app.register(signInPages, dependencies);
  await app.register(protectedPages, dependencies);
};

export const consoleRoutes: RoutePlugin = async (app, dependencies) => {
  await app.register(cookie, { secret: computeHmac(dependencies.config.secret, 'signing-key', 'cookie') });
  await app.register(formBody);
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  await app.register(
    async (consoleScope) => {
      await registerViews(consoleScope);
      await consoleScope.register(assetRoutes);
      await consoleScope.register(sessionPages, dependencies);
    },
    { prefix: '/console' },
  );
};
