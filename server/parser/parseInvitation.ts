import { PARSED_FIELDS } from '../../src/lib/api/constants';
import type { ParsedInvitation } from '../../src/lib/api/schemas';
import { type Token, tokenizeText } from '../../src/lib/capture/vocabulary/tokenizeText';
import { MAX_HOST_COUNT, MAX_NAME_LENGTH, type OccasionType } from '../../src/lib/event/Event';
import { type DateOptions, extractDate } from './date/extractDate';
import { findDateMentions } from './date/findDateMentions';
import type { Extraction } from './Extraction';
import { extractNotes } from './extractNotes';
import { extractOccasionType } from './extractOccasionType';
import { extractHosts } from './names/extractHosts';
import { extractSubjectName } from './names/extractSubjectName';
import { hasPersonalWords } from './names/readName';
import { splitConjunctions } from './names/splitConjunctions';
import { prepareTokens } from './prepareTokens';
import { extractTimes } from './time/extractTimes';
import { findPrayerTimes } from './time/findPrayerTimes';
import { findTimeMentions } from './time/findTimeMentions';
import { maskSpans } from './tokens';
import { extractVenueMapUrl } from './venue/extractVenueMapUrl';
import { extractVenueName } from './venue/extractVenueName';

interface ParserInput extends DateOptions {
  rawText: string;
}

interface People {
  subjectName: Extraction<string | null>;
  hosts: Extraction<string[]>;
}

/** A name past the event form's limit is a misreading, so it is dropped and flagged rather than cut. */
function limitName(name: Extraction<string | null>): Extraction<string | null> {
  return name.value !== null && name.value.length > MAX_NAME_LENGTH
    ? { value: null, isUncertain: true }
    : name;
}

function extractPeople(tokens: Token[], occasionType: OccasionType | null, isOcrText: boolean): People {
  const nameTokens = splitConjunctions(tokens);
  const hosts = extractHosts(nameTokens);
  const hostNames = [...new Set(hosts.value.map(({ text }) => text))];
  const validNames = hostNames.filter((name) => name.length <= MAX_NAME_LENGTH).slice(0, MAX_HOST_COUNT);
  const subject = limitName(extractSubjectName(nameTokens, occasionType, hosts.value));
  // Cards set the subject in calligraphy, which OCR often misreads.
  const isMisread = isOcrText && subject.value !== null && !hasPersonalWords(tokenizeText(subject.value), 0);
  return {
    subjectName: { ...subject, isUncertain: subject.isUncertain || isMisread },
    hosts: { value: validNames, isUncertain: hosts.isUncertain || validNames.length < hostNames.length },
  };
}

/** Reads an invitation's fields. A field that the text does not state is null, and a guess is flagged. */
export function parseInvitation({
  rawText,
  referenceDate,
  isOcrText = false,
}: ParserInput): ParsedInvitation {
  const tokens = prepareTokens(rawText, isOcrText);

  // Each step hides what it has read, so that a number or a word is not read twice.
  const dateMentions = findDateMentions(tokens);
  const tokensWithoutDates = maskSpans(tokens, dateMentions);
  const timeMentions = findTimeMentions(tokensWithoutDates);
  const wordTokens = maskSpans(tokensWithoutDates, timeMentions);
  const prayerTimes = findPrayerTimes(wordTokens);

  const occasionType = extractOccasionType(wordTokens);
  const timeContext = {
    hasPrayerTime: prayerTimes.length > 0,
    occasionType: occasionType.value,
  };
  const fields = {
    occasionType,
    ...extractPeople(wordTokens, occasionType.value, isOcrText),
    venueName: limitName(extractVenueName(wordTokens)),
    venueMapUrl: extractVenueMapUrl(rawText),
    date: extractDate(tokens, dateMentions, { referenceDate, isOcrText }),
    ...extractTimes(tokensWithoutDates, timeMentions, timeContext),
  };
  return {
    occasionType: fields.occasionType.value,
    subjectName: fields.subjectName.value,
    hosts: fields.hosts.value,
    venueName: fields.venueName.value,
    venueMapUrl: fields.venueMapUrl.value,
    date: fields.date.value,
    startTime: fields.startTime.value,
    endTime: fields.endTime.value,
    notes: extractNotes(tokens, prayerTimes),
    uncertainFields: PARSED_FIELDS.filter((field) => fields[field].isUncertain),
  };
}
