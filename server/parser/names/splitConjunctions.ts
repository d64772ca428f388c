import { matchPhrase } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { NAME_CONNECTORS, WORDS_WITH_INITIAL_WAW } from '../vocabulary/nameWords';

export function hasAttachedConjunction(tokens: Token[], index: number): boolean {
  const { key } = tokens[index];
  if (key.length < 3 || !key.startsWith('و')) return false;
  return (
    !matchPhrase(tokens, index, WORDS_WITH_INITIAL_WAW) && !matchPhrase(tokens, index - 1, NAME_CONNECTORS)
  );
}

/** Makes an attached و a token of its own, so that حمد وحصة reads as two names. */
export function splitConjunctions(tokens: Token[]): Token[] {
  const splitTokens: Token[] = [];
  tokens.forEach((token, index) => {
    if (!hasAttachedConjunction(tokens, index)) {
      splitTokens.push(token);
      return;
    }
    const text = token.text.replace(/^.\p{M}*/u, '');
    splitTokens.push(
      { ...token, text: 'و', key: 'و' },
      { kind: 'word', text, key: token.key.slice(1), hasLeadingSpace: false },
    );
  });
  return splitTokens;
}
