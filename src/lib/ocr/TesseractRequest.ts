import type { Box } from './Box';
import type { OcrLine } from './OcrWord';

/** The base names of the bundled `.traineddata` files. */
export const TESSERACT_MODELS = ['Arabic'] as const;
export type TesseractModel = (typeof TESSERACT_MODELS)[number];

/** A larger image is scaled down to fit, which bounds time and memory. */
export const MAX_IMAGE_SIZE = { width: 1600, height: 3200 };

export interface TesseractRequest {
  model: TesseractModel;
  /** Tesseract configuration variables, such as `tessedit_pageseg_mode`. */
  variables: Record<string, string>;
  /** Each region is clipped to the image and recognised separately. */
  regions: Box[];
}

/** Runs Tesseract on one image and returns the lines of each region, in the order of `request.regions`. */
export type RunTesseract = (request: TesseractRequest) => Promise<OcrLine[][]>;
