import { LINK_PATTERN } from '../../../src/lib/capture/vocabulary/linkPattern';
import { MAX_URL_LENGTH } from '../../../src/lib/event/Event';
import { extractMapUrl } from '../../../src/lib/event/extractMapUrl';
import { normalizeText } from '../../../src/lib/text/normalizeText';
import { type Extraction, NO_VALUE } from '../Extraction';

const MAP_SERVICE =
  /\bmaps?\b|waze\.com|g\.co\/kgs|g\.page|share\.google|openstreetmap|what3words|w3w\.co|makani/i;
const LOCATION_LABEL = /(?:موقع|لوكيشن|خريطه|مكان|عنوان|قاعه|location|map|directions|venue|📍)[^\p{L}]*$/u;
const LABEL_SEARCH_LENGTH = 30;

function hasLocationLabel(text: string, linkOffset: number): boolean {
  return LOCATION_LABEL.test(
    normalizeText(text.slice(Math.max(0, linkOffset - LABEL_SEARCH_LENGTH), linkOffset)),
  );
}

/** Returns the first link to a map service or, as a guess, another link that is labelled as the location. */
export function extractVenueMapUrl(text: string): Extraction<string | null> {
  const links = [...text.matchAll(LINK_PATTERN)];
  const mapLink = links.find((link) => MAP_SERVICE.test(link[0]));
  const link = mapLink ?? links.find(({ index }) => hasLocationLabel(text, index));
  const url = link ? extractMapUrl(link[0]) : null;
  if (url === null) return NO_VALUE;
  return url.length > MAX_URL_LENGTH
    ? { value: null, isUncertain: true }
    : { value: url, isUncertain: !mapLink };
}
