import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Field, type FieldProps, useFieldBoxStyle } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  /** Without it, the field ends with a chevron. */
  icon?: LucideIcon;
  value: string | null;
  /** Muted text after the value. */
  detail?: string | null;
  placeholder?: string;
  onPress(): void;
}

/** A field whose value is chosen on a sheet or another screen. */
export function PickerField({
  icon,
  value,
  detail,
  placeholder,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { formatList } = useLocalizer();
  const boxStyle = useFieldBoxStyle(fieldProps);

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={formatList([fieldProps.label, value ?? placeholder, detail])}
        onPress={onPress}
        style={boxStyle}
      >
        {icon && <Icon icon={icon} color="textMuted" />}
        <View style={styles.text}>
          <AppText color={value === null ? 'textMuted' : 'text'}>{value ?? placeholder}</AppText>
          {Boolean(detail) && (
            <AppText variant="caption" color="textMuted">
              {detail}
            </AppText>
          )}
        </View>
        {!icon && <Icon icon={ChevronDown} color="textMuted" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
