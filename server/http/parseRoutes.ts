import { parsedInvitationSchema, parseRequestSchema } from '../../src/lib/api/schemas';
import { MAX_RAW_TEXT_LENGTH } from '../../src/lib/event/Event';
import { parseInvitation } from '../parser/parseInvitation';
import { getGulfToday } from '../time/getGulfToday';
import { RequestError } from './RequestError';
import type { RoutePlugin } from './RoutePlugin';

/** Holds the longest text even if JSON writes each character as a six-byte escape. */
const BODY_LIMIT_BYTES = 6 * MAX_RAW_TEXT_LENGTH + 1024;
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{Cc}]/u;

export const parseRoutes: RoutePlugin = async (app) => {
  app.post(
    '/parse',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      schema: { body: parseRequestSchema, response: { 200: parsedInvitationSchema } },
    },
    async (request) => {
      const { rawText, referenceDate = getGulfToday(), isOcrText = false } = request.body;
      if (rawText.length > MAX_RAW_TEXT_LENGTH) throw new RequestError('payload_too_large');
      if (!VISIBLE_CHARACTER.test(rawText)) throw new RequestError('invalid_request');
      return parseInvitation({ rawText, referenceDate, isOcrText });
    },
  );
};
