/** Tesseract configuration variables; `tesseract --print-parameters` describes them. */
export type TesseractVariables = Record<string, string>;

const SINGLE_BLOCK_VARIABLES = {
  tessedit_pageseg_mode: '6',
  // The noise filters discard Arabic words and lines that have many dots.
  textord_noise_rejrows: '0',
  textord_noise_rejwords: '0',
};

export const PAGE_VARIABLES: TesseractVariables = {
  ...SINGLE_BLOCK_VARIABLES,
  // Sauvola's local threshold also finds the text of a dark card between black margins.
  thresholding_method: '2',
  thresholding_window_size: '0.8',
  thresholding_kfactor: '0.25',
  // Keeps the dots above and below a line from forming lines of their own.
  textord_min_linesize: '2',
  // The image is already dark on light, so reading uncertain lines again inverted only doubles their time.
  tessedit_do_invert: '0',
};

/** Tesseract's defaults. The line size is global to the process, so it has to be reset explicitly. */
export const FALLBACK_PAGE_VARIABLES: TesseractVariables = {
  ...SINGLE_BLOCK_VARIABLES,
  thresholding_method: '0',
  textord_min_linesize: '1.25',
};

/** One line, without layout analysis. */
export const LINE_VARIABLES: TesseractVariables = { tessedit_pageseg_mode: '13', tessedit_do_invert: '0' };
