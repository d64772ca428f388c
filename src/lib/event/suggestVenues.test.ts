import { buildEvents } from '@test/factories/buildEvent';

import { collectVenues, selectMapUrl, suggestVenues } from './suggestVenues';

const HALL_URL = 'https://maps.example.com/hall';
const VENUES = collectVenues(
  buildEvents(
    { venueName: 'قاعه الريم', venueMapUrl: HALL_URL, updatedAt: 1 },
    { venueName: 'قصر النخيل', updatedAt: 2 },
    { venueName: 'قاعة الريم', updatedAt: 3 },
  ),
);
const [HALL, PALACE] = VENUES;

describe('venue suggestions', () => {
  it('merges spellings into the latest name with the latest known link', () => {
    expect(VENUES).toMatchObject([
      { name: 'قاعة الريم', mapUrl: HALL_URL },
      { name: 'قصر النخيل', mapUrl: null },
    ]);
  });

  it('suggests the venues that contain the typed text', () => {
    expect(suggestVenues(VENUES, { name: 'النخ', mapUrl: '' })).toEqual([PALACE]);
  });

  it('does not suggest what the form already holds', () => {
    expect(suggestVenues(VENUES, { name: 'قاعة الريم', mapUrl: HALL_URL })).toEqual([]);
  });

  it('keeps a link that the user typed', () => {
    expect(selectMapUrl(HALL, 'https://maps.example.com/gate', VENUES)).toBe('https://maps.example.com/gate');
  });

  it('drops the link of a different venue', () => {
    expect(selectMapUrl(PALACE, HALL_URL, VENUES)).toBe('');
  });
});
