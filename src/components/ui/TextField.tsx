import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, type FieldProps, useFieldBoxStyle } from './Field';
import { Icon } from './Icon';

export interface TextFieldProps
  extends FieldProps, Omit<AppTextInputProps, 'ref' | 'style' | 'onFocus' | 'onBlur'> {
  icon?: LucideIcon;
  /** Shown inside the box, after the input. */
  trailing?: ReactNode;
  inputStyle?: AppTextInputProps['style'];
  onBlur?(): void;
}

export function TextField({
  label,
  error,
  warning,
  style,
  ref,
  icon,
  trailing,
  inputStyle,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ error, warning }, isFocused);

  const handleBlur = (): void => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <Field ref={ref} label={label} error={error} warning={warning} style={style}>
      <View style={boxStyle}>
        {icon && <Icon icon={icon} color="textMuted" />}
        <AppTextInput
          aria-label={label}
          {...inputProps}
          style={inputStyle}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
        />
        {trailing}
      </View>
    </Field>
  );
}
