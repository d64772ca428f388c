import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { CONTROL_HEIGHT, FONT_FAMILIES, MAX_FONT_SCALES, SPACING } from '@/theme/tokens';

export interface AppTextInputProps extends TextInputProps {
  /** For links, phone numbers and codes. The placeholder keeps the direction of the language. */
  isLeftToRight?: boolean;
  ref?: Ref<TextInput>;
}

/** A borderless input in the app's font. */
export function AppTextInput({ isLeftToRight, style, ...inputProps }: AppTextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { direction } = useLocalizer();
  const textDirection = isLeftToRight && inputProps.value ? 'ltr' : direction;

  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALES.default}
      {...inputProps}
      style={[styles.input, styles[textDirection], inputProps.multiline && styles.multiline, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 104, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  // Unlike in Text, textAlign is physical in TextInput.
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
}));
