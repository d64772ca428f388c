import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Image from 'lucide-react-native/icons/image';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { IncomingShare } from '@/services/SharingService';
import { capturePickedImages, startCapture } from '@/workflows/capture/startCapture';

import { AddEventContext } from '../event/useAddEvent';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';

const ADD_METHODS = [
  { name: 'photo', icon: Image },
  { name: 'paste', icon: ClipboardPaste },
  { name: 'manual', icon: PencilLine },
] as const;

/** Hosts the entrances to a new event: the add sheet, and shares from other apps. */
export function AddEventProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalizer();
  const context = useAppContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [hasCaptureError, setHasCaptureError] = useState(false);
  // The chosen action runs after the sheet has left the screen.
  const pendingActionRef = useRef<(() => void) | null>(null);

  const openReview = (capture: Promise<string | null>): void => {
    capture
      .then((draftId) => draftId !== null && router.push(`/review/${draftId}`))
      .catch((error) => {
        context.services.logError(error);
        setHasCaptureError(true);
        setIsSheetOpen(true);
      });
  };

  const handleShare = useEffectEvent((share: IncomingShare) =>
    openReview(startCapture(context, { ...share, source: 'share' })),
  );
  useEffect(
    () => context.services.sharing.subscribeToIncomingShares((share) => handleShare(share)),
    [context],
  );

  const actions = {
    photo: () => openReview(capturePickedImages(context)),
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
    <AddEventContext value={() => setIsSheetOpen(true)}>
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
    </AddEventContext>
  );
}
