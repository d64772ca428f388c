import { toLatinDigits } from '../text/digits';

const WORD_SEPARATOR = /[\s\p{Cf}\p{Extended_Pictographic}<>"“”«»،*]+/u;
const HTTP_SCHEME = /https?:\/\//i;
/** A host name with a top-level domain, then an optional port and path. It excludes `user@host`. */
const URL_WITHOUT_SCHEME = /^(?:[a-z0-9-]+\.)+[a-z]{2,}(?::[0-9]+)?(?:[/?#].*)?$/i;
const TRAILING_PUNCTUATION = /[.,;:!؟؛\]]{1,3}$/;

function trimPunctuation(word: string): string {
  const trimmed = word.replace(/^[^a-z0-9]+/i, '').replace(TRAILING_PUNCTUATION, '');
  return trimmed.includes('(') ? trimmed : trimmed.replace(/\)$/, '');
}

function parseUrl(word: string): string | null {
  const schemeMatch = HTTP_SCHEME.exec(word);
  const scheme = schemeMatch?.[0].toLowerCase() ?? 'https://';
  const address = trimPunctuation(schemeMatch ? word.slice(schemeMatch.index + scheme.length) : word);
  return URL_WITHOUT_SCHEME.test(address) ? scheme + address : null;
}

/** Returns the first http(s) link in `text`, preferring one with a scheme and then one with a path, or null. */
export function extractMapUrl(text: string): string | null {
  const words = toLatinDigits(text).split(WORD_SEPARATOR);
  const candidates = [
    ...words.filter((word) => HTTP_SCHEME.test(word)),
    ...words.filter((word) => word.includes('/')),
    ...words,
  ];
  return candidates.map(parseUrl).find((url) => url !== null) ?? null;
}
