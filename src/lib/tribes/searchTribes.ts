import type { Tribe } from '../api/schemas';
import type { Locale } from '../settings/Preferences';
import { buildSearchKey, createSearchMatcher } from '../text/search';

export function getTribeName({ nameAr, nameEn }: Tribe, locale: Locale): string {
  return locale === 'ar' ? nameAr : nameEn;
}

/** Returns the tribes that match `query` in either language, in the alphabetical order of `locale`. */
export function searchTribes(tribes: readonly Tribe[], query: string, locale: Locale): Tribe[] {
  const isMatch = createSearchMatcher(query);
  const collator = new Intl.Collator(locale);
  return tribes
    .filter(({ nameAr, nameEn }) => isMatch(buildSearchKey([nameAr, nameEn])))
    .sort((first, second) => collator.compare(getTribeName(first, locale), getTribeName(second, locale)));
}
