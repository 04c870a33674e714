import { createTransport } from 'nodemailer';
import type { GetSetting } from './settings';

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  send(email: Email): Promise<void>;
}

export function createSmtpEmailSender(getSetting: GetSetting): EmailSender {
  return {
    async send(email) {
      await createTransport(getSetting('SMTP_URL')).sendMail({ from: getSetting('EMAIL_FROM'), ...email });
    },
  };
}
