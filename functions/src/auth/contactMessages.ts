import type { Contact } from '@gwiji/domain';
import type { ServerServices } from '../services/serverServices';
import type { SecretName } from '../services/settings';

/** Secrets that a function binds when it calls `sendToContact`. */
export const CONTACT_SECRET_NAMES: SecretName[] = ['SMS_SECRET', 'SMTP_URL'];

export interface ContactMessage {
  /** Used for e-mail only. */
  subject: string;
  text: string;
}

export function sendToContact(
  { smsSender, emailSender }: ServerServices,
  { kind, address }: Contact,
  { subject, text }: ContactMessage,
): Promise<void> {
  return kind === 'phone'
    ? smsSender.send({ to: address, text })
    : emailSender.send({ to: address, subject, text });
}
