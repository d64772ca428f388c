import { randomUUID } from 'node:crypto';

import { type Static, Type } from '@sinclair/typebox';
import type { FastifyReply } from 'fastify';

import { COUNTRY_CODES } from '../../../src/lib/api/constants';
import { createEnumSchema, type Tribe } from '../../../src/lib/api/schemas';
import { RequestError } from '../../http/RequestError';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { sanitizeText } from '../../text/sanitizeText';
import { listTribes } from '../../tribes/listTribes';
import { saveTribe } from '../../tribes/saveTribe';
import { getConsoleLocale } from '../getConsoleLocale';
import { renderPage } from '../renderPage';

const MAX_NAME_LENGTH = 60;

const nameSchema = Type.String({ maxLength: MAX_NAME_LENGTH });
const namesSchema = Type.Object({ nameAr: nameSchema, nameEn: nameSchema });
const querySchema = Type.Object({
  country: Type.Optional(createEnumSchema(COUNTRY_CODES)),
  /** The tribe that the form renames. Without it, the form adds one. */
  tribeId: Type.Optional(Type.String()),
  notice: Type.Optional(createEnumSchema(['add', 'rename'])),
});

interface TribesPage {
  countryCode: Tribe['countryCode'];
  tribes: Tribe[];
  editedTribe: Tribe | undefined;
  maxLength: number;
}

export const tribePages: RoutePlugin = async (app, { database: { orm } }) => {
  async function loadPage(
    { country = 'SA', tribeId }: Static<typeof querySchema>,
    reply: FastifyReply,
  ): Promise<TribesPage> {
    const tribes = await listTribes(orm, country, getConsoleLocale(reply.request));
    const editedTribe = tribes.find((tribe) => tribe.id === tribeId);
    if (tribeId && !editedTribe) throw new RequestError('not_found');
    return { countryCode: country, tribes, editedTribe, maxLength: MAX_NAME_LENGTH };
  }

  app.get('/tribes', { schema: { querystring: querySchema } }, async ({ query }, reply) => {
    const page = await loadPage(query, reply);
    return renderPage(reply, 'tribes', { ...page, values: page.editedTribe, notice: query.notice });
  });

  app.post(
    '/tribes',
    { schema: { querystring: querySchema, body: namesSchema } },
    async ({ query, body }, reply) => {
      const page = await loadPage(query, reply);
      const { countryCode, editedTribe } = page;

      const nameAr = sanitizeText(body.nameAr);
      const nameEn = sanitizeText(body.nameEn);
      if (!nameAr || !nameEn) {
        const missingFields = { nameAr: !nameAr, nameEn: !nameEn };
        return renderPage(reply.code(400), 'tribes', { ...page, values: body, missingFields });
      }

      const id = editedTribe?.id ?? `${countryCode.toLowerCase()}-${randomUUID()}`;
      const isSaved = await saveTribe(orm, { id, countryCode, nameAr, nameEn });
      if (!isSaved)
        return renderPage(reply.code(409), 'tribes', { ...page, values: body, isDuplicate: true });

      return reply.redirect(
        `/console/tribes?country=${countryCode}&notice=${editedTribe ? 'rename' : 'add'}`,
        303,
      );
    },
  );
};
