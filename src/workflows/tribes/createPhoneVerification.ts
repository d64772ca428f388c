import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiFailure } from '@/lib/api/ApiResult';
import { MAX_CODE_ATTEMPT_COUNT } from '@/lib/api/constants';

import type { AppContext } from '../AppContext';
import { verifyPhone } from './submissions';

export interface PhoneVerificationState {
  step: 'form' | 'code' | 'done';
  /** The number that the last code was sent to. */
  phoneE164: string;
  resendAt: number;
  attemptsLeft: number;
  /** Kept after a correct code, so that a failed action can be repeated without another SMS. */
  submitToken: string | null;
  failure: ApiFailure | null;
  isBusy: boolean;
}

/** The request that needs a verified number. Returns its failure, or null on success. */
export type VerifiedAction = (submitToken: string) => Promise<ApiFailure | null>;

export interface PhoneVerification {
  store: StoreApi<PhoneVerificationState>;
  /** Sends a code, or runs `action` at once if the number is already verified. */
  submitForm(phoneE164: string, action: VerifiedAction): Promise<void>;
  submitCode(code: string): Promise<void>;
  resendCode(): Promise<void>;
  returnToForm(): void;
}

type StateChanges = Partial<PhoneVerificationState>;

const getTimestampAfter = (seconds: number): number => Date.now() + seconds * 1000;

async function requestCode({ api }: AppContext, phoneE164: string): Promise<StateChanges> {
  const result = await api.sendCode({ phoneE164 });
  const codeStep = { step: 'code', phoneE164, submitToken: null } as const;
  if (result.ok)
    return {
      ...codeStep,
      attemptsLeft: MAX_CODE_ATTEMPT_COUNT,
      resendAt: getTimestampAfter(result.data.resendAfterSeconds),
    };

  // A code was sent less than a minute ago: the user can enter it, or wait for the countdown.
  const { code, retryAfterSeconds = 0 } = result.failure.error ?? {};
  return code === 'resend_too_soon'
    ? { ...codeStep, resendAt: getTimestampAfter(retryAfterSeconds) }
    : { failure: result.failure };
}

async function runAction(action: VerifiedAction, submitToken: string): Promise<StateChanges> {
  const failure = await action(submitToken);
  if (failure === null) return { step: 'done' };
  if (failure.type !== 'refused') return { failure, submitToken };
  return { failure, step: 'form', submitToken: failure.error.code === 'unauthorized' ? null : submitToken };
}

/** Returns the state machine of a form that needs an SMS code before its action can run. */
export function createPhoneVerification(context: AppContext): PhoneVerification {
  const store = createStore<PhoneVerificationState>(() => ({
    step: 'form',
    phoneE164: '',
    resendAt: 0,
    attemptsLeft: MAX_CODE_ATTEMPT_COUNT,
    submitToken: null,
    failure: null,
    isBusy: false,
  }));
  let pendingAction: VerifiedAction;

  async function runTransition(
    getChanges: (state: PhoneVerificationState) => Promise<StateChanges>,
  ): Promise<void> {
    if (store.getState().isBusy) return;
    store.setState({ isBusy: true, failure: null });
    try {
      store.setState({ ...(await getChanges(store.getState())), isBusy: false });
    } catch (error) {
      context.services.logError(error);
      store.setState({ failure: { type: 'serverError' }, isBusy: false });
    }
  }

  return {
    store,
    resendCode: () => runTransition(({ phoneE164 }) => requestCode(context, phoneE164)),
    returnToForm: () => store.setState({ step: 'form', failure: null }),

    submitForm: (phoneE164, action) =>
      runTransition(({ submitToken, phoneE164: verifiedPhone }) => {
        pendingAction = action;
        return submitToken !== null && phoneE164 === verifiedPhone
          ? runAction(action, submitToken)
          : requestCode(context, phoneE164);
      }),

    submitCode: (code) =>
      runTransition(async ({ submitToken, phoneE164, attemptsLeft }) => {
        if (submitToken !== null) return runAction(pendingAction, submitToken);
        const result = await verifyPhone(context, { phoneE164, code });
        if (result.ok) return runAction(pendingAction, result.data.submitToken);

        const { error } = result.failure;
        const isCodeInvalidated = error?.code === 'code_attempts_exhausted' || error?.code === 'code_expired';
        return {
          failure: result.failure,
          attemptsLeft: isCodeInvalidated ? 0 : (error?.attemptsLeft ?? attemptsLeft),
        };
      }),
  };
}
