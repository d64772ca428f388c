import type { FastifyReply } from 'fastify';

import { SECONDS_PER_DAY } from '../time/durations';
import { COOKIE_OPTIONS } from './cookieOptions';
import { createFormatter } from './createFormatter';
import { getConsoleLocale } from './getConsoleLocale';
import { ar } from './messages/ar';
import { en } from './messages/en';

const LOCALE_COOKIE_OPTIONS = { ...COOKIE_OPTIONS, maxAge: 365 * SECONDS_PER_DAY };

const LOCALIZATIONS = {
  ar: { locale: 'ar', otherLocale: 'en', direction: 'rtl', text: ar, formatter: createFormatter('ar') },
  en: { locale: 'en', otherLocale: 'ar', direction: 'ltr', text: en, formatter: createFormatter('en') },
};

/** Returns the HTML of `template`. A `locale` query parameter is kept in a cookie. */
export function renderPage(reply: FastifyReply, template: string, data: object): Promise<string> {
  const { request } = reply;
  const query = request.query as Record<string, string>;
  const localization = LOCALIZATIONS[getConsoleLocale(request)];
  if (query.locale) reply.setCookie('locale', localization.locale, LOCALE_COOKIE_OPTIONS);

  reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');
  return reply.viewAsync(template, {
    ...localization,
    otherLocaleUrl: `?${new URLSearchParams({ ...query, locale: localization.otherLocale })}`,
    // The not-found page renders outside the scope that has sessions and CSRF tokens.
    reviewerName: request.session?.username,
    csrfToken: reply.generateCsrf?.(),
    ...data,
  });
}
