import { createHmac } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createLiveCall, createScheduledCall } from '../../../test/support/calls';
import { getIceServers } from './getIceServers';

const SETTINGS = { TURN_URLS: 'stun:relay.example, turns:relay.example:443', TURN_SECRET: 'relay-secret' };

describe('getIceServers', () => {
  it('signs credentials that expire 30 minutes after the paid end', async () => {
    const { services, studentId, callId } = await createLiveCall();
    services.getSetting = (name) => SETTINGS[name];
    const expectedUsername = `${Date.parse('2027-01-04T10:40:00+03:00') / 1_000}:${studentId}`;

    expect((await getIceServers(services, studentId, { callId })).iceServers).toEqual([
      {
        urls: ['stun:relay.example', 'turns:relay.example:443'],
        username: expectedUsername,
        credential: createHmac('sha1', 'relay-secret').update(expectedUsername).digest('base64'),
      },
    ]);
  });

  it('names no server that the operator has not configured', async () => {
    const { services, expertId, callId } = await createLiveCall();
    services.getSetting = () => '';

    expect(await getIceServers(services, expertId, { callId })).toEqual({ iceServers: [] });
  });

  it('refuses before the call is live', async () => {
    const { services, studentId, callId } = await createScheduledCall();

    await expect(getIceServers(services, studentId, { callId })).rejects.toMatchObject({
      errorCode: 'callNotLive',
    });
  });
});
