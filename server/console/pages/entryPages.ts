import { Type } from '@sinclair/typebox';

import { ENTRY_STATUSES } from '../../../src/lib/api/constants';
import { createEnumSchema } from '../../../src/lib/api/schemas';
import {
  countEntriesByStatus,
  findReviewEntry,
  listReviewEntries,
  REVIEW_PAGE_SIZE,
} from '../../entries/reviewQueries';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { renderPage } from '../renderPage';

export const entryIdSchema = Type.String({ pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' });
export const pageQuerySchema = Type.Object({
  page: Type.String({ pattern: '^[1-9][0-9]{0,6}$', default: '1' }),
});

const querySchema = Type.Object({
  ...pageQuerySchema.properties,
  status: Type.Optional(createEnumSchema(ENTRY_STATUSES)),
  notice: Type.Optional(createEnumSchema(['approve', 'reject', 'withdraw'])),
  /** The entry that another decision reached first. */
  conflictId: Type.Optional(entryIdSchema),
});

export const entryPages: RoutePlugin = async (app, { database: { orm } }) => {
  app.get('/', { schema: { querystring: querySchema } }, async (request, reply) => {
    const { status = 'pending', page, notice, conflictId } = request.query;
    const counts = await countEntriesByStatus(orm);
    const pageCount = Math.max(1, Math.ceil(counts[status] / REVIEW_PAGE_SIZE));
    const pageNumber = Math.min(Number(page), pageCount);

    return renderPage(reply, 'entries', {
      status,
      counts,
      pageNumber,
      pageCount,
      notice,
      conflictingEntry: conflictId && (await findReviewEntry(orm, conflictId)),
      entries: await listReviewEntries(orm, status, pageNumber),
    });
  });
};
