export const NUMERAL_STYLES = ['arabicIndic', 'latin'] as const;
export type NumeralStyle = (typeof NUMERAL_STYLES)[number];

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

/** Replaces Arabic-Indic and Persian digits with ASCII digits. The length of `text` is unchanged. */
export function toLatinDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, (digit) => String(ARABIC_INDIC_DIGITS.indexOf(digit)))
    .replace(/[۰-۹]/g, (digit) => String(PERSIAN_DIGITS.indexOf(digit)));
}

/** Writes the ASCII digits of `value` in the style `numerals`. */
export function formatDigits(value: string | number, numerals: NumeralStyle): string {
  const text = String(value);
  return numerals === 'latin' ? text : text.replace(/[0-9]/g, (digit) => ARABIC_INDIC_DIGITS[Number(digit)]);
}
