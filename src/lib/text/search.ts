import { splitWords } from './collapseWhitespace';
import { normalizeText } from './normalizeText';

/** Keeps a match from spanning two fields. */
const FIELD_SEPARATOR = '|';

/** Returns `fields` as one string without spelling variants, spaces or punctuation, so عبد الله equals عبدالله. */
export function buildSearchKey(fields: readonly (string | null)[]): string {
  return normalizeText(fields.join(FIELD_SEPARATOR)).replace(/[\s\p{P}]+/gu, '');
}

/** Returns a test for the search keys that contain every word of `query`, in any order. */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const words = splitWords(query).map((word) => buildSearchKey([word]));
  return (searchKey) => words.every((word) => searchKey.includes(word));
}
