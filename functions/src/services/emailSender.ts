import { createTransport } from 'nodemailer';
import type { GetSetting } from './settings';
import { REQUEST_TIMEOUT_MS } from './signedHttp';

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  send(email: Email): Promise<void>;
}

export function createSmtpEmailSender(getSetting: GetSetting, timeoutMs = REQUEST_TIMEOUT_MS): EmailSender {
  return {
    async send(email) {
      // Nodemailer's default timeouts reach ten minutes, and a callable ends after one.
      const transport = createTransport({
        url: getSetting('SMTP_URL'),
        dnsTimeout: timeoutMs,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });
      await transport.sendMail({ from: getSetting('EMAIL_FROM'), ...email });
    },
  };
}
