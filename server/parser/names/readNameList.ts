import { HONORIFICS } from '../../../src/lib/capture/vocabulary/honorifics';
import { KINSHIP_WORDS } from '../../../src/lib/capture/vocabulary/invitationPhrases';
import { matchPhrase, type Span } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { getKey, isLineStart, skipSeparators } from '../tokens';
import { NAME_LIST_FILLERS } from '../vocabulary/nameWords';
import { type Name, readName } from './readName';

interface NameList {
  names: Name[];
  /** True if the span holds nothing but names. */
  isComplete: boolean;
}

/** Reads what can stand between two names: وعائلته, the "Mr" of "Mr & Mrs Khan", the أخيه of وأخيه سعد. */
function readFiller(tokens: Token[], index: number): Span | null {
  // At the start of a line, المكرم addresses the guest instead.
  const isEpithet = getKey(tokens, index) === 'المكرم' && !isLineStart(tokens, index);
  if (isEpithet || getKey(tokens, index) === 'the') return { start: index, end: index + 1 };
  const kinship = getKey(tokens, index - 1) === 'و' ? matchPhrase(tokens, index, KINSHIP_WORDS) : null;
  return matchPhrase(tokens, index, NAME_LIST_FILLERS) ?? matchPhrase(tokens, index, HONORIFICS) ?? kinship;
}

/** Reads names from the start of `span` up to the first word that is not part of one. */
export function readNameList(tokens: Token[], span: Span): NameList {
  const names: Name[] = [];
  let index = skipSeparators(tokens, span.start);
  while (index < span.end) {
    const name = readName(tokens, index);
    const item = name ?? readFiller(tokens, index);
    if (!item) return { names, isComplete: false };
    if (name) names.push(name);
    index = skipSeparators(tokens, item.end);
  }
  return { names, isComplete: true };
}
