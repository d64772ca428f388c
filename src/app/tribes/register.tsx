import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { IllustratedCard } from '@/components/event/InvitationIllustration';
import { CodeStep } from '@/components/tribes/CodeStep';
import { RegistrationFields } from '@/components/tribes/RegistrationFields';
import { VerificationFormFooter } from '@/components/tribes/VerificationFormFooter';
import { Banner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { StatusScreen } from '@/components/ui/StatusScreen';
import { StepIndicator } from '@/components/ui/StepIndicator';
import { useToday } from '@/hooks/clockHooks';
import { useTribeSelection } from '@/hooks/tribeHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRegistration } from '@/hooks/useRegistration';
import type { Tribe } from '@/lib/api/schemas';
import { isDateInRange } from '@/lib/date/dateRange';
import { isLocalDate, type LocalDate } from '@/lib/date/localDate';
import { getRegistrationDateRange } from '@/lib/tribes/createRegistrationSchema';

/** The form, the code and the review. */
const STEP_COUNT = 3;

function Registration({ tribe, initialDate }: { tribe: Tribe; initialDate: LocalDate }): ReactNode {
  const { t } = useLocalizer();
  const { control, verification, submitForm } = useRegistration(tribe, initialDate);
  const { isDirty } = useFormState({ control });

  if (verification.step === 'done') {
    return (
      <StatusScreen
        illustration={<IllustratedCard occasionType="wedding" />}
        title={t('registration.done.title')}
        message={t('registration.done.message')}
        action={{
          label: t('registration.done.action'),
          onPress: () => router.replace('/tribes/submissions'),
        }}
      />
    );
  }

  return (
    <>
      {verification.step === 'code' ? (
        <CodeStep verification={verification} stepCount={STEP_COUNT} submitLabel={t('registration.submit')} />
      ) : (
        <FormScreen
          title={t('tribes.register')}
          footer={<VerificationFormFooter verification={verification} onSubmit={submitForm} />}
        >
          <StepIndicator stepNumber={1} stepCount={STEP_COUNT} />
          <Banner tone="accent" icon={Eye} message={t('registration.publicFields')} />
          <RegistrationFields control={control} tribeId={tribe.id} />
        </FormScreen>
      )}
      <LeaveGuard isActive={isDirty} />
    </>
  );
}

export default function RegistrationScreen(): ReactNode {
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const today = useToday();
  const { tribe } = useTribeSelection();
  const isUsableDate = isLocalDate(date) && isDateInRange(date, getRegistrationDateRange(today));

  return tribe ? (
    <Registration tribe={tribe} initialDate={isUsableDate ? date : today} />
  ) : (
    <Redirect href="/tribes" />
  );
}
