import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { hasArabicLetter } from '@/lib/text/bidi';
import { type ColorName, MAX_FONT_SCALES, type TextVariant, TYPOGRAPHY } from '@/theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** For a cell that cannot grow: one line, which shrinks to fit, and a lower limit on the system's text size. */
  isCompact?: boolean;
}

const COMPACT_PROPS: TextProps = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_FONT_SCALES.compact,
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isCompact,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { direction } = useLocalizer();
  const colorStyles = useColorStyles();
  const isLatinSerif = variant in latinSerifStyles && !hasArabicLetter(String(textProps.children));

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES.default}
      {...(isCompact && COMPACT_PROPS)}
      {...textProps}
      style={[
        styles[variant],
        isLatinSerif && latinSerifStyles[variant],
        styles[direction],
        isCentered ? styles.centered : styles.start,
        colorStyles[color],
        style,
        isCompact && styles.compact,
      ]}
    />
  );
}

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

/** The serif line heights leave room for Arabic, which sets Latin lines too far apart. */
const latinSerifStyles: Partial<Record<TextVariant, TextStyle>> = StyleSheet.create({
  title: { lineHeight: 39 },
  cardTitle: { lineHeight: 33 },
  longCardTitle: { lineHeight: 27 },
  heading: { lineHeight: 31 },
});

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  rtl: { writingDirection: 'rtl' },
  ltr: { writingDirection: 'ltr' },
  // iOS aligns text to the start of the layout only when textAlign is 'left'; Android does so when it is unset.
  start: Platform.OS === 'ios' ? { textAlign: 'left' } : {},
  // iOS does not shrink a line height, so after a rounding error no size fits and the text becomes tiny.
  compact: Platform.OS === 'ios' ? { lineHeight: undefined } : {},
  centered: { textAlign: 'center' },
});
