import { DomainError, RESEND_INTERVAL_SECONDS, type Contact } from '@gwiji/domain';
import { callFunction } from '../../lib/api/callables';
import { usePreference, useServices } from '../app/useRuntime';

/** Returns a function that has a code sent and resolves to the seconds until a resend is allowed. */
export function useCodeRequest(): (contact: Contact) => Promise<number> {
  const { firebase } = useServices();
  const [locale] = usePreference('locale');

  return async (contact) => {
    try {
      await callFunction(firebase, 'requestCode', { contact: contact.address, locale });
      return RESEND_INTERVAL_SECONDS;
    } catch (error) {
      // A code was just sent, for example by a request whose answer was lost.
      if (error instanceof DomainError && error.errorCode === 'resendTooSoon')
        return Number(error.parameters.retryAfterSeconds);
      throw error;
    }
  };
}
