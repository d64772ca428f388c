import { toLatinDigits } from '../text/digits';

function isTime(hour: string, minute: string): boolean {
  return /^(0?[1-9]|1\d|2[0-3]):[0-5]\d$/.test(toLatinDigits(`${hour}:${minute}`));
}

/**
 * Converts a number in Arabic text from visual to logical order. The bidi algorithm lays out the fields
 * around a hyphen or a spaced separator from right to left, and those around any other from left to right.
 */
export function toLogicalOrder(visualText: string): string {
  // Designers often type a spaced time backwards so that it looks right, so its order is inferred.
  const text = visualText.replace(/(\p{Nd}+)(?: : ?|: )(\p{Nd}+)/gu, (_, first: string, second: string) =>
    !isTime(first, second) && isTime(second, first) ? `${second}:${first}` : `${first}:${second}`,
  );
  if (!/[ -]/.test(text)) return text;

  // A narrow space is often missed, so one space marks every occurrence of the separator as spaced.
  const separator = ['-', '/'].find((candidate) => text.includes(candidate)) ?? '.';
  return text
    .split(separator)
    .map((field) => toLogicalOrder(field.trim()))
    .reverse()
    .join(text.includes(' ') ? ` ${separator} ` : separator);
}
