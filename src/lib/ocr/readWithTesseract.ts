import { splitIntoChunks } from '../collection/splitIntoChunks';
import { alignLines, type Row } from './alignLines';
import { padBox } from './Box';
import { decodeDigitsLine } from './decodeDigitsLine';
import { mergeLine } from './mergeLine';
import { getMeanConfidence, hasDigit } from './OcrWord';
import { readWords } from './readWords';
import { rereadHeadings } from './rereadHeadings';
import { selectReading } from './selectReading';
import { readLines, readPage } from './tesseractPasses';
import type { RunTesseract } from './TesseractRequest';

/** The digits model's errors depend on the scale of a line, so each line with a number is read at several. */
const LINE_PADDING_RATIOS = [0.15, 0.35];
/** Bounds the time that a table or an ornamented card takes. */
const MAX_NUMERIC_ROW_COUNT = 6;
/** Ornaments and stray dots are read as lines of isolated letters or symbols. */
const MEANINGFUL_TEXT = /\p{L}{2}|\p{Nd}|^[و&]$/u;

function hasNumber({ words, labels }: Row): boolean {
  return words.some(hasDigit) || decodeDigitsLine(labels).numbers.length > 0;
}

/** Returns the text of an image, with words from the script model and numbers from the digits model. */
export async function readWithTesseract(runTesseract: RunTesseract): Promise<string> {
  const page = await readWords(runTesseract);
  if (!page) return '';

  const wordLines = await rereadHeadings(runTesseract, page.lines);
  const rows = alignLines(wordLines, await readPage(runTesseract, 'digits', page.variables));

  const numericRows = rows
    .filter(hasNumber)
    .sort((a, b) => getMeanConfidence(b.labels) - getMeanConfidence(a.labels))
    .slice(0, MAX_NUMERIC_ROW_COUNT);
  const regions = numericRows.flatMap(({ box }) => LINE_PADDING_RATIOS.map((ratio) => padBox(box, ratio)));
  const alternatives = splitIntoChunks(
    await readLines(runTesseract, 'digits', regions),
    LINE_PADDING_RATIOS.length,
  );

  return rows
    .map((row) => {
      const labelLines = [row.labels, ...(alternatives[numericRows.indexOf(row)] ?? [])];
      return mergeLine(row.words, selectReading(labelLines.map(decodeDigitsLine)));
    })
    .filter((text) => MEANINGFUL_TEXT.test(text))
    .join('\n');
}
