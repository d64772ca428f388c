import { type ReactNode, useEffect, useState } from 'react';

import { CodeStep } from '@/components/tribes/CodeStep';
import { PhoneField } from '@/components/tribes/PhoneField';
import { VerificationFormFooter } from '@/components/tribes/VerificationFormFooter';
import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/FormScreen';
import { navigateBack } from '@/components/ui/navigateBack';
import { StepIndicator } from '@/components/ui/StepIndicator';
import { useTribeSelection } from '@/hooks/tribeHooks';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePhoneVerification } from '@/hooks/usePhoneVerification';
import { parseMobileNumber } from '@/lib/tribes/parseMobileNumber';
import { invalidateRemoteQueries } from '@/workflows/invalidateRemoteQueries';
import { refreshSubmissions } from '@/workflows/tribes/submissions';

const STEP_COUNT = 2;

export default function SubmissionRecoveryScreen(): ReactNode {
  const { t } = useLocalizer();
  const context = useAppContext();
  const { countryCode } = useTribeSelection();
  const verification = usePhoneVerification();
  const [phone, setPhone] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const phoneE164 = parseMobileNumber(phone, countryCode);

  useEffect(() => {
    if (verification.step !== 'done') return;
    void invalidateRemoteQueries(context);
    navigateBack();
  }, [context, verification.step]);

  const handleSubmit = (): void => {
    setIsSubmitted(true);
    if (phoneE164 !== null)
      void verification.submitForm(phoneE164, () => refreshSubmissions(context, phoneE164));
  };

  if (verification.step !== 'form')
    return (
      <CodeStep verification={verification} stepCount={STEP_COUNT} submitLabel={t('submissions.recover')} />
    );

  return (
    <FormScreen
      title={t('submissions.recover')}
      footer={<VerificationFormFooter verification={verification} onSubmit={handleSubmit} />}
    >
      <StepIndicator stepNumber={1} stepCount={STEP_COUNT} />
      <AppText color="textMuted">{t('submissions.recoverHint')}</AppText>
      <PhoneField
        value={phone}
        onChangeText={setPhone}
        error={isSubmitted && phoneE164 === null ? t('registration.errors.phoneInvalid') : undefined}
      />
    </FormScreen>
  );
}
