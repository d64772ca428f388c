import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';

import { ConfirmDialog } from './ConfirmDialog';

/** While `isActive`, asks before a button, a swipe or Android's back button closes the screen. */
export function LeaveGuard({ isActive }: { isActive: boolean }): ReactNode {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isActive, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  const handleConfirm = (): void => {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t('common.leave.title')}
      message={t('common.leave.message')}
      confirmLabel={t('common.leave.confirm')}
      cancelLabel={t('common.leave.cancel')}
      onConfirm={handleConfirm}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
