import { KINSHIP_WORDS } from '../../../src/lib/capture/vocabulary/invitationPhrases';
import {
  createPhraseSet,
  findPhrases,
  scanTokens,
  type Span,
} from '../../../src/lib/capture/vocabulary/Lexicon';
import { isFamilyOccasion, OCCASION_PHRASES } from '../../../src/lib/capture/vocabulary/occasionPhrases';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import type { OccasionType } from '../../../src/lib/event/Event';
import { type Extraction, NO_VALUE } from '../Extraction';
import { getKey, getKind, getLine, isLatinWord } from '../tokens';
import { SUBJECT_INTRODUCERS } from '../vocabulary/nameWords';
import type { Name } from './readName';
import { readNameList } from './readNameList';
import { canBeSubject, readSubjectNames } from './readSubjectNames';

/** The hosts invite to an occasion of their own. */
const OWN_OCCASION_PHRASES = createPhraseSet(
  'زواجه, زفافه, زفافها, زفافهما, زواجهما, خطوبتهما, قرانه, قرانهما, تخرجه, تخرجها, their wedding, their marriage, their engagement, their nikah',
  ['ل'],
);
const KUNYA_KEYS = ['ابو', 'ام', 'بو', 'ال'];
/** Further into a text than this, a name that stands alone is unlikely to belong to the card. */
const MAX_CARD_TOKEN_COUNT = 200;
const MAX_POSSESSOR_LENGTH = 7;

/** Reads the names of "Sara & Omar's wedding" and of "Sara & Omar are getting married". */
function readPossessors(tokens: Token[], occasion: Span): Name[] {
  const isPossessive = (index: number): boolean =>
    getKey(tokens, index) === "'" && getKey(tokens, index + 1) === 's';
  const end = [1, 2, 3, 4]
    .map((distance) => occasion.start - distance)
    .find(
      (index) =>
        isPossessive(index) || (getKey(tokens, index) === 'are' && getKey(tokens, index + 1) === 'getting'),
    );
  if (end === undefined) return [];
  for (
    let start = Math.max(getLine(tokens, end).start, end - MAX_POSSESSOR_LENGTH);
    start < end;
    start += 1
  ) {
    const { names, isComplete } = readNameList(tokens, { start, end });
    if (isComplete) return names;
  }
  return [];
}

/** Returns the couples and known names that stand alone at the start of a line, couples first. */
function findNameLines(tokens: Token[]): Name[][] {
  const lines = scanTokens(tokens.slice(0, MAX_CARD_TOKEN_COUNT), (index) => {
    if (getKind(tokens, index - 1) !== 'lineBreak') return null;
    const names = readSubjectNames(tokens, index);
    if (names.length === 0 || getKind(tokens, names[names.length - 1].end) === 'word') return null;
    const isSubject =
      (names[0].isPersonal || names.length === 2) && !KUNYA_KEYS.includes(getKey(tokens, names[0].start));
    return isSubject ? { start: index, end: names[names.length - 1].end, names } : null;
  });
  return lines
    .map(({ names }) => names)
    .sort((first, second) => Number(second.length === 2) - Number(first.length === 2));
}

function formatSubject(tokens: Token[], names: Name[], isUncertain: boolean): Extraction<string> {
  const separator = isLatinWord(tokens, names[0].end - 1) ? ' & ' : ' و';
  return { value: [...new Set(names.map(({ text }) => text))].join(separator), isUncertain };
}

/** Returns the names that the wording ties to the occasion, most reliable first. */
function findIntroducedNames(tokens: Token[], occasionType: OccasionType | null): Name[][] {
  const occasions = findPhrases(tokens, OCCASION_PHRASES).filter(({ value }) => value === occasionType);
  const readAfter = (phrases: Span[]): Name[][] => phrases.map(({ end }) => readSubjectNames(tokens, end));
  const isKnown = ([name]: Name[]): boolean =>
    name !== undefined && (name.isPersonal || isLatinWord(tokens, name.start));
  // After a meal's name, the next line is as likely to be a signature.
  const isOnOccasionLine = (names: Name[], index: number): boolean =>
    isKnown(names) &&
    (names[0].start < getLine(tokens, occasions[index].start).end ||
      getKind(tokens, occasions[index].end) === 'word');
  return [
    ...occasions.map((occasion) => readPossessors(tokens, occasion)),
    ...(isFamilyOccasion(occasionType)
      ? readAfter(occasions)
      : readAfter(occasions).filter(isOnOccasionLine)),
    ...readAfter(findPhrases(tokens, SUBJECT_INTRODUCERS)),
    ...(occasionType === 'dinner'
      ? []
      : findPhrases(tokens, KINSHIP_WORDS).map(({ start }) => readSubjectNames(tokens, start))),
  ];
}

export function extractSubjectName(
  tokens: Token[],
  occasionType: OccasionType | null,
  hosts: Name[],
): Extraction<string | null> {
  const isCandidate = (names: Name[]): boolean =>
    names.length > 0 && !hosts.some(({ end }) => end === names[0].end);
  const isReliable = (names: Name[]): boolean =>
    names[0].isPersonal || names.length > 1 || isLatinWord(tokens, names[0].start);
  const candidates = findIntroducedNames(tokens, occasionType).filter(isCandidate);
  const introducedNames = candidates.find(isReliable) ?? candidates.at(0);
  if (introducedNames) return formatSubject(tokens, introducedNames, !isReliable(introducedNames));
  if (!isFamilyOccasion(occasionType)) return NO_VALUE;

  const isOwnOccasion =
    hosts.length > 0 &&
    canBeSubject(tokens, hosts[0]) &&
    findPhrases(tokens, OWN_OCCASION_PHRASES).length > 0;
  if (isOwnOccasion) return formatSubject(tokens, hosts, false);
  // A couple can invite to their own wedding, under their first names.
  const isCouple = (names: Name[]): boolean =>
    names.length === 2 && names.every(({ text }) => !text.includes(' '));
  const names = findNameLines(tokens).find(
    (line) => isCandidate(line) || (occasionType !== 'aqeeqah' && isCouple(line)),
  );
  return names ? formatSubject(tokens, names, names.length === 1) : NO_VALUE;
}
