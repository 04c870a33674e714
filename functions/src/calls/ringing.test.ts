import { describe, expect, it } from 'vitest';
import {
  createLiveCall,
  createRingingCall,
  createScheduledCall,
  getStoredCall,
} from '../../../test/support/calls';
import { START_TIME } from '../../../test/support/testServices';
import { getIceServers } from './getIceServers';
import { endCall, recordHeartbeat } from './liveCall';
import { acceptCall, initiateCall, rejectCall } from './ringing';

describe('initiateCall', () => {
  it('refuses before the booked time', async () => {
    const { services, studentId, callId } = await createScheduledCall({
      scheduledAt: '2027-01-04T10:00:01+03:00',
    });

    await expect(initiateCall(services, studentId, { callId })).rejects.toMatchObject({
      errorCode: 'callNotDue',
    });
  });

  it('refuses five minutes after the booked time', async () => {
    const { services, studentId, callId } = await createScheduledCall();
    services.clock.advanceTime(300_000);

    await expect(initiateCall(services, studentId, { callId })).rejects.toMatchObject({
      errorCode: 'callFinished',
    });
  });

  it('does not prolong the ring when it is repeated', async () => {
    const booking = await createRingingCall();
    booking.services.clock.advanceTime(30_000);

    await initiateCall(booking.services, booking.studentId, booking);

    expect((await getStoredCall(booking)).ringStartAt).toEqual(START_TIME);
  });
});

describe('acceptCall', () => {
  it('answers with the server time', async () => {
    const { services, expertId, callId } = await createRingingCall();

    expect(await acceptCall(services, expertId, { callId })).toEqual({
      state: 'live',
      serverTimeMs: START_TIME.getTime(),
    });
  });

  it('refuses a call that is not ringing', async () => {
    const { services, expertId, callId } = await createScheduledCall();

    await expect(acceptCall(services, expertId, { callId })).rejects.toMatchObject({
      errorCode: 'callNotRinging',
    });
  });

  it('refunds a ring that has timed out, although the scheduled handler has not run', async () => {
    const booking = await createRingingCall();
    booking.services.clock.advanceTime(60_000);

    await expect(acceptCall(booking.services, booking.expertId, booking)).rejects.toMatchObject({
      errorCode: 'callFinished',
    });
    expect(await getStoredCall(booking)).toMatchObject({ state: 'missed', refundTzs: 10_000 });
  });

  it('does not restart the billing when it is repeated', async () => {
    const booking = await createLiveCall(30);

    await acceptCall(booking.services, booking.expertId, booking);

    expect((await getStoredCall(booking)).serverStartAt).toEqual(START_TIME);
  });
});

it('rejectCall refuses a live call', async () => {
  const { services, expertId, callId } = await createLiveCall();

  await expect(rejectCall(services, expertId, { callId })).rejects.toMatchObject({
    errorCode: 'callAlreadyLive',
  });
});

it('endCall refuses a call that is still ringing', async () => {
  const { services, studentId, callId } = await createRingingCall();

  await expect(endCall(services, studentId, { callId })).rejects.toMatchObject({ errorCode: 'callNotLive' });
});

it.each(Object.entries({ initiateCall, acceptCall, rejectCall, recordHeartbeat, endCall, getIceServers }))(
  '%s refuses a user who is not a participant',
  async (_name, handler) => {
    const { services, callId } = await createRingingCall();

    await expect(handler(services, 'otherUser', { callId })).rejects.toMatchObject({
      errorCode: 'forbidden',
    });
  },
);
