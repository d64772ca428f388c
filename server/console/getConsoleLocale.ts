import type { FastifyRequest } from 'fastify';

import type { Locale } from '../../src/lib/settings/Preferences';

/** The console is in Arabic, whatever the browser's language, until the reviewer chooses English. */
export function getConsoleLocale(request: FastifyRequest): Locale {
  const { locale = request.cookies.locale } = request.query as { locale?: unknown };
  return locale === 'en' ? 'en' : 'ar';
}
