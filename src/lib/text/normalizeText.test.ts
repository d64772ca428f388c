import { normalizeText } from './normalizeText';

describe('normalizeText', () => {
  it.each([
    ['أَبُو إبراهيم آل', 'ابو ابراهيم ال'],
    ['عقيـــقة', 'عقيقه'],
    ['مصطفى علی کريم', 'مصطفي علي كريم'],
    ['ﺯﻭﺍﺝ', 'زواج'],
    ['\u200f١۴4٨', '1448'],
    ['Café', 'cafe'],
  ])('maps %s to %s', (text, expectedKey) => {
    expect(normalizeText(text)).toBe(expectedKey);
  });
});
