import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  isSelected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, icon, isSelected, onPress, style }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';

  const handlePress = (): void => {
    playSelectionHaptic();
    onPress();
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon icon={icon} color={color} />}
      <AppText variant="label" color={color} isCompact style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selectedBackground },
  label: { flexShrink: 1 },
}));
