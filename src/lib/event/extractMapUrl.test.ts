import { extractMapUrl } from './extractMapUrl';

describe('extractMapUrl', () => {
  it.each([
    'https://maps.app.goo.gl/Ab12',
    'maps.app.goo.gl/Ab12',
    'https://maps.app.goo.gl/Ab12📍',
    '*https://maps.app.goo.gl/Ab12*',
    '“https://maps.app.goo.gl/Ab12”',
    'St.Regis maps.app.goo.gl/Ab12',
    'HTTPS://maps.app.goo.gl/Ab١٢',
    'موقع القاعة:https://maps.app.goo.gl/Ab12، حياكم',
    '\u200f(https://maps.app.goo.gl/Ab12).\r\n',
  ])('cleans %j', (text) => {
    expect(extractMapUrl(text)).toBe('https://maps.app.goo.gl/Ab12');
  });

  it.each(['', 'قاعة الريم', 'javascript:alert(1)', 'file:///etc/hosts', 'name@example.com'])(
    'finds no link in %j',
    (text) => {
      expect(extractMapUrl(text)).toBeNull();
    },
  );
});
