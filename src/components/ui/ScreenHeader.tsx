import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { useChevrons } from './Icon';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';

interface ExitProps {
  /** An editor shows `close`; any other screen shows `back`. */
  exitIcon?: 'back' | 'close';
  onExit?(): void;
}

/** The button that leaves the screen, followed by `children`. */
export function HeaderBar({
  exitIcon = 'back',
  onExit = navigateBack,
  children,
}: ExitProps & { children: ReactNode }): ReactNode {
  const { t } = useLocalizer();
  const chevrons = useChevrons();

  return (
    <View style={styles.bar}>
      <IconButton
        icon={exitIcon === 'close' ? X : chevrons.back}
        label={t(`common.${exitIcon}`)}
        onPress={onExit}
      />
      {children}
    </View>
  );
}

export interface ScreenHeaderProps extends ExitProps {
  title: string;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, trailing, ...exitProps }: ScreenHeaderProps): ReactNode {
  return (
    <HeaderBar {...exitProps}>
      <AppText variant="heading" role="heading" isCompact style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
});
