import { type ReactNode, useState } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';

import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function DiscardDraftButton({ onDiscard }: { onDiscard(): void }): ReactNode {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = (): void => {
    setIsConfirming(false);
    onDiscard();
  };

  return (
    <>
      <Button label={t('review.discard')} variant="danger" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('review.discardDialog.title')}
        message={t('review.discardDialog.message')}
        confirmLabel={t('review.discardDialog.confirm')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
