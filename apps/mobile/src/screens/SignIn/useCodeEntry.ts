import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '../../constants/time.constants';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../hooks/useToast';
import type { AccountService } from '../../services/account.service';
import { hasStatus, RequestError } from '../../services/api/errors';
import type { Account } from '../../services/session.service';
import { useCountdown } from './useCountdown';

export const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30 * SECOND_MS;

export interface CodeRequest {
  email: string;
  resendAtMs: number;
  /** Why no new code was sent. An earlier code may still work. */
  refusal: 'too_many_codes' | 'address_locked' | null;
}

/** Returns null unless `error` says that the address has reached a limit. */
function toRefusedRequest(email: string, error: unknown): CodeRequest | null {
  if (!hasStatus(error, 429)) {
    return null;
  }
  const { code, details } = error.body;
  if (code !== 'too_many_codes' && code !== 'address_locked') {
    return null;
  }
  const waitMs = (details?.retryAfterSeconds ?? 0) * SECOND_MS;
  return { email, resendAtMs: Date.now() + waitMs, refusal: code };
}

export async function requestCode(
  account: AccountService,
  email: string,
): Promise<CodeRequest> {
  try {
    await account.requestCode(email);
    return { email, resendAtMs: Date.now() + RESEND_DELAY_MS, refusal: null };
  } catch (error) {
    const refusedRequest = toRefusedRequest(email, error);
    if (!refusedRequest) {
      throw error;
    }
    return refusedRequest;
  }
}

export function useCodeEntry(
  initialRequest: CodeRequest,
  onSignedIn: (account: Account) => void,
) {
  const { t } = useTranslation('account');
  const { account } = useServices();
  const { showToast } = useToast();
  const [request, setRequest] = useState(initialRequest);
  const [code, setCode] = useState('');
  const waitSeconds = useCountdown(request.resendAtMs);

  const verification = useMutation({
    mutationFn: (completeCode: string) =>
      account.signInWithCode(request.email, completeCode),
    onSuccess: onSignedIn,
    onError: error => {
      setRequest(toRefusedRequest(request.email, error) ?? request);
      // After a network or server failure the same code can be submitted again.
      if (error instanceof RequestError) {
        setCode('');
      }
    },
  });

  const resending = useMutation({
    mutationFn: () => requestCode(account, request.email),
    onMutate: () => verification.reset(),
    onSuccess: newRequest => {
      setRequest(newRequest);
      setCode('');
      if (!newRequest.refusal) {
        showToast(t('signIn.codeResent'));
      }
    },
  });

  function submitCode(completeCode: string): void {
    resending.reset();
    verification.mutate(completeCode);
  }

  /** Accepts pasted text with spaces or words around the digits, and submits a complete code. */
  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (verification.isPending || digits === code) {
      return;
    }
    setCode(digits);
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  const failure = verification.error ?? resending.error;
  return {
    code,
    waitSeconds,
    refusal: waitSeconds > 0 ? request.refusal : null,
    /** A reached limit is reported as `refusal` instead. */
    error: toRefusedRequest(request.email, failure) ? null : failure,
    isVerifying: verification.isPending,
    isResending: resending.isPending,
    changeCode,
    submitCode: () => submitCode(code),
    resendCode: () => resending.mutate(),
  };
}
