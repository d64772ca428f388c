import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useCountdown } from '@/hooks/useCountdown';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { PhoneVerificationControls } from '@/hooks/usePhoneVerification';
import { OTP_CODE_LENGTH } from '@/lib/api/constants';
import { formatMobileNumber } from '@/lib/tribes/formatMobileNumber';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FormScreen } from '../ui/FormScreen';
import { StepIndicator } from '../ui/StepIndicator';
import { CodeInput } from './CodeInput';
import { ApiFailureBanner } from './requestStates';

function ResendControl({ resendAt, onResend }: { resendAt: number; onResend(): void }): ReactNode {
  const { t } = useLocalizer();
  const secondCount = useCountdown(resendAt);
  if (secondCount === 0)
    return <Button label={t('verification.resend')} variant="secondary" onPress={onResend} />;

  return (
    <AppText variant="caption" color="textMuted">
      {t('verification.resendAfter', { count: secondCount })}
    </AppText>
  );
}

interface CodeStepProps {
  verification: PhoneVerificationControls;
  stepCount: number;
  submitLabel: string;
}

export function CodeStep({ verification, stepCount, submitLabel }: CodeStepProps): ReactNode {
  const { t, formatNumber } = useLocalizer();
  const { phoneE164, resendAt, attemptsLeft, failure, isBusy, submitCode, resendCode, returnToForm } =
    verification;
  const [code, setCode] = useState('');
  const [submittedCode, setSubmittedCode] = useState('');
  const isRefusedCode = code === submittedCode && failure?.error?.code === 'code_incorrect';

  useHardwareBack(useIsFocused(), returnToForm);

  const handleSubmit = (): void => {
    setSubmittedCode(code);
    void submitCode(code);
  };

  const handleResend = (): void => {
    setCode('');
    void resendCode();
  };

  const isDisabled = code.length < OTP_CODE_LENGTH || attemptsLeft === 0 || isRefusedCode;

  return (
    <FormScreen
      title={t('verification.title')}
      exitIcon="back"
      onExit={returnToForm}
      footer={<Button label={submitLabel} isDisabled={isDisabled} isBusy={isBusy} onPress={handleSubmit} />}
    >
      <StepIndicator stepNumber={2} stepCount={stepCount} />
      <AppText color="textMuted">
        {t('verification.prompt', { phone: formatNumber(formatMobileNumber(phoneE164)) })}
      </AppText>
      <CodeInput code={code} isInvalid={isRefusedCode} onChange={setCode} />
      <ApiFailureBanner failure={failure} />
      {attemptsLeft > 0 && (
        <AppText variant="captionStrong">{t('verification.attemptsLeft', { count: attemptsLeft })}</AppText>
      )}
      <ResendControl key={resendAt} resendAt={resendAt} onResend={handleResend} />
    </FormScreen>
  );
}
