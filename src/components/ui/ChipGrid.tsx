import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitIntoChunks } from '@/lib/collection/splitIntoChunks';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Chip } from './Chip';

/** With this many columns, only a narrow gap leaves room for each label on a 320-point screen. */
const DENSE_COLUMN_COUNT = 4;

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface ChipGridProps<Value> {
  label: string;
  isLabelVisible?: boolean;
  options: readonly ChipOption<Value>[];
  /** Without it, the chips form one row and take their width from their text. */
  columnCount?: number;
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A single choice among chips. */
export function ChipGrid<Value>({
  label,
  isLabelVisible,
  options,
  columnCount,
  value,
  onChange,
}: ChipGridProps<Value>): ReactNode {
  const rowLength = columnCount ?? options.length;
  const gapStyle = rowLength >= DENSE_COLUMN_COUNT ? styles.narrowGap : styles.gap;
  const chipStyle = columnCount === undefined ? styles.proportionalChip : styles.equalChip;

  return (
    <View role="radiogroup" aria-label={label} style={gapStyle}>
      {isLabelVisible && (
        <AppText variant="captionStrong" color="textMuted">
          {label}
        </AppText>
      )}
      {splitIntoChunks(options, rowLength).map((rowOptions, rowIndex) => (
        <View key={rowIndex} style={[styles.row, gapStyle]}>
          {rowOptions.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
              style={chipStyle}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { gap: SPACING.sm },
  narrowGap: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  equalChip: { flex: 1 },
  proportionalChip: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE },
});
