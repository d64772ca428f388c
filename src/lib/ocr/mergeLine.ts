import { LINK_PATTERN } from '../capture/vocabulary/linkPattern';
import { getCenterX } from './Box';
import type { DigitsReading } from './decodeDigitsLine';
import { findOverlappingWords, hasDigit, isConfident, type OcrLine, type OcrWord } from './OcrWord';
import { ARABIC_CHARACTER, joinInReadingOrder } from './readingOrder';
import { toLogicalOrder } from './toLogicalOrder';

const MIN_SHORT_NUMBER_CONFIDENCE = 60;
const MIN_KEYWORD_CONFIDENCE = 20;
/** The script model reads such a number well. It misreads Arabic-Indic digits with high confidence. */
const UNSPACED_LATIN_NUMBER = /^\d+([:/]\d+)*$/;

const hasArabic = ({ text }: OcrWord): boolean => ARABIC_CHARACTER.test(text);
const isLink = ({ text }: OcrWord): boolean => text.search(LINK_PATTERN) >= 0;

/** Returns whether `candidate` and `word` are readings of the same part of the image. */
function isCovering(candidate: OcrWord, word: OcrWord): boolean {
  if (hasDigit(word)) return findOverlappingWords([word], candidate).length > 0;
  return candidate.box.x0 <= getCenterX(word.box) && getCenterX(word.box) <= candidate.box.x1;
}

function isOutranked(candidate: OcrWord, words: OcrLine): boolean {
  const coveredWords = words.filter((word) => isCovering(candidate, word));
  if (coveredWords.length !== 1) return false;

  const [word] = coveredWords;
  const isComparable =
    !hasDigit(word) || [word, candidate].every(({ text }) => UNSPACED_LATIN_NUMBER.test(text));
  return isComparable && isConfident(word) && word.confidence > candidate.confidence;
}

function isPlausibleNumber(number: OcrWord, words: OcrLine): boolean {
  const overlappingWords = findOverlappingWords(words, number);
  if (/^[0٠]+$/.test(number.text) || overlappingWords.some(isLink)) return false;
  // Letters such as ا and ه resemble digits, so a number of one or two digits needs more evidence.
  return (
    number.text.length > 2 ||
    number.confidence >= MIN_SHORT_NUMBER_CONFIDENCE ||
    overlappingWords.some(hasDigit)
  );
}

/** Returns the text of a line: the script model's `words`, corrected with the digits model's `reading`. */
export function mergeLine(words: OcrLine, reading: DigitsReading): string {
  const isArabicLine = [...words, ...reading.numbers.filter(isConfident)].some(hasArabic);
  // The script model reads Latin text well, and it keeps the suffix of 8pm or 21st.
  if (!isArabicLine && words.some(isConfident)) return joinInReadingOrder(words);

  const numbers = reading.numbers
    .filter((number) => isPlausibleNumber(number, words) && !isOutranked(number, words))
    .map((number) => (isArabicLine ? { ...number, text: toLogicalOrder(number.text) } : number));
  const keywords = reading.keywords
    .filter((keyword) => keyword.confidence >= MIN_KEYWORD_CONFIDENCE && !isOutranked(keyword, words))
    .filter((keyword) => findOverlappingWords(numbers, keyword).length === 0);
  const replacements = [...numbers, ...keywords];

  const remainingWords = words
    .filter((word) => !replacements.some((replacement) => isCovering(replacement, word)))
    .filter((word) => !hasDigit(word) || isLink(word) || (isConfident(word) && !hasArabic(word)));
  return joinInReadingOrder([...remainingWords, ...replacements]);
}
