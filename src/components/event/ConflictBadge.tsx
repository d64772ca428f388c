import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface ConflictBadgeProps {
  isLabelHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ConflictBadge({ isLabelHidden, style }: ConflictBadgeProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <View style={[styles.badge, style]}>
      <Icon icon={TriangleAlert} size="sm" color="onPrimary" />
      {!isLabelHidden && (
        <AppText variant="smallStrong" color="onPrimary" isCompact>
          {t('event.conflict')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    minHeight: 24,
    borderRadius: RADII.badge,
    backgroundColor: colors.conflictBadge,
  },
}));
