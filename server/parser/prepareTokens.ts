import { redactSensitiveNumbers } from '../../src/lib/capture/redactSensitiveNumbers';
import { LINK_PATTERN } from '../../src/lib/capture/vocabulary/linkPattern';
import { type Token, tokenizeText } from '../../src/lib/capture/vocabulary/tokenizeText';
import { MASK_CHARACTER } from './tokens';

const TIMESTAMP_CHARACTER = '[\\p{Nd}\\p{Cf}\\p{Zs}/.,،:apmصم-]';
const CLOCK = '\\p{Nd}:\\p{Nd}{2}';
const TIMESTAMP = `${TIMESTAMP_CHARACTER}{0,24}${CLOCK}${TIMESTAMP_CHARACTER}{0,24}`;
const SENDER = '[^:\\n]{0,40}[^:\\n\\p{Nd}]:';

/** The prefix of a copied WhatsApp message: "[date, time] sender:" or "date, time - sender:". */
const MESSAGE_HEADER = new RegExp(
  `^\\p{Cf}?(?:\\[${TIMESTAMP}\\](?:${SENDER})?|[\\p{Nd}\\p{Cf}/.]{6,14}[,،] ${TIMESTAMP} - ${SENDER})`,
  'gimu',
);

/** Tokenises `rawText` without the links, message headers and long numbers that could be read as a date. */
export function prepareTokens(rawText: string): Token[] {
  return tokenizeText(
    redactSensitiveNumbers(rawText).replace(LINK_PATTERN, MASK_CHARACTER).replace(MESSAGE_HEADER, ''),
  );
}
