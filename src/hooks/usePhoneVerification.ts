import { useState } from 'react';
import { useStore } from 'zustand';

import {
  createPhoneVerification,
  type PhoneVerification,
  type PhoneVerificationState,
} from '@/workflows/tribes/createPhoneVerification';

import { useAppContext } from './useAppContext';

export type PhoneVerificationControls = PhoneVerification & PhoneVerificationState;

export function usePhoneVerification(): PhoneVerificationControls {
  const context = useAppContext();
  const [verification] = useState(() => createPhoneVerification(context));
  const state = useStore(verification.store);
  return { ...verification, ...state };
}
