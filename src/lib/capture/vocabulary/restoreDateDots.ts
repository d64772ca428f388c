const DAY = '[١٢][٠-٩]|٣[٠١]|٠?[١-٩]';
const MONTH = '١[٠-٢]|٠?[١-٩]';
const YEAR = '(?:١٤[٤٥]|٢٠[٢٣])[٠-٩]';
const DOT = '[.٠]';

/** A number that begins with ٠٥٠ is a mobile number instead. */
const DOTTED_DATE_PATTERNS = [
  [DAY, MONTH, YEAR],
  [YEAR, MONTH, DAY],
].map((parts) => new RegExp(`(?<![٠-٩+])(?!٠٥٠)${parts.map((part) => `(${part})`).join(DOT)}(?![٠-٩])`, 'g'));

/** OCR reads a dot as the zero ٠; this turns ٢٠٢٧٠١٢٠١٥ back into a date. The length of `text` is unchanged. */
export function restoreDateDots(text: string): string {
  return DOTTED_DATE_PATTERNS.reduce((result, pattern) => result.replace(pattern, '$1.$2.$3'), text);
}
