import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface InlineMessageProps {
  message: string;
  color?: 'danger' | 'warning';
  icon?: LucideIcon;
}

/** One line of feedback under a control. */
export function InlineMessage({
  message,
  color = 'danger',
  icon = CircleAlert,
}: InlineMessageProps): ReactNode {
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} size="sm" color={color} />
      </View>
      <AppText variant="caption" color={color} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  icon: { paddingTop: 3 },
  text: { flex: 1 },
});
