import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

import { type Locale, LOCALES } from '../../src/lib/settings/Preferences';

/** Returns the locale that the Accept-Language header prefers, and Arabic if it names neither. */
export function getRequestLocale(request: Pick<FastifyRequest, 'raw'>): Locale {
  return new Negotiator(request.raw).language([...LOCALES]) === 'en' ? 'en' : 'ar';
}
