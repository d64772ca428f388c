import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { OTP_CODE_LENGTH } from '@/lib/api/constants';
import { createRange } from '@/lib/collection/createRange';
import { toLatinDigits } from '@/lib/text/digits';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';

interface CodeInputProps {
  /** ASCII digits. */
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One invisible input over a row of boxes, because SMS autofill needs a single input. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const { t, direction, formatNumber } = useLocalizer();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={[styles.boxes, styles[direction]]}>
        {createRange(0, OTP_CODE_LENGTH - 1).map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalidBox,
              isFocused && index === code.length && styles.activeBox,
            ]}
          >
            <AppText variant="rowTitle" isCompact style={styles.digit}>
              {formatNumber(code.charAt(index))}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.inputLayer}>
        <AppTextInput
          aria-label={t('verification.code')}
          value={code}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          isLeftToRight
          onChangeText={(text) =>
            onChange(
              toLatinDigits(text)
                .replace(/[^0-9]/g, '')
                .slice(0, OTP_CODE_LENGTH),
            )
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { gap: SPACING.sm },
  // A code runs left to right in both languages.
  rtl: { flexDirection: 'row-reverse' },
  ltr: { flexDirection: 'row' },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.danger },
  activeBox: { borderWidth: 2, borderColor: colors.accent },
  digit: { fontSize: 24, lineHeight: 36 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  inputLayer: { position: 'absolute', inset: 0, opacity: 0.02 },
  input: { color: 'transparent' },
}));
