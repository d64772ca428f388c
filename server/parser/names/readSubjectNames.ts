import { HONORIFICS } from '../../../src/lib/capture/vocabulary/honorifics';
import { KINSHIP_WORDS } from '../../../src/lib/capture/vocabulary/invitationPhrases';
import { matchPhrase } from '../../../src/lib/capture/vocabulary/Lexicon';
import { OCCASION_PHRASES } from '../../../src/lib/capture/vocabulary/occasionPhrases';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import {
  getKey,
  getKind,
  isLatinWord,
  isLineEnd,
  isLineStart,
  MAX_SEARCH_DISTANCE,
  skipSeparators,
} from '../tokens';
import { RELATION_WORDS, SUBJECT_FILLERS } from '../vocabulary/nameWords';
import { CONJUNCTIONS, ORGANIZATION_WORDS } from '../vocabulary/stopWords';
import { type Name, readName } from './readName';

/** A name, and what stands between it and the phrase before it. */
interface IntroducedName extends Name {
  hasKinshipWord: boolean;
  hasConjunction: boolean;
  isOnLaterLine: boolean;
}

const MAX_SUBJECT_COUNT = 4;

function readIntroducedName(tokens: Token[], start: number): IntroducedName | null {
  let index = skipSeparators(tokens, start);
  let hasKinshipWord = false;
  while (index - start < MAX_SEARCH_DISTANCE) {
    const kinship = matchPhrase(tokens, index, KINSHIP_WORDS);
    const filler = kinship ?? matchPhrase(tokens, index, SUBJECT_FILLERS);
    const name = filler ? null : readName(tokens, index);
    if (name) {
      const gap = tokens.slice(start, index);
      const hasConjunction = gap.some(({ key }) => CONJUNCTIONS.has(key));
      return {
        ...name,
        hasKinshipWord,
        hasConjunction,
        isOnLaterLine: gap.some(({ kind }) => kind === 'lineBreak'),
      };
    }
    const end = CONJUNCTIONS.has(getKey(tokens, index))
      ? index + 1
      : (filler ?? matchPhrase(tokens, index, HONORIFICS))?.end;
    if (end === undefined) return null;
    hasKinshipWord ||= kinship !== null;
    index = skipSeparators(tokens, end);
  }
  return null;
}

export function canBeSubject(tokens: Token[], { start }: Name): boolean {
  return !matchPhrase(tokens, start, ORGANIZATION_WORDS) && !matchPhrase(tokens, start, RELATION_WORDS);
}

function isSingleWord({ text }: Name): boolean {
  return !text.replace(/^عبد /, '').includes(' ');
}

function isSecondSubject(tokens: Token[], name: IntroducedName, previous: Name): boolean {
  const isLatin = isLatinWord(tokens, name.start);
  // A bilingual card repeats the names in the other script, and "son of Mr Khan" names a parent.
  if (isLatin !== isLatinWord(tokens, previous.start) || getKey(tokens, name.start - 1) === 'of')
    return false;
  if (!canBeSubject(tokens, name)) return false;
  if (name.hasKinshipWord) return true;
  if (name.hasConjunction && !name.isOnLaterLine) return name.isPersonal || isLatin || isSingleWord(name);
  if (!isLineEnd(tokens, name.end)) return false;
  if (name.hasConjunction) return name.isPersonal || isLatin || isLineStart(tokens, name.start);
  const isPair = isLineStart(tokens, previous.start) && isSingleWord(name) === isSingleWord(previous);
  return isPair && (name.isPersonal || (!isLatin && isSingleWord(name) && !hasArticle(tokens, name)));
}

function hasArticle(tokens: Token[], { start }: Name): boolean {
  return getKey(tokens, start).startsWith('ال');
}

function isFirstSubject(tokens: Token[], name: IntroducedName, hasPartner: boolean): boolean {
  // مبارك is a name, except in a greeting such as مبارك التخرج.
  const isGreeting = name.isOnLaterLine && matchPhrase(tokens, name.end, OCCASION_PHRASES) !== null;
  if (!canBeSubject(tokens, name) || name.hasConjunction || isGreeting) return false;
  if (name.isPersonal || hasPartner) return true;

  const isLatin = isLatinWord(tokens, name.start);
  if (!name.isOnLaterLine)
    return (
      name.hasKinshipWord ||
      ((!isLatin || getKind(tokens, name.start - 1) === 'word') && !hasArticle(tokens, name))
    );
  const isIntroduced = name.hasKinshipWord || getKey(tokens, name.start - 2) === 'of';
  return (
    isLineEnd(tokens, name.end) &&
    (isIntroduced || (!isLatin && isSingleWord(name) && !hasArticle(tokens, name)))
  );
}

/** Reads the person or couple named from `start` on, past words such as ابنه and الدكتور. */
export function readSubjectNames(tokens: Token[], start: number): Name[] {
  const first = readIntroducedName(tokens, start);
  if (!first) return [];

  const names: Name[] = [{ ...first, isPersonal: first.isPersonal || first.hasKinshipWord }];
  while (names.length < MAX_SUBJECT_COUNT) {
    const previous = names[names.length - 1];
    const name = readIntroducedName(tokens, previous.end);
    if (!name || !isSecondSubject(tokens, name, previous)) break;
    names.push(name);
  }
  return isFirstSubject(tokens, first, names.length > 1) ? names : [];
}
