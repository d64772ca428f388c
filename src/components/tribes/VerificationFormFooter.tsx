import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { PhoneVerificationControls } from '@/hooks/usePhoneVerification';

import { Button } from '../ui/Button';
import { ApiFailureBanner } from './requestStates';

interface VerificationFormFooterProps {
  verification: PhoneVerificationControls;
  onSubmit(): void;
}

export function VerificationFormFooter({
  verification: { failure, isBusy, submitToken },
  onSubmit,
}: VerificationFormFooterProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <>
      <ApiFailureBanner failure={failure} />
      <Button
        label={t(submitToken === null ? 'verification.sendCode' : 'common.continue')}
        isBusy={isBusy}
        onPress={onSubmit}
      />
    </>
  );
}
