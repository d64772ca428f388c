import { getBounds, padBox } from './Box';
import type { OcrLine } from './OcrWord';
import { readLines } from './tesseractPasses';
import type { RunTesseract } from './TesseractRequest';

const MAX_HEADING_ASPECT_RATIO = 5;
const MIN_HEADING_CONFIDENCE = 75;
const HEADING_PADDING_RATIO = 0.3;

function getMeanConfidence(line: OcrLine): number {
  return line.reduce((mean, { confidence }) => mean + confidence / line.length, 0);
}

function isMisreadHeading(line: OcrLine): boolean {
  const { x0, y0, x1, y1 } = getBounds(line);
  return x1 - x0 < MAX_HEADING_ASPECT_RATIO * (y1 - y0) && getMeanConfidence(line) < MIN_HEADING_CONFIDENCE;
}

/** Reads short, low-confidence lines again: page layout assumes one text size and crops a name in large type. */
export async function rereadHeadings(runTesseract: RunTesseract, lines: OcrLine[]): Promise<OcrLine[]> {
  const headings = lines.filter(isMisreadHeading);
  const regions = headings.map((line) => padBox(getBounds(line), HEADING_PADDING_RATIO));
  const alternatives = await readLines(runTesseract, 'Arabic', regions);

  return lines.map((line) => {
    const alternative = alternatives[headings.indexOf(line)] ?? [];
    return getMeanConfidence(alternative) > getMeanConfidence(line) ? alternative : line;
  });
}
