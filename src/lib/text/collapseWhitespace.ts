const VISIBLE_CHARACTER = /[^\p{Cf}]/u;

/** Returns the whitespace-separated words of `text`, without those that hold only format characters. */
export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => VISIBLE_CHARACTER.test(word));
}

/** Trims `text` and reduces each run of whitespace to one space. */
export function collapseWhitespace(text: string): string {
  return splitWords(text).join(' ');
}
