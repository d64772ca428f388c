import { redactSensitiveNumbers } from './redactSensitiveNumbers';

describe('redactSensitiveNumbers', () => {
  it.each([' ـ ', '—', '_', '٫'])('keeps a date whose separator is %j', (separator) => {
    const date = ['١٧', '١١', '١٤٤٨'].join(separator);

    expect(redactSensitiveNumbers(date)).toBe(date);
  });

  it.each([
    '0550001234',
    '٠٥٥٠٠٠١٢٣٤',
    '۰۵۵ ۰۰۰ ۱۲۳۴',
    '+966 55 000 1234',
    '00971-50-000-1234',
    '(011) 400 0123',
    '055.000.1234',
    '055ـ000ـ1234',
    '٠٥٥٫٠٠٠٫١٢٣٤',
    '055—000—1234',
    '055_000_1234',
    'wa.me/966550001234',
    'https://api.whatsapp.com/send?phone=966550001234',
    '9900 0123',
    '99 00 01 23',
    '99-00-01-23',
    '0 5 5 0 0 0 1 2 3 4',
    '055\u00a0000\u200f 1234',
    '050 12 12 2027',
    '+965 22 11 2027',
    '4111 1111 1111 1111',
    '4111-1111-1111-1111',
    '3782 822463 10005',
    'SA0380000000608010167519',
    'sa03 8000 0000 6080 1016 7519',
    'KW81 CBKU 0000 0000 0000 1234 5601 01',
    'QA58DOHB00001234567890ABCDEFG',
  ])('removes %j', (number) => {
    expect(redactSensitiveNumbers(`رقم ${number} فقط`)).toBe('رقم  فقط');
  });

  it.each([
    ['055 000 1234/5', '/5'],
    ['99 00 01 56 / 66 00 01 23', ' / '],
  ])('does not take the slash in %j for a date', (text, expectedText) => {
    expect(redactSensitiveNumbers(text)).toBe(expectedText);
  });

  it.each([
    '2027-02-05',
    '05-02-2027',
    '٢٨ . ٨ . ١٤٤٨',
    '2027 . 02 . 05 | 1448 . 08 . 28',
    '28/8/1448 - 5/2/2027',
    '05 02 2027',
    '5-2-2027 20:30',
    '7.30 - 10.30',
    '1447-1448',
    '٢٠٢٧٠١٢٠١٥',
    'https://maps.google.com/?q=24.7136123,46.6753456&cid=12345678901',
  ])('keeps %j', (text) => {
    expect(redactSensitiveNumbers(text)).toBe(text);
  });

  it.each([
    ['5/2/2027 0550001234', '5/2/2027 '],
    ['5 فبراير 2027 0550001234', '5 فبراير 2027 '],
    ['5 فبراير 2027 - 0550001234', '5 فبراير 2027 '],
    ['0550001234 8 مساءً', ' 8 مساءً'],
    ['0550001234 8:30', ' 8:30'],
    ['0550001234 5-2-2027', ' 5-2-2027'],
    ['055 000 1234 / 055 000 1235', ' / '],
  ])('removes only the phone numbers from %j', (text, expectedText) => {
    expect(redactSensitiveNumbers(text)).toBe(expectedText);
  });
});
