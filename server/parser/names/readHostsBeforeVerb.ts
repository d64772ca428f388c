import { matchPhrase, type Span } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { findLastPhrase, getLine, isLatinWord, isLineEnd, isLineStart, MAX_SEARCH_DISTANCE } from '../tokens';
import { CONJUNCTIONS, ORGANIZATION_WORDS } from '../vocabulary/stopWords';
import { type Name, readName } from './readName';
import { readNameList } from './readNameList';

const MAX_INLINE_HOSTS_LENGTH = 12;

export function isPersonOrOrganization(tokens: Token[], name: Name): boolean {
  return (
    name.isPersonal ||
    isLatinWord(tokens, name.start) ||
    matchPhrase(tokens, name.start, ORGANIZATION_WORDS) !== null
  );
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
export function readHostsBeforeVerb(tokens: Token[], verb: Span): Name[] {
  const hosts = readHostLinesBeforeVerb(tokens, verb);
  if (hosts.length > 0) return hosts;
  for (
    let start = Math.max(getLine(tokens, verb.start).start, verb.start - MAX_INLINE_HOSTS_LENGTH);
    start < verb.start;
    start += 1
  ) {
    const firstName = readName(tokens, start);
    if (!firstName || !isPersonOrOrganization(tokens, firstName)) continue;
    const { names, isComplete } = readNameList(tokens, { start, end: verb.start });
    if (isComplete) return names;
  }
  return [];
}
