import {
  DAY_PARTS,
  GREGORIAN_MONTHS,
  HIJRI_MONTHS,
  HOUR_MARKERS,
  RELATIVE_DAYS,
  WEEKDAYS,
} from './calendarWords';
import { CARD_PHRASES, WELCOME_PHRASES } from './filterPhrases';
import { INVITATION_VERBS, KINSHIP_WORDS, OPENING_VERBS } from './invitationPhrases';
import { isOneEditApart } from './isOneEditApart';
import { createPhraseSet, mergeLexicons } from './Lexicon';
import { OCCASION_PHRASES } from './occasionPhrases';
import { type Token, tokenizeText } from './tokenizeText';
import { VENUE_WORDS } from './venueWords';

interface RepairRule {
  keys: string[];
  /** A name can be one letter from a keyword, as فارس is from مارس, so a repair needs the keyword's context. */
  isExpected: (previousKey: string, nextKey: string) => boolean;
}

function listKeys(words: string): string[] {
  return tokenizeText(words)
    .filter(({ kind }) => kind === 'word')
    .map(({ key }) => key);
}

const DAY_NUMBER = /^[0-9]{1,2}$/;
const YEAR_NUMBER = /^[0-9]{3,5}$/;
const MONTH_ORDINAL_KEYS = listKeys('الأول الأولى الآخر الآخرة الثاني الثانية');
const WEEKDAY_CONTEXT_KEYS = listKeys('يوم بوم مساء');
const OCCASION_CONTEXT_KEYS = listKeys('حفل لحفل لحضور دعوة طعام بمناسبة');

const REPAIR_RULES: RepairRule[] = [
  { keys: listKeys('بدعوتكم دعوتكم لحضور يتشرف الموافق'), isExpected: () => true },
  {
    keys: listKeys(
      'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر محرم صفر رجب شعبان رمضان شوال',
    ),
    isExpected: (previousKey, nextKey) => DAY_NUMBER.test(previousKey) && YEAR_NUMBER.test(nextKey),
  },
  {
    keys: listKeys('فبراير أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'),
    isExpected: (previousKey) => DAY_NUMBER.test(previousKey),
  },
  {
    keys: listKeys('ربيع جمادى'),
    isExpected: (previousKey, nextKey) =>
      DAY_NUMBER.test(previousKey) && MONTH_ORDINAL_KEYS.includes(nextKey),
  },
  {
    keys: MONTH_ORDINAL_KEYS,
    isExpected: (previousKey) => previousKey === 'ربيع' || previousKey === 'جمادي',
  },
  {
    keys: listKeys('القعدة الحجة'),
    isExpected: (previousKey) => previousKey === 'ذو' || previousKey === 'ذي',
  },
  { keys: listKeys('ذو'), isExpected: (_, nextKey) => nextKey === 'القعده' || nextKey === 'الحجه' },
  {
    keys: listKeys('الأحد الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت'),
    isExpected: (previousKey, nextKey) =>
      WEEKDAY_CONTEXT_KEYS.includes(previousKey) || (previousKey === '\n' && /^[0-9]/.test(nextKey)),
  },
  {
    keys: listKeys('زواج زفاف خطوبة عقيقة تخرج العشاء عشاء'),
    isExpected: (previousKey) => OCCASION_CONTEXT_KEYS.includes(previousKey),
  },
  { keys: listKeys('المغرب العشاء العصر'), isExpected: (previousKey) => previousKey === 'صلاه' },
  { keys: listKeys('المكان'), isExpected: (_, nextKey) => nextKey === ':' },
  { keys: listKeys('قران'), isExpected: (previousKey) => previousKey === 'عقد' },
  { keys: listKeys('عقد'), isExpected: (_, nextKey) => nextKey === 'قران' },
  { keys: listKeys('الساعة'), isExpected: (_, nextKey) => DAY_NUMBER.test(nextKey) },
  {
    keys: listKeys('مساء صباحا ظهرا'),
    isExpected: (previousKey, nextKey) => DAY_NUMBER.test(previousKey) && nextKey === '\n',
  },
];

const CORRECT_WORDS = mergeLexicons([
  GREGORIAN_MONTHS,
  HIJRI_MONTHS,
  WEEKDAYS,
  RELATIVE_DAYS,
  HOUR_MARKERS,
  DAY_PARTS,
  OCCASION_PHRASES,
  OPENING_VERBS,
  INVITATION_VERBS,
  KINSHIP_WORDS,
  WELCOME_PHRASES,
  CARD_PHRASES,
  VENUE_WORDS,
  createPhraseSet(
    'حضور, لحضور, الحضور, بحضور, وحضور, للحضور, دعواتكم, بدعواتكم, يتصرف, الموافقة, المرافق, الجامعة, الجمعية, السابعة, عشان',
  ),
]);

/** Words that OCR joins by dropping the space between them. */
const JOINABLE_KEYS = new Set(
  listKeys(`يتشرف بدعوتكم دعوتكم لحضور لحفل حفل زواج زفاف خطوبة تخرج عقيقة عقد قران ابنه نجله وذلك مساء
  يوم الموافق لتناول طعام العشاء في قاعة قصر الأحد الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت`),
);
const MIN_JOINED_LENGTH = 6;
const MAX_JOINABLE_LENGTH = 8;

function splitJoinedWords(token: Token): Token[] | null {
  if (token.key.length < MIN_JOINED_LENGTH) return null;
  for (let length = 2; length <= MAX_JOINABLE_LENGTH; length += 1) {
    if (JOINABLE_KEYS.has(token.key.slice(0, length)) && JOINABLE_KEYS.has(token.key.slice(length))) {
      return [
        { ...token, key: token.key.slice(0, length), text: token.text.slice(0, length) },
        { ...token, key: token.key.slice(length), text: token.text.slice(length), hasLeadingSpace: true },
      ];
    }
  }
  return null;
}

function findIntendedKey(key: string, previousKey: string, nextKey: string): string | null {
  for (const { keys, isExpected } of REPAIR_RULES) {
    const intendedKey =
      isExpected(previousKey, nextKey) &&
      !keys.includes(key) &&
      keys.find((candidate) => isOneEditApart(key, candidate));
    if (intendedKey) return intendedKey;
  }
  return null;
}

function repairWord(tokens: Token[], index: number): Token[] {
  const token = tokens[index];
  const key = findIntendedKey(token.key, tokens[index - 1]?.key ?? '\n', tokens[index + 1]?.key ?? '\n');
  return key === null ? (splitJoinedWords(token) ?? [token]) : [{ ...token, key, isRepaired: true }];
}

/** Corrects the keys of Arabic keywords that have one wrong letter or a missing space. Their `text` is kept. */
export function repairMisreadWords(tokens: Token[]): Token[] {
  const repairedTokens: Token[] = [];
  tokens.forEach((token, index) => {
    if (token.kind !== 'word' || token.key.length < 2 || CORRECT_WORDS.has(token.key))
      repairedTokens.push(token);
    else repairedTokens.push(...repairWord(tokens, index));
  });
  return repairedTokens;
}
