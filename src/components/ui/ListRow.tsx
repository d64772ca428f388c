import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, useChevrons } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown in the position of the icon. */
  leading?: ReactNode;
  /** Shown at the end, outside the pressable area, in the position of the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const chevrons = useChevrons();
  const mainStyle = [styles.main, Boolean(trailing) && styles.mainBeforeTrailing];

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={tone === 'danger' && onPress ? 'danger' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={mainStyle}>
          {content}
          {!trailing && <Icon icon={chevrons.forward} color="textMuted" />}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  mainBeforeTrailing: { paddingEnd: SPACING.sm },
  text: { flex: 1 },
  trailing: {
    maxWidth: '58%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
