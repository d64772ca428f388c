import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Image from 'lucide-react-native/icons/image';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode, useRef, useState } from 'react';

import { useCaptureLauncher } from '@/hooks/useCaptureLauncher';
import { useLocalizer } from '@/hooks/useLocalizer';
import { AddSheetContext } from '@/hooks/useOpenAddSheet';

import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';

const ADD_METHODS = [
  { name: 'photo', icon: Image },
  { name: 'paste', icon: ClipboardPaste },
  { name: 'manual', icon: PencilLine },
] as const;

/** Renders the add sheet, which also reports a share or a pick that could not be stored. */
export function AddSheetProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalizer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [hasCaptureError, setHasCaptureError] = useState(false);
  // The chosen action runs after the sheet has left the screen.
  const pendingActionRef = useRef<(() => void) | null>(null);

  const capturePhotos = useCaptureLauncher(() => {
    setHasCaptureError(true);
    setIsSheetOpen(true);
  });

  const actions = {
    photo: capturePhotos,
    paste: () => router.navigate('/paste'),
    manual: () => router.navigate('/event/new'),
  };

  const selectAction = (action: () => void): void => {
    pendingActionRef.current = action;
    setIsSheetOpen(false);
  };

  const handleDismissed = (): void => {
    setHasCaptureError(false);
    pendingActionRef.current?.();
    pendingActionRef.current = null;
  };

  return (
    <AddSheetContext value={() => setIsSheetOpen(true)}>
      {children}
      <Sheet
        title={t('event.add')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onDismissed={handleDismissed}
      >
        {hasCaptureError && <Banner tone="danger" message={t('capture.failed')} />}
        <Panel>
          {ADD_METHODS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`capture.methods.${name}.title`)}
              subtitle={t(`capture.methods.${name}.message`)}
              onPress={() => selectAction(actions[name])}
            />
          ))}
        </Panel>
      </Sheet>
    </AddSheetContext>
  );
}
