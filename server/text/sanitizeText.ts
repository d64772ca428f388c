import { collapseWhitespace } from '../../src/lib/text/collapseWhitespace';

/** PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding. */
const CONTROLS_AND_LONE_SURROGATES = /[\p{Cc}\p{Cs}]/gu;
/** These would reorder the text that is shown around the value. */
const BIDI_CONTROLS = /\p{Bidi_Control}/gu;
const LETTER = /\p{L}/u;

/** Returns `text` as one line that is safe to store and show, or null if it has no letter. */
export function sanitizeText(text: string): string | null {
  const line = collapseWhitespace(text.replace(CONTROLS_AND_LONE_SURROGATES, ' ').replace(BIDI_CONTROLS, ''));
  return LETTER.test(line) ? line : null;
}
