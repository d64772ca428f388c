/** Wraps `text` in FSI and PDI, so that its direction does not reorder the surrounding sentence. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Wraps `text` in LRO and PDF. Groups of Arabic-Indic digits would otherwise be ordered from the right. */
export function forceLeftToRight(text: string): string {
  return `\u202D${text}\u202C`;
}

export function hasArabicLetter(text: string): boolean {
  return /[\u0621-\u064A]/.test(text);
}
