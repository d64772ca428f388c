import { OCCASION_TYPES } from '@/lib/event/Event';

import { type ColorName, THEMES } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS: ColorName[] = ['text', 'textMuted', 'accent', 'danger', 'warning', 'success'];
const BACKGROUND_COLORS: ColorName[] = [
  'background',
  'surface',
  'selectedBackground',
  'warningSurface',
  'dangerSurface',
];
const COLOR_PAIRS: ColorName[][] = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUND_COLORS.map((background) => [text, background])),
  ['onPrimary', 'primary'],
  ['onPrimary', 'conflictBadge'],
];

describe.each(Object.values(THEMES))(
  '$colorScheme theme contrast',
  ({ colors, occasionColors, densityColors }) => {
    it.each(densityColors)('is sufficient for text on the density colour %s', (background) => {
      expect(getContrastRatio(colors.onGold, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(COLOR_PAIRS)('is sufficient for %s on %s', (text, background) => {
      expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    describe.each(OCCASION_TYPES)('%s', (occasionType) => {
      const { card, tint, surface } = occasionColors[occasionType];

      it.each(['onPrimary', 'cardAccent', 'cardTextMuted'] as const)(
        'is sufficient for %s on the card',
        (text) => {
          expect(getContrastRatio(colors[text], card)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
        },
      );

      it('is sufficient for the tint on its surface', () => {
        expect(getContrastRatio(tint, surface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      });
    });
  },
);
