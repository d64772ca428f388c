import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import { Screen, ScreenContent } from './Screen';
import { StatusView, type StatusViewProps } from './StatusView';

interface StatusScreenProps extends Omit<StatusViewProps, 'children'> {
  action: ButtonProps;
}

/** A whole screen that shows one state and the way forward. */
export function StatusScreen({ action, ...statusProps }: StatusScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenContent>
        <StatusView {...statusProps}>
          <Button {...action} />
        </StatusView>
      </ScreenContent>
    </Screen>
  );
}
