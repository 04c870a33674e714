import { describe, expect, it } from 'vitest';
import { createFunctions } from '../../functions/src/createFunctions';
import { CALLABLE_CASES, prepareCallableCase } from '../support/callableCases';
import { recordSecretUse } from '../support/secretUse';

const functions = createFunctions({ getFunctionOptions: (secrets = []) => ({ secrets }) });

const getBoundSecretNames = (name) =>
  functions[name].__endpoint.secretEnvironmentVariables.map(({ key }) => key);

describe('secret bindings', () => {
  it.each(Object.keys(CALLABLE_CASES))(
    '%s serves a valid request with the secrets that it binds',
    async (name) => {
      const { services, caller, request, callAs } = await prepareCallableCase(name);
      const usedSecretNames = recordSecretUse(services);

      await callAs(caller, request);

      expect(getBoundSecretNames(name)).toEqual(expect.arrayContaining([...usedSecretNames]));
    },
  );

  it.each([
    ['SIGN_IN_CODE_SECRET', ['requestCode', 'verifyCode']],
    ['SMS_SECRET', ['requestCode', 'savePayoutMethod', 'processDeadlines']],
    ['SMTP_URL', ['requestCode', 'savePayoutMethod', 'processDeadlines']],
    ['TURN_SECRET', ['getIceServers']],
    [
      'PUSH_SECRET',
      [
        'notifyOnThreadWrite',
        'notifyOnCallWrite',
        'notifyOnMembershipWrite',
        'notifyOnGroupUpdate',
        'notifyOnExpertUpdate',
        'notifyOnWalletTxnUpdate',
      ],
    ],
    [
      'PAYMENTS_SECRET',
      [
        'askQuestion',
        'declineQuestion',
        'bookCall',
        'initiateCall',
        'acceptCall',
        'rejectCall',
        'recordHeartbeat',
        'endCall',
        'requestExtension',
        'respondToExtension',
        'archiveGroup',
        'requestMembership',
        'respondToMemberships',
        'savePayoutMethod',
        'requestWithdrawal',
        'handlePaymentEvent',
        'processDeadlines',
      ],
    ],
  ])('%s is bound to the functions that use it and to no other', (secretName, expectedNames) => {
    const boundNames = Object.keys(functions).filter((name) =>
      getBoundSecretNames(name).includes(secretName),
    );

    expect(boundNames.sort()).toEqual(expectedNames.sort());
  });
});
