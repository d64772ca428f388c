import type { ParsedInvitation } from '../../src/lib/api/schemas';
import { tokenizeText } from '../../src/lib/capture/vocabulary/tokenizeText';
import type { LocalDate } from '../../src/lib/date/localDate';
import { extractOccasionType } from './extractOccasionType';
import { extractVenueMapUrl } from './extractVenueMapUrl';

interface ParserInput {
  rawText: string;
  /** The day of capture, against which relative and year-less dates are resolved. */
  referenceDate: LocalDate;
  isOcrText?: boolean;
}

/** Reads the occasion and the map link. The other fields have no extractor yet. */
export function parseInvitation({ rawText }: ParserInput): ParsedInvitation {
  return {
    occasionType: extractOccasionType(tokenizeText(rawText)).value,
    subjectName: null,
    hosts: [],
    venueName: null,
    venueMapUrl: extractVenueMapUrl(rawText).value,
    date: null,
    startTime: null,
    endTime: null,
    notes: '',
    uncertainFields: ['date'],
  };
}
