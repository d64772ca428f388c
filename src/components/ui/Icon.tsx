import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { type ColorName, ICON_SIZES } from '@/theme/tokens';

export const ICON_STROKE_WIDTH = 1.75;

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 'md', color = 'accent' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Glyph
      size={ICON_SIZES[size]}
      color={colors[color]}
      strokeWidth={ICON_STROKE_WIDTH}
      style={styles.icon}
      aria-hidden
    />
  );
}

const CHEVRONS = {
  rtl: { back: ChevronRight, forward: ChevronLeft },
  ltr: { back: ChevronLeft, forward: ChevronRight },
};

/** Returns the chevrons that point against and along the reading direction. */
export function useChevrons(): { back: LucideIcon; forward: LucideIcon } {
  return CHEVRONS[useLocalizer().direction];
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
