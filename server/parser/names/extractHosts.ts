import {
  HOST_LABELS,
  INVITATION_VERBS,
  OPENING_VERBS,
} from '../../../src/lib/capture/vocabulary/invitationPhrases';
import { findPhrases, matchPhrase, type Span } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import type { Extraction } from '../Extraction';
import {
  findLastPhrase,
  getKey,
  getKind,
  getLine,
  isLatinWord,
  isLineEnd,
  isLineStart,
  MAX_SEARCH_DISTANCE,
  skipSeparators,
  skipWhile,
} from '../tokens';
import { CONJUNCTIONS, ORGANIZATION_WORDS } from '../vocabulary/stopWords';
import type { Name } from './readName';
import { readNameList } from './readNameList';

const CLAUSE_ENDS = [',', '،', '!', '\n'];

function isPersonOrOrganization(tokens: Token[], name: Name): boolean {
  return (
    name.isPersonal ||
    isLatinWord(tokens, name.start) ||
    matchPhrase(tokens, name.start, ORGANIZATION_WORDS) !== null
  );
}

/** Reads the names that follow `phrase` on its line, or that fill the next line. */
function readNamesAfter(tokens: Token[], phrase: Span): Name[] {
  const start = skipSeparators(tokens, phrase.end);
  return readNameList(tokens, { start, end: getLine(tokens, start).end }).names;
}

/** Joins a family name that wrapped onto the next line to the name before it. */
function joinWrappedNames(tokens: Token[], names: Name[]): Name[] {
  const joinedNames: Name[] = [];
  for (const name of names) {
    const previous = joinedNames.at(-1);
    const isOnNextLine = previous?.end === name.start - 1 && getKind(tokens, name.start - 1) === 'lineBreak';
    if (!previous || !isOnNextLine) joinedNames.push(name);
    else if (name.end - name.start === 1)
      joinedNames.splice(-1, 1, { ...previous, end: name.end, text: `${previous.text} ${name.text}` });
    else joinedNames.push(name);
  }
  return joinedNames;
}

/** يتشرف فلان بدعوتكم */
function readHostsBetweenVerbs(tokens: Token[], openingVerb: Span, invitationVerbs: Span[]): Name[] {
  const verb = invitationVerbs.find(({ start }) => start >= openingVerb.end);
  if (!verb || verb.start - openingVerb.end > MAX_SEARCH_DISTANCE) {
    return readNamesAfter(tokens, openingVerb).filter((name) => isPersonOrOrganization(tokens, name));
  }
  const { names } = readNameList(tokens, { start: openingVerb.end, end: verb.start });
  if (names.length > 0) return joinWrappedNames(tokens, names);
  const laterLines = { start: getLine(tokens, openingVerb.end).end, end: verb.start };
  return readNameList(tokens, laterLines).names.filter(({ isPersonal }) => isPersonal);
}

/** Reads the lines of names that end at `verb`, as in فلان يتشرف بدعوتكم and "Bilal & Amina invite you". */
function readHostLinesBeforeVerb(tokens: Token[], verb: Span): Name[] {
  let hosts: Name[] = [];
  let { start } = getLine(tokens, verb.start);
  while (start >= 0 && verb.start - start < MAX_SEARCH_DISTANCE) {
    const { names, isComplete } = readNameList(tokens, { start, end: verb.start });
    // Any capitalised English line looks like a name, so only the nearest one, or a pair, counts without a title.
    const isJoined =
      hosts.length === 0 || findLastPhrase(tokens, { start, end: hosts[0].start }, CONJUNCTIONS) !== null;
    const isHost = (name: Name): boolean =>
      isJoined && hosts.length < 2 ? isPersonOrOrganization(tokens, name) : name.isPersonal;
    if (!isComplete || (names.length > 0 && !isHost(names[0]))) break;
    hosts = names;
    if (
      hosts.length > 0 &&
      !isLineStart(tokens, verb.start) &&
      !isLineEnd(tokens, hosts[hosts.length - 1].end)
    )
      break;
    start = start > 0 ? getLine(tokens, start - 1).start : -1;
  }
  return hosts;
}

/** An opening phrase can precede the hosts on their line, as in "With joy, Bilal and Amina invite you". */
function readHostsBeforeVerb(tokens: Token[], verb: Span): Name[] {
  const hosts = readHostLinesBeforeVerb(tokens, verb);
  if (hosts.length > 0) return hosts;
  const start =
    skipWhile(verb.start, -1, (index) => index >= 0 && !CLAUSE_ENDS.includes(getKey(tokens, index))) + 1;
  const { names, isComplete } = readNameList(tokens, { start, end: verb.start });
  return isComplete ? names.filter((name) => isPersonOrOrganization(tokens, name)) : [];
}

/** الداعي: فلان, with any further hosts on the following lines. */
function readLabelledHosts(tokens: Token[], label: Span): Name[] {
  const firstLineCount = readNamesAfter(tokens, label).length;
  const { names } = readNameList(tokens, {
    start: label.end,
    end: Math.min(tokens.length, label.end + MAX_SEARCH_DISTANCE),
  });
  const otherIndex = names.findIndex((name, index) => index >= firstLineCount && !name.isPersonal);
  return otherIndex === -1 ? names : names.slice(0, otherIndex);
}

/** Returns the hosts of the first of `phrases` that has any. */
function findHosts(phrases: Span[], readHosts: (phrase: Span) => Name[]): Name[] | undefined {
  for (const phrase of phrases) {
    const hosts = readHosts(phrase);
    if (hosts.length > 0) return hosts;
  }
  return undefined;
}

export function extractHosts(tokens: Token[]): Extraction<Name[]> {
  const openingVerbs = findPhrases(tokens, OPENING_VERBS);
  const verbs = findPhrases(tokens, INVITATION_VERBS).filter(({ value }) => value !== 'impersonal');
  const labels = findPhrases(tokens, HOST_LABELS);
  const readKnownNamesAfter = (phrase: Span): Name[] => {
    const names = readNamesAfter(tokens, phrase);
    return names.length > 0 && !isLatinWord(tokens, phrase.start) && isPersonOrOrganization(tokens, names[0])
      ? names
      : [];
  };

  const hosts =
    findHosts(openingVerbs, (verb) => readHostsBetweenVerbs(tokens, verb, verbs)) ??
    findHosts(
      labels.filter(({ value }) => value === 'label'),
      (label) => readLabelledHosts(tokens, label),
    ) ??
    findHosts(verbs, readKnownNamesAfter) ??
    findHosts([...openingVerbs, ...verbs], (verb) => readHostsBeforeVerb(tokens, verb)) ??
    findHosts(labels, readKnownNamesAfter) ??
    [];
  // A bilingual card repeats its hosts in the other script.
  const value = hosts.filter(
    ({ end }) => isLatinWord(tokens, end - 1) === isLatinWord(tokens, hosts[0].end - 1),
  );
  return {
    value,
    isUncertain:
      hosts.length > 0 &&
      hosts.every((name) => !isPersonOrOrganization(tokens, name) && name.end - name.start === 1),
  };
}
