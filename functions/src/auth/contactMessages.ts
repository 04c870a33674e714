import type { Contact } from '@gwiji/domain';
import type { ServerServices } from '../services/serverServices';
import type { SecretName } from '../services/settings';

/** Secrets that a function binds when it calls `sendToContact`. */
export const CONTACT_SECRET_NAMES: SecretName[] = ['SMS_SECRET', 'SMTP_URL'];

const EMAIL_ADDRESS_OR_NUMBER = /\S+@\S+|\d{4,}/g;

export interface ContactMessage {
  /** Used for e-mail only. */
  subject: string;
  text: string;
}

/** An SMTP reply may quote any part of the recipient or the text, so only its status is kept. */
function describeFailure(error: unknown): string {
  if (error instanceof Error && 'responseCode' in error) return `SMTP status ${error.responseCode}.`;
  return String(error).replace(EMAIL_ADDRESS_OR_NUMBER, '[redacted]');
}

/** Rejects with an error that is safe to log: it holds neither the address nor a code. */
export async function sendToContact(
  { smsSender, emailSender }: ServerServices,
  { kind, address }: Contact,
  { subject, text }: ContactMessage,
): Promise<void> {
  const delivery =
    kind === 'phone'
      ? smsSender.send({ to: address, text })
      : emailSender.send({ to: address, subject, text });
  await delivery.catch((error: unknown) => {
    throw new Error(`The ${kind} sender failed: ${describeFailure(error)}`);
  });
}
