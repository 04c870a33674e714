import { contactInputSchema, parseOrThrow, type Contact } from '@gwiji/domain';
import { useState } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';
import { useCodeRequest } from './useCodeRequest';

export function useContactForm(onCodeSent: (contact: Contact, resendDelaySeconds: number) => void) {
  const requestCode = useCodeRequest();
  const [contactKind, setContactKind] = useState<Contact['kind']>('phone');
  const [inputs, setInputs] = useState({ phone: '', email: '' });

  const submission = useAsyncAction(async () => {
    const contact = parseOrThrow(contactInputSchema, inputs[contactKind]);
    onCodeSent(contact, await requestCode(contact));
  });

  function selectContactKind(kind: Contact['kind']): void {
    setContactKind(kind);
    submission.clearError();
  }

  function setInput(input: string): void {
    setInputs({ ...inputs, [contactKind]: input });
    submission.clearError();
  }

  return { contactKind, selectContactKind, input: inputs[contactKind], setInput, submission };
}
