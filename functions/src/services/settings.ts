export const PARAMETER_NAMES = ['PAYMENTS_URL', 'SMS_URL', 'EMAIL_FROM', 'TURN_URLS', 'PUSH_URL'] as const;

export type SecretName =
  'SIGN_IN_CODE_SECRET' | 'PAYMENTS_SECRET' | 'SMS_SECRET' | 'SMTP_URL' | 'TURN_SECRET' | 'PUSH_SECRET';
export type SettingName = (typeof PARAMETER_NAMES)[number] | SecretName;

/** Services read settings at each use, because a secret exists only inside the functions that bind it. */
export type GetSetting = (name: SettingName) => string;

export function getEnvironmentSetting(name: SettingName): string {
  const value = process.env[name];
  if (!value) throw new Error(`Required setting ${name} is not set.`);
  return value;
}

export function assertParametersSet(): void {
  for (const name of PARAMETER_NAMES) getEnvironmentSetting(name);
}
