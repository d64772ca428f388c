import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { useChevrons } from './Icon';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';

export interface ScreenHeaderProps {
  title: string;
  /** An editor shows `close`; any other screen shows `back`. */
  exitIcon?: 'back' | 'close';
  onExit?(): void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  exitIcon = 'back',
  onExit = navigateBack,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const { t } = useLocalizer();
  const chevrons = useChevrons();

  return (
    <View style={styles.header}>
      <IconButton
        icon={exitIcon === 'close' ? X : chevrons.back}
        label={t(`common.${exitIcon}`)}
        onPress={onExit}
      />
      <AppText variant="heading" role="heading" isCompact style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
});
