import { extractVenueMapUrl } from './extractVenueMapUrl';

describe('extractVenueMapUrl', () => {
  it.each([
    [
      'prefers a map service',
      'https://rsvp.example/1 https://waze.com/ul/h1',
      'https://waze.com/ul/h1',
      false,
    ],
    ['adds a missing scheme', 'حياكم (maps.app.goo.gl/Ab12)', 'https://maps.app.goo.gl/Ab12', false],
    ['flags a short link labelled as the location', 'الموقع: https://bit.ly/x1', 'https://bit.ly/x1', true],
    ['ignores another link', 'لتأكيد الحضور https://rsvp.example/1', null, false],
    ['flags a link past the limit', `https://maps.app.goo.gl/${'a'.repeat(2000)}`, null, true],
  ])('%s', (_, text, value, isUncertain) => {
    expect(extractVenueMapUrl(text)).toEqual({ value, isUncertain });
  });
});
