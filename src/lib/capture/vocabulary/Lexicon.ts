import { type Token, tokenizeText } from './tokenizeText';

/** A range of token indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Match<Value> extends Span {
  value: Value;
}

interface Phrase<Value> {
  remainingKeys: string[];
  value: Value;
}

/** Phrases by the key of their first token, longest first. */
export type Lexicon<Value> = Map<string, Phrase<Value>[]>;

/** No invitation has more of one kind of phrase. The limit bounds the work that is done for each result. */
const MAX_RESULT_COUNT = 40;

export const CONJUNCTION_PREFIXES = ['و'];
export const ARTICLE_PREFIXES = ['و', 'ال', 'وال'];
/** The conjunction, prepositions and article that Arabic attaches to a noun. */
export const NOUN_PREFIXES = [...ARTICLE_PREFIXES, 'ب', 'ل', 'بال', 'لل', 'وب', 'ول'];

function addPhrase<Value>(lexicon: Lexicon<Value>, firstKey: string, phrase: Phrase<Value>): void {
  const phrases = [...(lexicon.get(firstKey) ?? []), phrase];
  phrases.sort((first, second) => second.remainingKeys.length - first.remainingKeys.length);
  lexicon.set(firstKey, phrases);
}

/** Each entry is a value and its comma-separated phrases. A phrase also matches after each of `prefixes`. */
function buildLexicon<Value>(entries: [Value, string][], prefixes: string[]): Lexicon<Value> {
  const lexicon: Lexicon<Value> = new Map();
  for (const [value, phraseList] of entries) {
    for (const phrase of phraseList.split(',').filter((text) => text.trim() !== '')) {
      const [firstKey, ...remainingKeys] = tokenizeText(phrase.replace(/\s+/g, ' ')).map(({ key }) => key);
      for (const prefix of ['', ...prefixes]) addPhrase(lexicon, prefix + firstKey, { remainingKeys, value });
    }
  }
  return lexicon;
}

/** Creates a lexicon whose values are the keys of `phraseLists`. Phrases are separated by commas. */
export function createLexicon<Value extends string>(
  phraseLists: Record<Value, string>,
  prefixes: string[] = [],
): Lexicon<Value> {
  return buildLexicon(Object.entries(phraseLists) as [Value, string][], prefixes);
}

/** Creates a lexicon in which `phraseLists[index]` has the value `firstValue + index`. */
export function createNumberedLexicon(
  firstValue: number,
  phraseLists: string[],
  prefixes: string[] = [],
): Lexicon<number> {
  return buildLexicon(
    phraseLists.map((phraseList, index) => [firstValue + index, phraseList]),
    prefixes,
  );
}

export function createPhraseSet(phraseList: string, prefixes: string[] = []): Lexicon<true> {
  return buildLexicon([[true, phraseList]], prefixes);
}

/** Returns the index after `keys` if they start at `start`, or null. A phrase can wrap onto the next line. */
function matchKeys(tokens: Token[], start: number, keys: string[]): number | null {
  let index = start;
  for (const key of keys) {
    if (tokens[index]?.kind === 'lineBreak') index += 1;
    if (tokens[index]?.key !== key) return null;
    index += 1;
  }
  return index;
}

/** Returns the longest phrase of `lexicon` that starts at `start`, or null. */
export function matchPhrase<Value>(
  tokens: Token[],
  start: number,
  lexicon: Lexicon<Value>,
): Match<Value> | null {
  const phrases = start >= 0 && start < tokens.length ? lexicon.get(tokens[start].key) : undefined;
  if (!phrases) return null;
  for (const { remainingKeys, value } of phrases) {
    const end = matchKeys(tokens, start + 1, remainingKeys);
    if (end !== null) return { start, end, value };
  }
  return null;
}

/** Calls `read` at each index that no earlier result covers, and returns the first results. */
export function scanTokens<Result extends Span>(
  tokens: Token[],
  read: (index: number) => Result | null,
): Result[] {
  const results: Result[] = [];
  let index = 0;
  while (index < tokens.length && results.length < MAX_RESULT_COUNT) {
    const result = read(index);
    if (result) results.push(result);
    index = Math.max(index + 1, result?.end ?? 0);
  }
  return results;
}

/** Returns the non-overlapping occurrences of the phrases of `lexicon`, in text order. */
export function findPhrases<Value>(tokens: Token[], lexicon: Lexicon<Value>): Match<Value>[] {
  return scanTokens(tokens, (index) => matchPhrase(tokens, index, lexicon));
}

/** Combines `lexicons`, so that one lookup tells whether any of them matches. */
export function mergeLexicons(lexicons: Lexicon<unknown>[]): Lexicon<unknown> {
  const mergedLexicon: Lexicon<unknown> = new Map();
  for (const [firstKey, phrases] of lexicons.flatMap((lexicon) => [...lexicon])) {
    for (const phrase of phrases) addPhrase(mergedLexicon, firstKey, phrase);
  }
  return mergedLexicon;
}

/** Returns the key of the last token of each phrase. */
export function listLastKeys(lexicon: Lexicon<unknown>): string[] {
  return [...lexicon].flatMap(([firstKey, phrases]) =>
    phrases.map(({ remainingKeys }) => remainingKeys.at(-1) ?? firstKey),
  );
}
