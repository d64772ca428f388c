import { isConfident, type OcrLine } from './OcrWord';
import { readPage } from './tesseractPasses';
import type { RunTesseract } from './TesseractRequest';
import { FALLBACK_PAGE_VARIABLES, PAGE_VARIABLES, type TesseractVariables } from './tesseractVariables';

/** An invitation has more words than this, so fewer indicate that thresholding or layout failed. */
const MIN_CONFIDENT_WORD_COUNT = 8;

function countConfidentWords(lines: OcrLine[]): number {
  return lines.flat().filter((word) => word.text.length > 1 && isConfident(word)).length;
}

/** Reads the page with the script model. Returns its lines and the variables that found them. */
export async function readWords(
  runTesseract: RunTesseract,
): Promise<{ lines: OcrLine[]; variables: TesseractVariables }> {
  const lines = await readPage(runTesseract, 'Arabic', PAGE_VARIABLES);
  if (countConfidentWords(lines) < MIN_CONFIDENT_WORD_COUNT) {
    const fallbackLines = await readPage(runTesseract, 'Arabic', FALLBACK_PAGE_VARIABLES);
    if (countConfidentWords(fallbackLines) > countConfidentWords(lines)) {
      return { lines: fallbackLines, variables: FALLBACK_PAGE_VARIABLES };
    }
  }
  return { lines, variables: PAGE_VARIABLES };
}
