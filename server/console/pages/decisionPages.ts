import { Type } from '@sinclair/typebox';

import { createEnumSchema } from '../../../src/lib/api/schemas';
import {
  decideEntry,
  type Decision,
  type DecisionOutcome,
  REQUIRED_STATUSES,
} from '../../entries/decideEntry';
import { findReviewEntry, type ReviewEntry } from '../../entries/reviewQueries';
import { RequestError } from '../../http/RequestError';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { sanitizeText } from '../../text/sanitizeText';
import { renderPage } from '../renderPage';
import { entryIdSchema, pageQuerySchema } from './entryPages';

const MAX_REASON_LENGTH = 300;

const approvalSchema = { params: Type.Object({ entryId: entryIdSchema }), querystring: pageQuerySchema };
const rejectionSchema = {
  params: Type.Object({ entryId: entryIdSchema, action: createEnumSchema(['reject', 'withdraw']) }),
  querystring: pageQuerySchema,
};
const reasonSchema = Type.Object({ reason: Type.String({ maxLength: MAX_REASON_LENGTH }) });

/** Returns the page of the list that the reviewer came from, with the outcome's notice. */
function buildListUrl(
  { entryId, action }: Pick<Decision, 'entryId' | 'action'>,
  page: string,
  outcome: DecisionOutcome,
): string {
  const noticeParameter = outcome === 'applied' ? `notice=${action}` : `conflictId=${entryId}`;
  return `/console?status=${REQUIRED_STATUSES[action]}&page=${page}&${noticeParameter}`;
}

export const decisionPages: RoutePlugin = async (app, { database: { orm } }) => {
  async function getEntry(entryId: string): Promise<ReviewEntry> {
    const entry = await findReviewEntry(orm, entryId);
    if (!entry) throw new RequestError('not_found');
    return entry;
  }

  app.post(
    '/entries/:entryId/approve',
    { schema: approvalSchema },
    async ({ params, query, session }, reply) => {
      const entry = await getEntry(params.entryId);
      const decision: Decision = { entryId: entry.id, action: 'approve', username: session.username };
      return reply.redirect(buildListUrl(decision, query.page, await decideEntry(orm, decision)), 303);
    },
  );

  app.get('/entries/:entryId/:action', { schema: rejectionSchema }, async ({ params, query }, reply) => {
    const entry = await getEntry(params.entryId);
    if (entry.status !== REQUIRED_STATUSES[params.action]) {
      return reply.redirect(buildListUrl(params, query.page, 'conflict'), 303);
    }
    return renderPage(reply, 'decision', {
      entry,
      action: params.action,
      page: query.page,
      maxLength: MAX_REASON_LENGTH,
    });
  });

  app.post(
    '/entries/:entryId/:action',
    { schema: { ...rejectionSchema, body: reasonSchema } },
    async ({ params, query, body, session }, reply) => {
      const entry = await getEntry(params.entryId);
      const reason = sanitizeText(body.reason);
      if (!reason) {
        return renderPage(reply.code(400), 'decision', {
          entry,
          action: params.action,
          page: query.page,
          maxLength: MAX_REASON_LENGTH,
          isReasonMissing: true,
        });
      }

      const outcome = await decideEntry(orm, { ...params, reason, username: session.username });
      return reply.redirect(buildListUrl(params, query.page, outcome), 303);
    },
  );
};
