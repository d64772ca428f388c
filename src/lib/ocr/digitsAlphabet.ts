/**
 * The digits model reads left to right and writes one ASCII label for each character, so that Tesseract
 * applies no bidi reordering. The two strings correspond by index.
 */
const CHARACTERS = ['0123456789/-:.,', '٠١٢٣٤٥٦٧٨٩', 'ابتثجحخدذرزسشصضطظعغفقكلمنه', 'ويء'].join('');
const LABELS = ['0123456789/-:.,', 'ABCDEFGHIJ', 'abcdefghijklmnopqrstuvwxyz', 'KLM'].join('');

/** Other characters only have to differ from digits, so characters of similar shape share a label. */
const SHAPE_CLASSES = [
  { label: ',', pattern: /،/ },
  { label: 'P', pattern: /[A-Z]/ },
  { label: 'Q', pattern: /[bdfhiklt]/ },
  { label: 'R', pattern: /[gjpqy]/ },
  { label: 'S', pattern: /[aceo]/ },
  { label: 'T', pattern: /[a-z]/ },
];
const SYMBOL_LABEL = '*';

export const DIGITS_MODEL_LABELS = [...LABELS, ...SHAPE_CLASSES.map(({ label }) => label), SYMBOL_LABEL];

export function encodeLabels(text: string): string {
  return text.replace(
    /\S/g,
    (character) =>
      LABELS[CHARACTERS.indexOf(character)] ??
      SHAPE_CLASSES.find(({ pattern }) => pattern.test(character))?.label ??
      SYMBOL_LABEL,
  );
}

/** Returns the characters in visual order. The label of a shape class is unchanged. */
export function decodeLabels(labels: string): string {
  return labels.replace(/\S/g, (label) => CHARACTERS[LABELS.indexOf(label)] ?? label);
}
