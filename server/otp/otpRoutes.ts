import { normalizeIP } from '@fastify/rate-limit';

import { INSTALL_ID_HEADER } from '../../src/lib/api/constants';
import {
  requestHeadersSchema,
  sendCodeRequestSchema,
  sentCodeSchema,
  verificationTokensSchema,
  verifyCodeRequestSchema,
} from '../../src/lib/api/schemas';
import { getRequestLocale } from '../http/getRequestLocale';
import type { RoutePlugin } from '../http/RoutePlugin';
import { consumeCode } from './consumeCode';
import { hashCode } from './hashCode';
import { identifyPhone } from './identifyPhone';
import { sendCode } from './sendCode';
import { issueTokens } from './tokens';

export const otpRoutes: RoutePlugin = async (app, dependencies) => {
  const { database, config } = dependencies;

  app.post(
    '/otp/send',
    {
      schema: {
        headers: requestHeadersSchema,
        body: sendCodeRequestSchema,
        response: { 200: sentCodeSchema },
      },
    },
    async (request) =>
      sendCode(dependencies, {
        ...identifyPhone(config.secret, request.body.phoneE164),
        installId: request.headers[INSTALL_ID_HEADER],
        ipAddress: normalizeIP(request.ip),
        locale: getRequestLocale(request),
      }),
  );

  app.post(
    '/otp/verify',
    { schema: { body: verifyCodeRequestSchema, response: { 200: verificationTokensSchema } } },
    async ({ body }) => {
      const { phoneHash } = identifyPhone(config.secret, body.phoneE164);
      await consumeCode(database, phoneHash, hashCode(config.secret, phoneHash, body.code));
      return issueTokens(app.jwt, phoneHash);
    },
  );
};
