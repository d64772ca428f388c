import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { type ReactNode, type Ref, use, useImperativeHandle, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';
import { CONTROL_HEIGHT, RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { FormScrollContext } from './FormScreen';
import { InlineMessage } from './InlineMessage';

export interface FieldProps {
  label?: string;
  /** Leaves the label to screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  /** Highlights a value that the user should check. An error takes precedence. */
  warning?: string;
  style?: StyleProp<ViewStyle>;
  /** react-hook-form calls `focus` on the first invalid field, which scrolls it into view. */
  ref?: Ref<{ focus(): void }>;
}

/** Puts a label above a control and its message below. */
export function Field({
  label,
  isLabelHidden,
  error,
  warning,
  style,
  ref,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const containerRef = useRef<View>(null);
  const scrollToView = use(FormScrollContext);

  useImperativeHandle(ref, () => ({
    focus: () => {
      if (containerRef.current) scrollToView?.(containerRef.current);
    },
  }));

  return (
    <View ref={containerRef} collapsable={false} style={[styles.field, style]}>
      {label !== undefined && !isLabelHidden && (
        <AppText variant="captionStrong" color="textMuted">
          {label}
        </AppText>
      )}
      {children}
      {error !== undefined && <InlineMessage message={error} />}
      {error === undefined && warning !== undefined && (
        <InlineMessage message={warning} color="warning" icon={CircleQuestionMark} />
      )}
    </View>
  );
}

/** Returns the style of the outlined box that holds a field's value. */
export function useFieldBoxStyle(
  { error, warning }: Pick<FieldProps, 'error' | 'warning'>,
  isFocused = false,
): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [
    styles.box,
    warning !== undefined && styles.warningBox,
    isFocused && styles.focusedBox,
    error !== undefined && styles.invalidBox,
  ];
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.xs },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  warningBox: { borderColor: colors.warningBorder, backgroundColor: colors.warningSurface },
  invalidBox: { borderColor: colors.danger },
}));
