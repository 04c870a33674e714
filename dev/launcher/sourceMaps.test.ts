import { describe, expect, it } from 'vitest';
import { findDevSources } from './sourceMaps';

describe('findDevSources', () => {
  it.each(['/dev/environment.ts', '../../test/fakes/paymentsGateway.ts', '../src/auth/signIn.test.ts'])(
    'reports %s',
    (source) => {
      expect(findDevSources([source])).toEqual([source]);
    },
  );

  it.each(['/apps/gwiji/services/deviceServices.ts', '/node_modules/expo/src/dev/tools.ts'])(
    'accepts %s',
    (source) => {
      expect(findDevSources([source])).toEqual([]);
    },
  );
});
