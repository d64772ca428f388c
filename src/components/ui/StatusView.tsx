import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconTile, type Tone } from './IconTile';

export interface StatusViewProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown in the position of the icon. */
  illustration?: ReactNode;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

/** An empty, error or offline state, centred in the available space. */
export function StatusView({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: StatusViewProps): ReactNode {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} tone={tone} isLarge /> : illustration}
      <View style={styles.text}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  text: { width: '100%', maxWidth: 300, gap: SPACING.xs },
  actions: { width: '100%', maxWidth: 264, gap: SPACING.sm, marginTop: SPACING.xs },
});
