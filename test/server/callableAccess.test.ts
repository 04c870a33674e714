import { describe, expect, it } from 'vitest';
import { createFunctions } from '../../functions/src/createFunctions';
import { CALLABLE_CASES, prepareCallableCase } from '../support/callableCases';
import { createVerifiedExpert } from '../support/experts';
import { readStoredState } from '../support/storedState';
import { createStudent } from '../support/students';
import { recordSecretUse } from '../support/secretUse';
import { createTestServices } from '../support/testServices';

const PUBLIC_CALLABLE_NAMES = ['requestCode', 'verifyCode'];
const ROLE_CLAIMS = ['expert', 'student', 'reviewer', 'administrator', undefined];

/** No field of any request accepts this value. */
const INVALID_VALUE = [[]];

function listMalformedRequests(request) {
  return [null, 'text', [], ...Object.keys(request).map((field) => ({ ...request, [field]: INVALID_VALUE }))];
}

/** Each entry is a description, a caller, a request and the expected refusal. */
async function listInvalidCalls(name, { services, caller, request }) {
  const { roles, isOwned, expectedRefusal = { errorCode: 'forbidden' } } = CALLABLE_CASES[name];
  const otherUids = {
    expert: await createVerifiedExpert(services),
    student: await createStudent(services),
    reviewer: 'otherReviewer',
  };
  const wrongRoles = ROLE_CLAIMS.filter((role) => !roles.includes(role));
  const otherCallers = isOwned ? roles.map((role) => ({ role, uid: otherUids[role] })) : [];
  const validationRefusal = { parameters: { field: expect.any(String) } };

  return [
    ['signed out', undefined, request, { errorCode: 'unauthenticated' }],
    ...wrongRoles.map((role) => [`role ${role}`, { ...caller, role }, request, { errorCode: 'forbidden' }]),
    ...otherCallers.map((other) => [`another ${other.role}`, other, request, expectedRefusal]),
    ...listMalformedRequests(request).map((data) => [JSON.stringify(data), caller, data, validationRefusal]),
  ];
}

describe('callables that need a sign-in', () => {
  it('each have a case', () => {
    const callableNames = Object.entries(createFunctions(createTestServices()))
      .filter(([, { __endpoint }]) => __endpoint.callableTrigger)
      .map(([name]) => name);

    expect(callableNames.sort()).toEqual([...PUBLIC_CALLABLE_NAMES, ...Object.keys(CALLABLE_CASES)].sort());
  });

  it.each(Object.keys(CALLABLE_CASES))('%s refuses each invalid call and changes nothing', async (name) => {
    const callableCase = await prepareCallableCase(name);
    const { services, callAs } = callableCase;
    const invalidCalls = await listInvalidCalls(name, callableCase);
    const initialState = await readStoredState(services);
    const usedSecretNames = recordSecretUse(services);

    for (const [description, caller, request, expectedRefusal] of invalidCalls) {
      const result = await callAs(caller, request).catch((error) => error.details ?? error);
      expect(result, description).toMatchObject(expectedRefusal);
    }

    expect(await readStoredState(services)).toEqual(initialState);
    expect([...usedSecretNames], 'requests to other services').toEqual([]);
  });
});
