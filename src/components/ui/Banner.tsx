import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import type { Tone } from './IconTile';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
}

/** A notice about the screen as a whole, with the action that resolves it. */
export function Banner({ message, tone = 'warning', icon = CircleAlert, action }: BannerProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View style={[styles.banner, styles[tone]]}>
      <View accessible role="alert" style={styles.notice}>
        <Icon icon={icon} color={tone} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="secondary" isSmall style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.panel,
  },
  accent: { backgroundColor: colors.selectedBackground },
  warning: { backgroundColor: colors.warningSurface },
  danger: { backgroundColor: colors.dangerSurface },
  notice: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  message: { flex: 1 },
  action: { flexGrow: 1, flexShrink: 1 },
}));
