import type { Box } from './Box';
import { cleanLine } from './cleanLine';
import type { OcrLine } from './OcrWord';
import { type RunTesseract, type TesseractModel, WHOLE_IMAGE } from './TesseractRequest';
import { LINE_VARIABLES, type TesseractVariables } from './tesseractVariables';

/** Finds and reads all lines of the image. */
export async function readPage(
  runTesseract: RunTesseract,
  model: TesseractModel,
  variables: TesseractVariables,
): Promise<OcrLine[]> {
  const [lines] = await runTesseract({ model, variables, regions: [WHOLE_IMAGE] });
  return lines.map(cleanLine).filter((line) => line.length > 0);
}

/** Reads one line in each of `regions`. The returned boxes are relative to the image. */
export async function readLines(
  runTesseract: RunTesseract,
  model: TesseractModel,
  regions: Box[],
): Promise<OcrLine[]> {
  if (regions.length === 0) return [];
  const results = await runTesseract({ model, variables: LINE_VARIABLES, regions });
  return regions.map(({ x0, y0 }, index) =>
    cleanLine(results[index].flat()).map(({ box, ...word }) => ({
      ...word,
      box: { x0: x0 + box.x0, y0: y0 + box.y0, x1: x0 + box.x1, y1: y0 + box.y1 },
    })),
  );
}
