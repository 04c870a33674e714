import type { SettingName } from '../../functions/src/services/settings';
import { LOOPBACK_HOST } from '../environment';
import { getSimulatorUrl, getStackPorts } from '../stackAddresses';

export function getDevSetting(name: SettingName): string {
  const settings: Record<SettingName, string> = {
    PAYMENTS_URL: `${getSimulatorUrl()}/payments`,
    SMS_URL: `${getSimulatorUrl()}/sms`,
    PUSH_URL: `${getSimulatorUrl()}/push`,
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${getStackPorts().smtp}`,
    EMAIL_FROM: 'Gwiji <codes@gwiji.example>',
    SIGN_IN_CODE_SECRET: 'dev-sign-in-code-secret',
    PAYMENTS_SECRET: 'dev-payments-secret',
    SMS_SECRET: 'dev-sms-secret',
    PUSH_SECRET: 'dev-push-secret',
    // The dev stack has no relay.
    TURN_URLS: '',
    TURN_SECRET: 'dev-turn-secret',
  };
  return settings[name];
}
