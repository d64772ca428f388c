import { type Box, getBounds, isOverlapping } from './Box';
import type { OcrLine } from './OcrWord';

/** One printed line. Either model can have missed it. */
export interface Row {
  box: Box;
  /** From the script model. */
  words: OcrLine;
  /** From the digits model. */
  labels: OcrLine;
}

/** Pairs the lines of the two models by their position, and returns the rows from top to bottom. */
export function alignLines(wordLines: OcrLine[], labelLines: OcrLine[]): Row[] {
  const rows: Row[] = wordLines.map((words) => ({ box: getBounds(words), words, labels: [] }));
  for (const labels of labelLines) {
    const box = getBounds(labels);
    const getDistance = (row: Row): number => Math.abs(row.box.y0 - box.y0) + Math.abs(row.box.y1 - box.y1);
    const [nearestRow] = rows
      .filter((row) => row.labels.length === 0 && isOverlapping(row.box, box, 'y'))
      .sort((a, b) => getDistance(a) - getDistance(b));

    if (nearestRow) Object.assign(nearestRow, { labels, box: getBounds([nearestRow, { box }]) });
    else rows.push({ box, words: [], labels });
  }
  return rows.sort((a, b) => a.box.y1 - b.box.y1);
}
