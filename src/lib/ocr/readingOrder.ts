import { getCenterX, isOverlapping } from './Box';
import type { PositionedText } from './OcrWord';

export const ARABIC_CHARACTER = /[\u0600-\u06FF]/;
const LATIN_LETTER = /[A-Za-z]/;

/** Groups the items that are at the same height, and returns the rows from top to bottom. */
export function groupIntoRows<Item extends Pick<PositionedText, 'box'>>(items: Item[]): Item[][] {
  const rows: Item[][] = [];
  for (const item of [...items].sort((a, b) => a.box.y0 + a.box.y1 - (b.box.y0 + b.box.y1))) {
    const row = rows.at(-1);
    if (row?.every(({ box }) => isOverlapping(box, item.box, 'y'))) row.push(item);
    else rows.push([item]);
  }
  return rows;
}

/** Returns the text of one row. A row with Arabic reads right to left, except within a Latin phrase. */
export function joinInReadingOrder(row: PositionedText[]): string {
  const texts = [...row].sort((a, b) => getCenterX(a.box) - getCenterX(b.box)).map(({ text }) => text);
  if (!texts.some((text) => ARABIC_CHARACTER.test(text))) return texts.join(' ');

  const isLatin = (text: string): boolean => LATIN_LETTER.test(text) && !ARABIC_CHARACTER.test(text);
  const phrases: string[] = [];
  for (const text of texts) {
    if (phrases.length > 0 && isLatin(phrases[0]) && isLatin(text)) phrases[0] += ` ${text}`;
    else phrases.unshift(text);
  }
  return phrases.join(' ');
}
