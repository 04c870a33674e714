import {
  addMilliseconds,
  parseOrThrow,
  parseSignInCode,
  SECOND_MS,
  signInCodeInputSchema,
  type Contact,
} from '@gwiji/domain';
import { useState } from 'react';
import { signInWithCode } from '../../lib/api/auth';
import { useServices } from '../app/useRuntime';
import { useAsyncAction } from '../common/useAsyncAction';
import { useCodeRequest } from './useCodeRequest';

function getTimeAfter(delaySeconds: number): Date {
  return addMilliseconds(new Date(), delaySeconds * SECOND_MS);
}

export function useCodeForm(contact: Contact, resendDelaySeconds: number) {
  const { firebase } = useServices();
  const requestCode = useCodeRequest();
  const [code, setCode] = useState('');
  const [resendAllowedAt, setResendAllowedAt] = useState(() => getTimeAfter(resendDelaySeconds));

  const verification = useAsyncAction(async (input: string) =>
    signInWithCode(firebase, contact.address, parseOrThrow(signInCodeInputSchema, input)),
  );

  const resend = useAsyncAction(async () => {
    verification.clearError();
    setResendAllowedAt(getTimeAfter(await requestCode(contact)));
    setCode('');
  });

  /** A complete code, typed, pasted or autofilled, is submitted at once. */
  function changeCode(input: string): void {
    const parsedCode = parseSignInCode(input);
    setCode(parsedCode.ok ? parsedCode.value : input);
    verification.clearError();
    resend.clearError();
    if (parsedCode.ok && parsedCode.value !== code) void verification.runAction(parsedCode.value);
  }

  return { code, changeCode, verification, resend, resendAllowedAt };
}
