import { declineQuestionRequestSchema } from '@gwiji/domain';
import { describe, expect, it } from 'vitest';
import { defineCallable } from './callable';

const EXPERT_AUTH = { uid: 'expert', token: { role: 'expert' } };
const VALID_DATA = { threadId: 'thread', reason: ' Not my field ' };

const callable = defineCallable(
  { getFunctionOptions: () => ({}) },
  {
    roles: ['expert'],
    schema: declineQuestionRequestSchema,
    handler: async (_services, callerId, request) => ({ callerId, request }),
  },
);

describe('defineCallable', () => {
  it('passes the caller and the parsed request to the handler', async () => {
    expect(await callable.run({ auth: EXPERT_AUTH, data: VALID_DATA })).toEqual({
      callerId: 'expert',
      request: { threadId: 'thread', reason: 'Not my field' },
    });
  });

  it.each([
    ['unauthenticated', { data: VALID_DATA }],
    ['forbidden', { auth: { uid: 'student', token: { role: 'student' } }, data: VALID_DATA }],
    ['invalidRequest', { auth: EXPERT_AUTH, data: { ...VALID_DATA, threadId: 'thread/messages/message' } }],
    ['reasonTooLong', { auth: EXPERT_AUTH, data: { ...VALID_DATA, reason: 'a'.repeat(501) } }],
  ])('refuses with %s', async (errorCode, request) => {
    await expect(callable.run(request)).rejects.toMatchObject({ details: { errorCode } });
  });
});
