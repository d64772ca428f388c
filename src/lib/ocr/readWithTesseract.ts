import { MAX_IMAGE_SIZE, type RunTesseract } from './TesseractRequest';

const WHOLE_IMAGE = { x0: 0, y0: 0, x1: MAX_IMAGE_SIZE.width, y1: MAX_IMAGE_SIZE.height };
const SINGLE_BLOCK = { tessedit_pageseg_mode: '6' };

/** Returns the text of the image that `runTesseract` reads. */
export async function readWithTesseract(runTesseract: RunTesseract): Promise<string> {
  const [lines] = await runTesseract({ model: 'Arabic', variables: SINGLE_BLOCK, regions: [WHOLE_IMAGE] });
  return lines.map((words) => words.map(({ text }) => text).join(' ')).join('\n');
}
