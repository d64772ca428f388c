import * as ar from './ar';
import { createLocalizer } from './createLocalizer';
import * as en from './en';

const arabic = createLocalizer({ locale: 'ar', numerals: null });
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listKeys(translations: object): string[] {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string' ? [name] : listKeys(value).map((key) => `${name}.${key}`),
  );
}

describe('translations', () => {
  it('have the same keys in both languages', () => {
    const getBaseKeys = (translations: object) =>
      new Set(listKeys(translations).map((key) => key.replace(PLURAL_SUFFIX, '')));

    expect(getBaseKeys(ar)).toEqual(getBaseKeys(en));
  });

  it('have every Arabic plural form', () => {
    const keys = listKeys(ar);
    const expectedKeys = keys
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) =>
        ['_one', '_two', '_few', '_many'].map((suffix) => key.replace(PLURAL_SUFFIX, suffix)),
      );

    expect(keys).toEqual(expect.arrayContaining(expectedKeys));
  });
});

describe('createLocalizer', () => {
  it.each([
    [1, 'دعوة واحدة'],
    [2, 'دعوتان'],
    [3, '٣ دعوات'],
    [11, '١١ دعوة'],
  ])('selects the Arabic plural for %i', (count, expectedText) => {
    expect(arabic.t('event.count', { count })).toBe(expectedText);
  });

  it.each([
    ['ar', null, 'الخميس ١٤ يناير ٢٠٢٧'],
    ['ar', 'latin', 'الخميس 14 يناير 2027'],
    ['en', null, 'Thursday 14 January 2027'],
    ['en', 'arabicIndic', 'Thursday ١٤ January ٢٠٢٧'],
  ] as const)('formats a date for %s with numerals %s', (locale, numerals, expectedText) => {
    expect(createLocalizer({ locale, numerals }).formatFullDate('2027-01-14')).toBe(expectedText);
  });

  it.each([
    ['00:05', '١٢:٠٥\u00a0ص'],
    ['12:00', '١٢:٠٠\u00a0م'],
    ['21:30', '٩:٣٠\u00a0م'],
  ])('formats %s on the 12-hour clock', (time, expectedText) => {
    expect(arabic.formatTime(time)).toBe(expectedText);
  });

  it.each([
    ['2027-01-12', '20:00', 'الليلة'],
    ['2027-01-12', '13:00', 'اليوم'],
    ['2027-01-13', '20:00', 'غدًا'],
    ['2027-01-14', null, 'بعد يومين'],
    ['2027-01-11', null, 'أمس'],
  ])('names %s at %s relative to today', (date, startTime, expectedText) => {
    expect(arabic.formatRelativeDay(date, '2027-01-12', startTime)).toBe(expectedText);
  });

  it('does not interpret placeholders in the text of a user', () => {
    expect(arabic.t('form.removeHost', { name: '$t(common.save) {{name}} $&' })).toBe(
      'احذف \u2068$t(common.save) {{name}} $&\u2069',
    );
  });
});
