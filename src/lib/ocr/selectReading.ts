import type { DigitsReading } from './decodeDigitsLine';
import { findOverlappingWords, type OcrWord } from './OcrWord';

function selectWords(candidates: OcrWord[]): OcrWord[] {
  const getKey = ({ text }: OcrWord): string => text.replaceAll(' ', '');
  const getScore = (word: OcrWord): number =>
    findOverlappingWords(candidates, word)
      .filter((other) => getKey(other) === getKey(word))
      .reduce((sum, { confidence }) => sum + confidence, 0);
  const rankedWords = [...candidates].sort(
    (a, b) => getScore(b) - getScore(a) || b.confidence - a.confidence,
  );

  const selectedWords: OcrWord[] = [];
  for (const word of rankedWords) {
    if (findOverlappingWords(selectedWords, word).length === 0) selectedWords.push(word);
  }
  return selectedWords;
}

/** Combines several readings of one line: at each position, the text with the highest total confidence wins. */
export function selectReading(readings: DigitsReading[]): DigitsReading {
  return {
    numbers: selectWords(readings.flatMap(({ numbers }) => numbers)),
    keywords: selectWords(readings.flatMap(({ keywords }) => keywords)),
  };
}
