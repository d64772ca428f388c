import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppContext } from '@/hooks/useAppContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWorkflow } from '@/hooks/useWorkflow';
import { enableAutoCapture } from '@/workflows/capture/autoCapture';
import { completeOnboarding } from '@/workflows/installation';
import { requestNotificationPermission } from '@/workflows/notifications/requestNotificationPermission';

import { Banner } from '../ui/Banner';
import { StepIndicator } from '../ui/StepIndicator';
import { CaptureIllustration, ReminderIllustration } from './illustrations';
import { PermissionStep } from './PermissionStep';
import { WelcomeStep } from './WelcomeStep';

const STEP_COUNT = 3;

function Onboarding(): ReactNode {
  const { t } = useLocalizer();
  const [stepNumber, setStepNumber] = useState(1);
  const completion = useWorkflow(completeOnboarding);
  const showNextStep = (): void => setStepNumber(stepNumber + 1);

  useHardwareBack(stepNumber > 1, () => setStepNumber(stepNumber - 1));

  if (stepNumber === 1) return <WelcomeStep onNext={showNextStep} />;

  const header = (
    <>
      <StepIndicator stepNumber={stepNumber} stepCount={STEP_COUNT} />
      {completion.isError && <Banner tone="danger" message={t('errors.changeFailed')} />}
    </>
  );

  return stepNumber === 2 ? (
    <PermissionStep
      key="notifications"
      name="notifications"
      header={header}
      illustration={<ReminderIllustration />}
      requestPermission={requestNotificationPermission}
      onNext={showNextStep}
    />
  ) : (
    <PermissionStep
      key="photos"
      name="photos"
      header={header}
      illustration={<CaptureIllustration />}
      requestPermission={enableAutoCapture}
      onNext={() => completion.mutate()}
    />
  );
}

/** Shows onboarding until it is completed. The navigator stays mounted, so a link or share still reaches it. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const isOnboarded = useStore(useAppContext().installationStore, (installation) => installation.isOnboarded);

  return (
    <>
      <View style={isOnboarded ? styles.visible : styles.hidden}>{children}</View>
      {!isOnboarded && <Onboarding />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
