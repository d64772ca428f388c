import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface TagProps {
  text: string;
  icon: LucideIcon;
  /** Names the action of a press. */
  accessibilityLabel: string;
  onPress(): void;
}

/** A small pressable value. Its touch target is taller than its background. */
export function Tag({ text, icon, accessibilityLabel, onPress }: TagProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
      <View style={styles.tag}>
        <AppText variant="label" color="accent" numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
        <Icon icon={icon} size="sm" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
    backgroundColor: colors.selectedBackground,
  },
  text: { flexShrink: 1 },
}));
