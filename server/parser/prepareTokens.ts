import { redactSensitiveNumbers } from '../../src/lib/capture/redactSensitiveNumbers';
import {
  createPhraseSet,
  matchPhrase,
  scanTokens,
  type Span,
} from '../../src/lib/capture/vocabulary/Lexicon';
import { LINK_PATTERN } from '../../src/lib/capture/vocabulary/linkPattern';
import { repairMisreadWords } from '../../src/lib/capture/vocabulary/repairMisreadWords';
import { restoreDateDots } from '../../src/lib/capture/vocabulary/restoreDateDots';
import { type Token, tokenizeText } from '../../src/lib/capture/vocabulary/tokenizeText';
import { getKind, MASK_CHARACTER, maskSpans, skipSeparators } from './tokens';

const TIMESTAMP_CHARACTER = '[\\p{Nd}\\p{Cf}\\p{Zs}/.,،:apmصم-]';
const CLOCK = '\\p{Nd}:\\p{Nd}{2}';
const TIMESTAMP = `${TIMESTAMP_CHARACTER}{0,24}${CLOCK}${TIMESTAMP_CHARACTER}{0,24}`;
const SENDER = '[^:\\n]{0,40}[^:\\n\\p{Nd}]:';

/** The prefix of a copied WhatsApp message: "[date, time] sender:" or "date, time - sender:". */
const MESSAGE_HEADER = new RegExp(
  `^\\p{Cf}?(?:\\[${TIMESTAMP}\\](?:${SENDER})?|[\\p{Nd}\\p{Cf}/.]{6,14}[,،] ${TIMESTAMP} - ${SENDER})`,
  'gimu',
);

/** The letter O in place of a zero, as in 2O27. */
const MISREAD_ZERO = /(?<=[0-9]:?O?)O(?![A-NP-Za-z])/g;

/** Right-to-left text can put the minutes first, as in ٣٠:٧. */
const REVERSED_CLOCK =
  /(?<![\p{Nd}:])(30|45|٣٠|٤٥|(?:00|15|٠٠|١٥)(?= ?: ?\p{Nd}(?!\p{Nd}))) ?: ?(\p{Nd}{1,2})(?![\p{Nd}:])/gu;

const COUNTDOWN_UNITS = ['يوم, أيام, days', 'ساعة, ساعات, hours', 'دقيقة, دقائق, minutes, mins'].map(
  (phraseList) => createPhraseSet(phraseList),
);

/** Reads the days, hours and minutes that a web invitation counts down. */
function readCountdown(tokens: Token[], start: number): Span | null {
  if (tokens[start].kind !== 'number') return null;
  let end = start;
  for (const units of COUNTDOWN_UNITS) {
    const index = end === start ? start : skipSeparators(tokens, end);
    const unit =
      getKind(tokens, index) === 'number' && matchPhrase(tokens, skipSeparators(tokens, index + 1), units);
    if (!unit) return null;
    end = unit.end;
  }
  return { start, end };
}

/** The OCR model covers the whole Arabic script, and writes Persian and Urdu forms of some letters. */
function toArabicLetters(text: string): string {
  return text.replace(/ی/g, 'ي').replace(/[کڪگ]/g, 'ك').replace(/[ھہۂ]/g, 'ه');
}

/** Tokenises `rawText` without the links, message headers and numbers that could be mistaken for a date. */
export function prepareTokens(rawText: string, isOcrText: boolean): Token[] {
  const text = redactSensitiveNumbers(isOcrText ? restoreDateDots(toArabicLetters(rawText)) : rawText)
    .replace(LINK_PATTERN, MASK_CHARACTER)
    .replace(MESSAGE_HEADER, '')
    .replace(MISREAD_ZERO, '0')
    .replace(REVERSED_CLOCK, '$2:$1');
  const tokens = repairMisreadWords(tokenizeText(text));
  return maskSpans(
    tokens,
    scanTokens(tokens, (index) => readCountdown(tokens, index)),
  );
}
