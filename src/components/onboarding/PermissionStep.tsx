import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useWorkflow } from '@/hooks/useWorkflow';
import type { AppContext } from '@/workflows/AppContext';

import { Button } from '../ui/Button';
import { OnboardingStep } from './OnboardingStep';

interface PermissionStepProps {
  name: 'notifications' | 'photos';
  header: ReactNode;
  illustration: ReactNode;
  requestPermission(context: AppContext): Promise<void>;
  onNext(): void;
}

/** Gives the reason for a permission before the system prompt. Every answer, and a failure, leads on. */
export function PermissionStep({
  name,
  header,
  illustration,
  requestPermission,
  onNext,
}: PermissionStepProps): ReactNode {
  const { t } = useLocalizer();
  const request = useWorkflow(requestPermission);

  const footer = (
    <>
      <Button
        label={t(`onboarding.${name}.allow`)}
        isBusy={request.isPending}
        onPress={() => request.mutate(undefined, { onSettled: onNext })}
      />
      <Button label={t('onboarding.skip')} variant="text" isSmall onPress={onNext} />
    </>
  );

  return (
    <OnboardingStep
      header={header}
      illustration={illustration}
      title={t(`onboarding.${name}.title`)}
      message={t(`onboarding.${name}.message`)}
      footer={footer}
    />
  );
}
