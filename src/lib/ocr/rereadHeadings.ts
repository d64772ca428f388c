import { getBounds, padBox } from './Box';
import { getMeanConfidence, type OcrLine } from './OcrWord';
import { readLines } from './tesseractPasses';
import type { RunTesseract } from './TesseractRequest';

const MAX_HEADING_COUNT = 3;
const MAX_HEADING_ASPECT_RATIO = 5;
const MIN_HEADING_CONFIDENCE = 75;
const HEADING_PADDING_RATIO = 0.3;

function getLineHeight(line: OcrLine): number {
  const { y0, y1 } = getBounds(line);
  return y1 - y0;
}

function isMisreadHeading(line: OcrLine): boolean {
  const { x0, x1 } = getBounds(line);
  return (
    x1 - x0 < MAX_HEADING_ASPECT_RATIO * getLineHeight(line) &&
    getMeanConfidence(line) < MIN_HEADING_CONFIDENCE
  );
}

/** Reads short, low-confidence lines again: page layout assumes one text size and crops a name in large type. */
export async function rereadHeadings(runTesseract: RunTesseract, lines: OcrLine[]): Promise<OcrLine[]> {
  const headings = lines
    .filter(isMisreadHeading)
    .sort((a, b) => getLineHeight(b) - getLineHeight(a))
    .slice(0, MAX_HEADING_COUNT);
  const regions = headings.map((line) => padBox(getBounds(line), HEADING_PADDING_RATIO));
  const alternatives = await readLines(runTesseract, 'Arabic', regions);

  return lines.map((line) => {
    const alternative = alternatives[headings.indexOf(line)] ?? [];
    return getMeanConfidence(alternative) > getMeanConfidence(line) ? alternative : line;
  });
}
