import { getBounds } from './Box';
import { decodeLabels } from './digitsAlphabet';
import { KEYWORD_SPELLINGS } from './keywords';
import type { OcrLine, OcrWord } from './OcrWord';
import { DOTTED_DATE, repairNumber } from './repairNumber';

export interface DigitsReading {
  /** In visual order, as are the characters of each. A spaced date is one number. */
  numbers: OcrWord[];
  keywords: OcrWord[];
}

/** Fixed-width digits leave a gap after ١ in the minutes or before ٠ in a year. */
const SEPARATED_DIGITS =
  '[0-9٠-٩]+(?::[٠-٩] [٠-٩](?![٠-٩])|(?<=٢) ٠[٢-٤][٠-٩](?![٠-٩])| ?[/:.-] ?[0-9٠-٩]+)*';
const NUMBER = new RegExp(`${DOTTED_DATE}|${SEPARATED_DIGITS}`, 'g');
/** One or two digits inside a word are misread letters. A single letter can be a suffix such as م. */
const WORD_WITH_STRAY_DIGITS = /^(?=(?:.*\p{L}){2})\p{L}*\p{Nd}{1,2}\p{L}*$/u;
const WORD = /\p{L}+/gu;

/** Returns one item for each character and a trailing space. Tesseract locates only whole words. */
function splitIntoCharacters({ text, box, confidence }: OcrWord): OcrWord[] {
  const getX = (index: number): number =>
    box.x0 + ((box.x1 - box.x0) * Math.min(index, text.length)) / text.length;
  return [...`${text} `].map((character, index) => ({
    text: character,
    box: { ...box, x0: getX(index), x1: getX(index + 1) },
    confidence,
  }));
}

function findMatches(characters: OcrWord[], pattern: RegExp): OcrWord[] {
  const lineText = characters.map(({ text }) => text).join('');
  return [...lineText.matchAll(pattern)].map(({ 0: text, index }) => {
    const matchedCharacters = characters.slice(index, index + text.length);
    const confidence = Math.min(...matchedCharacters.map((character) => character.confidence));
    return { text, box: getBounds(matchedCharacters), confidence };
  });
}

/** Extracts the numbers and keywords from a line of the digits model's labels. */
export function decodeDigitsLine(line: OcrLine): DigitsReading {
  const characters = line
    .map((word) => ({ ...word, text: decodeLabels(word.text) }))
    .filter(({ text }) => !WORD_WITH_STRAY_DIGITS.test(text))
    .flatMap(splitIntoCharacters);
  return {
    numbers: findMatches(characters, NUMBER).map((number) => ({
      ...number,
      text: repairNumber(number.text),
    })),
    keywords: findMatches(characters, WORD).flatMap((word) => {
      const text = KEYWORD_SPELLINGS.get([...word.text].reverse().join(''));
      return text ? [{ ...word, text }] : [];
    }),
  };
}
