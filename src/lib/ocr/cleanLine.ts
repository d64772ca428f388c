import type { OcrLine } from './OcrWord';

/** The script model inserts bidi marks and writes Persian and Urdu letters that resemble Arabic ones. */
function cleanText(text: string): string {
  return text
    .replace(/[\p{Cf}\s]/gu, '')
    .replace(/[یےپ]/g, 'ي')
    .replace(/[کگڪ]/g, 'ك')
    .replace(/[ھہە]/g, 'ه');
}

/** Returns the non-empty words of `line` from left to right, with boxes that do not overlap. */
export function cleanLine(line: OcrLine): OcrLine {
  const words = line
    .map((word) => ({ ...word, text: cleanText(word.text) }))
    .filter(({ text }) => text !== '')
    .sort((a, b) => a.box.x0 - b.box.x0);
  // Tesseract can extend a word's box over the words to its right.
  return words.map((word, index) => ({
    ...word,
    box: { ...word.box, x1: Math.min(word.box.x1, words[index + 1]?.box.x0 ?? Infinity) },
  }));
}
