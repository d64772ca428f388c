import { buildWord } from './__fixtures__/buildWord';
import type { OcrLine } from './OcrWord';
import { readWithTesseract } from './readWithTesseract';
import type { RunTesseract, TesseractModel } from './TesseractRequest';
import {
  FALLBACK_PAGE_VARIABLES,
  LINE_VARIABLES,
  PAGE_VARIABLES,
  type TesseractVariables,
} from './tesseractVariables';

/** Returns `lines` for each region of a matching request, and no lines for any other request. */
function createFakeTesseract(
  ...responses: [TesseractModel, TesseractVariables, lines: OcrLine[]][]
): RunTesseract {
  return async (request) => {
    const response = responses.find(
      ([model, variables]) => model === request.model && variables === request.variables,
    );
    return request.regions.map(() => response?.[2] ?? []);
  };
}

it('returns an empty text for an image without words', async () => {
  expect(await readWithTesseract(createFakeTesseract())).toBe('');
});

it('inserts a line that only the digits model found at its vertical position', async () => {
  const runTesseract = createFakeTesseract(
    [
      'Arabic',
      PAGE_VARIABLES,
      [[buildWord('دعوة', [0, 90], 90, 0)], [buildWord('الرياض', [0, 90], 90, 200)]],
    ],
    ['digits', PAGE_VARIABLES, [[buildWord('CACH/B/CB', [0, 180], 90, 100)]]],
  );

  expect(await readWithTesseract(runTesseract)).toBe('دعوة\n٢٠٢٧/١/٢١\nالرياض');
});

it('corrects a number by reading its line again', async () => {
  const runTesseract = createFakeTesseract(
    ['Arabic', PAGE_VARIABLES, [[buildWord('الساعة', [600, 700])]]],
    ['digits', PAGE_VARIABLES, [[buildWord('I:CA', [500, 580], 70)]]],
    ['digits', LINE_VARIABLES, [[buildWord('I:DA', [10, 90], 60, 10)]]],
  );

  expect(await readWithTesseract(runTesseract)).toBe('الساعة ٨:٣٠');
});

it.each([
  [85, 'مشعل'],
  [20, 'مسعل'],
])(
  'keeps the better reading of a heading whose second reading has confidence %d',
  async (confidence, expected) => {
    const runTesseract = createFakeTesseract(
      ['Arabic', PAGE_VARIABLES, [[buildWord('مسعل', [300, 400], 40)]]],
      ['Arabic', LINE_VARIABLES, [[buildWord('مشعل', [12, 112], confidence, 12)]]],
    );

    expect(await readWithTesseract(runTesseract)).toBe(expected);
  },
);

it('uses the fallback variables for both models when they find more words', async () => {
  const runTesseract = createFakeTesseract(
    ['Arabic', FALLBACK_PAGE_VARIABLES, [[buildWord('الساعة', [300, 400])]]],
    ['digits', FALLBACK_PAGE_VARIABLES, [[buildWord('J', [260, 280])]]],
  );

  expect(await readWithTesseract(runTesseract)).toBe('الساعة ٩');
});

it('returns an empty text for hundreds of uncertain words', async () => {
  const lines = Array.from({ length: 200 }, (_, index) => [buildWord('EE', [0, 400], 20, 50 * index)]);

  expect(await readWithTesseract(createFakeTesseract(['Arabic', PAGE_VARIABLES, lines]))).toBe('');
});

it('omits a line with only a stray symbol, but not a conjunction between two names', async () => {
  const lines = ['|', 'خالد', '&', 'ريم'].map((text, index) => [buildWord(text, [0, 90], 90, 50 * index)]);

  expect(await readWithTesseract(createFakeTesseract(['Arabic', PAGE_VARIABLES, lines]))).toBe(
    'خالد\n&\nريم',
  );
});
