import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import type { Tone } from './IconTile';

interface BannerProps {
  title?: string;
  message: string;
  /** Shows a spinner in the position of the icon. */
  isBusy?: boolean;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
}

/** A notice about the screen as a whole, with the action that resolves it. */
export function Banner({
  title,
  message,
  isBusy,
  tone = 'warning',
  icon = CircleAlert,
  action,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(title ?? message);

  return (
    <View style={[styles.banner, styles[tone]]}>
      <View accessible role="alert" style={styles.notice}>
        {isBusy ? <ActivityIndicator color={colors[tone]} aria-hidden /> : <Icon icon={icon} color={tone} />}
        <View style={styles.message}>
          {title !== undefined && <AppText variant="label">{title}</AppText>}
          <AppText variant={title === undefined ? 'label' : 'caption'}>{message}</AppText>
        </View>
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
