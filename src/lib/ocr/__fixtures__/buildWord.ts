import type { OcrWord } from '../OcrWord';

/** Returns a word that is 40 pixels high. */
export function buildWord(text: string, [x0, x1]: [number, number], confidence = 90, y0 = 100): OcrWord {
  return { text, confidence, box: { x0, y0, x1, y1: y0 + 40 } };
}
