import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';
import { RADII } from '@/theme/tokens';

import { Icon } from './Icon';

export type Tone = 'accent' | 'warning' | 'danger';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'accent', isLarge }: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[tone], isLarge && styles.large]}>
      <Icon icon={icon} color={tone} size={isLarge ? 'xl' : 'md'} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  large: { width: 72, height: 72, borderRadius: RADII.card },
  accent: { backgroundColor: colors.selectedBackground },
  warning: { backgroundColor: colors.warningSurface },
  danger: { backgroundColor: colors.dangerSurface },
}));
