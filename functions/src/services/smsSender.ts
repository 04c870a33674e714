import type { GetSetting } from './settings';
import { postSignedJson } from './signedHttp';

export interface Sms {
  /** E.164. */
  to: string;
  text: string;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}

export function createHttpSmsSender(getSetting: GetSetting): SmsSender {
  return {
    async send(sms) {
      await postSignedJson({ url: getSetting('SMS_URL'), secret: getSetting('SMS_SECRET'), payload: sms });
    },
  };
}
