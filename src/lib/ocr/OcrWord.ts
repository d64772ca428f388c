import { type Box, isOverlapping } from './Box';

export interface PositionedText {
  text: string;
  box: Box;
}

export interface OcrWord extends PositionedText {
  /** From 0 to 100. */
  confidence: number;
}

export type OcrLine = OcrWord[];

const HIGH_CONFIDENCE = 80;

export function isConfident({ confidence }: OcrWord): boolean {
  return confidence > HIGH_CONFIDENCE;
}

export function getMeanConfidence(line: OcrLine): number {
  return line.reduce((mean, { confidence }) => mean + confidence / line.length, 0);
}

export function hasDigit({ text }: OcrWord): boolean {
  return /\p{Nd}/u.test(text);
}

/** Returns the items of `words` that are at the same horizontal position as `word`. */
export function findOverlappingWords(words: OcrWord[], word: OcrWord): OcrWord[] {
  return words.filter(({ box }) => isOverlapping(box, word.box, 'x'));
}
