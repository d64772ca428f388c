import {
  createPhraseSet,
  matchPhrase,
  scanTokens,
  type Span,
} from '../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../src/lib/capture/vocabulary/tokenizeText';
import { MAX_NOTES_LENGTH } from '../../src/lib/event/Event';
import { getKey, getKind, joinTokens, skipSymbols, skipWhile } from './tokens';

/** Wording of the instructions that a guest needs on the day. */
const INSTRUCTION_PHRASES = createPhraseSet(
  `يمنع, تمنع, ممنوع, عدم, نعتذر عن, جنة الأطفال, بدون أطفال, الدعوة شخصية, الدعوة خاصة, للرجال فقط,
   للنساء فقط, للسيدات فقط, إبراز, إحضار, اللبس, الزي, dress code, ladies only, women only, men only,
   adults only, no children, no kids, no photos, no photography, no gifts, no cameras`,
  ['و'],
);
const SENTENCE_ENDS = ['.', '!', '·', '•', '|'];
/** An instruction begins at its key phrase if more tokens than this precede the phrase in its sentence. */
const MAX_LEAD_IN_LENGTH = 4;
const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Modifier}*\ufffc]/gu;

function readInstruction(tokens: Token[], index: number): Span | null {
  if (!matchPhrase(tokens, index, INSTRUCTION_PHRASES)) return null;
  const isInSentence = (candidate: number): boolean =>
    getKind(tokens, candidate) !== 'lineBreak' && !SENTENCE_ENDS.includes(getKey(tokens, candidate));
  const sentenceStart = skipSymbols(tokens, skipWhile(index, -1, isInSentence) + 1);
  return {
    start: index - sentenceStart > MAX_LEAD_IN_LENGTH ? index : sentenceStart,
    end: skipSymbols(tokens, skipWhile(index, 1, isInSentence) - 1, -1) + 1,
  };
}

/** Returns `prayerTimes` and the instructions to guests, one on each line. */
export function extractNotes(tokens: Token[], prayerTimes: Span[]): string {
  const spans = [...prayerTimes, ...scanTokens(tokens, (index) => readInstruction(tokens, index))];
  const lines = new Set(spans.map((span) => joinTokens(tokens, span).replace(EMOJI, '')));
  return [...lines].join('\n').slice(0, MAX_NOTES_LENGTH);
}
