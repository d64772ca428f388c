/** Wraps `text` in FSI and PDI, so that its direction does not reorder the surrounding sentence. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
