import path from 'node:path';

import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { resolveServerPath } from '../config/resolveServerPath';

const FONT_NAMES = ['ibm-plex-sans-arabic', 'noto-naskh-arabic'];
const BRAND_DIRECTORY = resolveServerPath('../assets/source');

/** These need no database, so the page that reports an outage keeps its styles. */
export async function assetRoutes(app: FastifyInstance): Promise<void> {
  await app.register(staticFiles, { prefix: '/assets', root: resolveServerPath('console/assets') });
  app.get('/assets/mark.svg', (_request, reply) => reply.sendFile('mark.svg', BRAND_DIRECTORY));

  for (const fontName of FONT_NAMES) {
    await app.register(staticFiles, {
      prefix: `/fonts/${fontName}`,
      root: path.dirname(require.resolve(`@fontsource/${fontName}/package.json`)),
      maxAge: '30d',
      decorateReply: false,
    });
  }
}
