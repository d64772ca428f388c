import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { SlidingSelection } from './SlidingSelection';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Shown after the label. */
  accessory?: ReactNode;
}

interface SegmentedControlProps<Value> {
  label: string;
  /** `tab` switches the content below and sizes segments by their text; `radio` sets a value. */
  role?: 'tab' | 'radio';
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  role = 'radio',
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTabList = role === 'tab';

  const handlePress = (segmentValue: Value): void => {
    playSelectionHaptic();
    onChange(segmentValue);
  };

  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.control}>
      <SlidingSelection
        selectedIndex={segments.findIndex((segment) => segment.value === value)}
        indicatorStyle={styles.indicator}
        itemStyle={isTabList ? styles.proportionalItem : styles.equalItem}
      >
        {segments.map((segment) => {
          const isSelected = segment.value === value;
          const state = isTabList ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
          return (
            <Touchable
              key={segment.value}
              role={role}
              {...state}
              onPress={() => handlePress(segment.value)}
              style={styles.segment}
            >
              <AppText
                variant="captionStrong"
                color={isSelected ? 'accent' : 'textMuted'}
                isCompact
                style={styles.label}
              >
                {segment.label}
              </AppText>
              {segment.accessory}
            </Touchable>
          );
        })}
      </SlidingSelection>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: {
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  indicator: { backgroundColor: colors.selectedBackground },
  equalItem: { flex: 1 },
  proportionalItem: { flexGrow: 1, flexShrink: 1 },
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  label: { flexShrink: 1 },
}));
