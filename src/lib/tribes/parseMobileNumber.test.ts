import { parseMobileNumber } from './parseMobileNumber';

describe('parseMobileNumber', () => {
  it.each([
    '0501234567',
    '501234567',
    '+966 50 123 4567',
    '00966-50-123-4567',
    '966501234567',
    '966501234567+',
    '+966 (0) 50 123 4567',
    '٠٥٠ ١٢٣ ۴۵67',
    '\u202a+966\u00a050\u2011123\u20114567\u202c',
  ])('reads %j as a Saudi number', (text) => {
    expect(parseMobileNumber(text, 'SA')).toBe('+966501234567');
  });

  it('reads a number of another Gulf country by its calling code', () => {
    expect(parseMobileNumber('+965 5001 2345', 'SA')).toBe('+96550012345');
  });

  it.each([
    ['a landline', '0112345678'],
    ['a short number', '05012345'],
    ['a number outside the Gulf', '+447400123456'],
    ['text', 'جوال'],
  ])('refuses %s', (_description, text) => {
    expect(parseMobileNumber(text, 'SA')).toBeNull();
  });
});
