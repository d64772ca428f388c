import { isConfident, type OcrLine } from './OcrWord';
import { readPage } from './tesseractPasses';
import type { RunTesseract } from './TesseractRequest';
import { FALLBACK_PAGE_VARIABLES, PAGE_VARIABLES, type TesseractVariables } from './tesseractVariables';

/** An invitation has more words than this, so fewer indicate that thresholding or layout failed. */
const MIN_CONFIDENT_WORD_COUNT = 8;
/** Tesseract finds hundreds of uncertain words in the texture of a photograph. */
const MAX_UNCERTAIN_WORD_COUNT = 120;

interface PageReading {
  lines: OcrLine[];
  /** The variables that produced `lines`. */
  variables: TesseractVariables;
  confidentWordCount: number;
}

async function readScriptPage(
  runTesseract: RunTesseract,
  variables: TesseractVariables,
): Promise<PageReading> {
  const lines = await readPage(runTesseract, 'Arabic', variables);
  const confidentWords = lines.flat().filter((word) => word.text.length > 1 && isConfident(word));
  return { lines, variables, confidentWordCount: confidentWords.length };
}

/** Reads the page with the script model. Returns null if the image shows texture instead of text. */
export async function readWords(runTesseract: RunTesseract): Promise<PageReading | null> {
  const primary = await readScriptPage(runTesseract, PAGE_VARIABLES);
  if (primary.confidentWordCount >= MIN_CONFIDENT_WORD_COUNT) return primary;

  const fallback = await readScriptPage(runTesseract, FALLBACK_PAGE_VARIABLES);
  const best = fallback.confidentWordCount > primary.confidentWordCount ? fallback : primary;
  const isTexture =
    best.confidentWordCount < MIN_CONFIDENT_WORD_COUNT && best.lines.flat().length > MAX_UNCERTAIN_WORD_COUNT;
  return isTexture ? null : best;
}
