import {
  HOST_LABELS,
  INVITATION_VERBS,
  OPENING_VERBS,
} from '../../../src/lib/capture/vocabulary/invitationPhrases';
import { findPhrases, matchPhrase, type Span } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import type { Extraction } from '../Extraction';
import { getKind, getLine, isLatinWord, MAX_SEARCH_DISTANCE, skipSeparators } from '../tokens';
import { HOST_PREPOSITIONS, SIGNATURE_WORDS } from '../vocabulary/nameWords';
import { isPersonOrOrganization, readHostsBeforeVerb } from './readHostsBeforeVerb';
import type { Name } from './readName';
import { readNameList } from './readNameList';

/** Reads the names that follow `phrase` on its line, or that fill the next line. */
function readNamesAfter(tokens: Token[], phrase: Span): Name[] {
  const start = skipSeparators(tokens, phrase.end);
  return readNameList(tokens, { start, end: getLine(tokens, start).end }).names;
}

/** Neither a single word nor the آل of a person's name is a host of its own. */
function isRestOfName({ text }: Name, previous: Name): boolean {
  return (
    !text.includes(' ') ||
    !previous.text.includes(' ') ||
    (text.startsWith('آل ') && !previous.text.includes('آل '))
  );
}

/** Joins the parts of a name that wrapped onto the next line. */
function joinWrappedNames(tokens: Token[], names: Name[]): Name[] {
  const joinedNames: Name[] = [];
  for (const name of names) {
    const previous = joinedNames.at(-1);
    const isOnNextLine = previous?.end === name.start - 1 && getKind(tokens, name.start - 1) === 'lineBreak';
    if (previous && isOnNextLine && isRestOfName(name, previous)) {
      joinedNames.splice(-1, 1, { ...previous, end: name.end, text: `${previous.text} ${name.text}` });
    } else {
      joinedNames.push(name);
    }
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

/** Guesses that a family or a kunya alone on the last line signs the invitation. */
function readSignature(tokens: Token[]): Extraction<Name[]> {
  const line = getLine(tokens, tokens.length);
  const { names, isComplete } = readNameList(tokens, line);
  const isSignature =
    line.start > 0 &&
    isComplete &&
    names.length > 0 &&
    matchPhrase(tokens, names[0].start, SIGNATURE_WORDS) !== null;
  return { value: isSignature ? names : [], isUncertain: isSignature };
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
    findHosts([...labels, ...findPhrases(tokens, HOST_PREPOSITIONS)], readKnownNamesAfter);
  if (!hosts) return readSignature(tokens);

  // A bilingual card repeats its hosts in the other script.
  const value = hosts.filter(
    ({ end }) => isLatinWord(tokens, end - 1) === isLatinWord(tokens, hosts[0].end - 1),
  );
  return {
    value,
    isUncertain: hosts.every((name) => !isPersonOrOrganization(tokens, name) && name.end - name.start === 1),
  };
}
