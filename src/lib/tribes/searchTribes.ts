import type { Tribe } from '../api/schemas';
import type { Locale } from '../settings/Preferences';
import { splitWords } from '../text/collapseWhitespace';
import { normalizeText } from '../text/normalizeText';
import { buildSearchKey, createSearchMatcher } from '../text/search';

const GENERIC_WORDS = ['قبيله', 'tribe', 'al'];

/** People type the family name, such as العتيبي for عتيبة, so the article and the adjective ending are dropped. */
function toStem(normalizedWord: string): string {
  if (GENERIC_WORDS.includes(normalizedWord)) return '';
  return normalizedWord.replace(/^(ال|al-?)(?=...)/, '').replace(/(?<=..)(يه|ي|i)$/, '');
}

export function getTribeName({ nameAr, nameEn }: Tribe, locale: Locale): string {
  return locale === 'ar' ? nameAr : nameEn;
}

/** Returns the tribes that match `query` in either language, in the alphabetical order of `locale`. */
export function searchTribes(tribes: readonly Tribe[], query: string, locale: Locale): Tribe[] {
  const isMatch = createSearchMatcher(splitWords(normalizeText(query)).map(toStem).join(' '));
  const collator = new Intl.Collator(locale);
  return tribes
    .filter(({ nameAr, nameEn }) => isMatch(buildSearchKey([nameAr, nameEn])))
    .sort((first, second) => collator.compare(getTribeName(first, locale), getTribeName(second, locale)));
}
