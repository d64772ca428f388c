import { KINSHIP_WORDS } from '../../../src/lib/capture/vocabulary/invitationPhrases';
import { matchPhrase } from '../../../src/lib/capture/vocabulary/Lexicon';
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
import { HONORIFICS, RELATION_WORDS, SUBJECT_FILLERS } from '../vocabulary/nameWords';
import { ORGANIZATION_WORDS } from '../vocabulary/stopWords';
import { type Name, readName } from './readName';

/** A name, and what stands between it and the phrase before it. */
interface IntroducedName extends Name {
  hasKinshipWord: boolean;
  hasConjunction: boolean;
  isOnLaterLine: boolean;
}

const CONJUNCTIONS = ['و', 'and', '&', '+'];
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
      const hasConjunction = gap.some(({ key }) => CONJUNCTIONS.includes(key));
      return {
        ...name,
        hasKinshipWord,
        hasConjunction,
        isOnLaterLine: gap.some(({ kind }) => kind === 'lineBreak'),
      };
    }
    const end = CONJUNCTIONS.includes(getKey(tokens, index))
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

function isSecondSubject(tokens: Token[], name: IntroducedName, previous: Name): boolean {
  if (!canBeSubject(tokens, name)) return false;
  // "Son of Mr Khan" names a parent.
  if (name.hasKinshipWord) return getKey(tokens, name.start - 1) !== 'of';
  if (name.hasConjunction && !name.isOnLaterLine)
    return name.isPersonal || isLatinWord(tokens, name.start) || name.end - name.start === 1;
  if (name.hasConjunction)
    return (
      (name.isPersonal || isLatinWord(tokens, name.start) || isLineStart(tokens, name.start)) &&
      isLineEnd(tokens, name.end)
    );
  return name.isPersonal && isLineStart(tokens, previous.start) && isLineEnd(tokens, name.end);
}

function isFirstSubject(tokens: Token[], name: IntroducedName, hasPartner: boolean): boolean {
  if (!canBeSubject(tokens, name) || name.hasConjunction) return false;
  if (name.isPersonal || hasPartner) return true;
  if (name.isOnLaterLine) {
    const isIntroduced = name.hasKinshipWord || getKey(tokens, name.start - 2) === 'of';
    return isIntroduced && isLineEnd(tokens, name.end);
  }
  if (name.hasKinshipWord) return true;
  if (isLatinWord(tokens, name.start)) return getKind(tokens, name.start - 1) === 'word';
  return getKind(tokens, name.start - 1) === 'word' && !getKey(tokens, name.start).startsWith('ال');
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
