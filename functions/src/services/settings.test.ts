import { afterEach, describe, expect, it, vi } from 'vitest';
import { assertParametersSet } from './settings';

afterEach(() => vi.unstubAllEnvs());

describe('assertParametersSet', () => {
  it('names the missing setting', () => {
    vi.stubEnv('PAYMENTS_URL', 'https://payments.gwiji.example');
    vi.stubEnv('SMS_URL', '');

    expect(assertParametersSet).toThrow('Required setting SMS_URL is not set.');
  });
});
