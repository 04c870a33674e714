import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateCallSettlement, findDueTermination } from './settlement';

const createInstant = (seconds) => new Date(seconds * 1_000);

function buildLiveCall(overrides = {}) {
  return {
    state: 'live',
    serverStartAt: createInstant(0),
    hasMediaConnected: true,
    ratePerMinTzs: 1_000,
    payments: [{ paymentId: 'booking', minutes: 10, amountTzs: 10_000, feeBasisPoints: 1_500 }],
    ...overrides,
  };
}

function endByExpert(call, seconds) {
  return calculateCallSettlement(call, { outcome: 'endedByExpert', serverEndAt: createInstant(seconds) });
}

describe('calculateCallSettlement', () => {
  it.each([
    [0.9, 10_000],
    [1, 9_000],
    [240.9, 6_000],
    [241, 5_000],
    [541, 0],
  ])('counts a started minute as used: an end at %s s refunds %i', (seconds, expectedRefundTzs) => {
    expect(endByExpert(buildLiveCall(), seconds).refundTzs).toBe(expectedRefundTzs);
  });

  it('refunds the newest payment first and keeps the fee rate of each', () => {
    const call = buildLiveCall();
    call.payments.push({ paymentId: 'extension', minutes: 5, amountTzs: 5_000, feeBasisPoints: 2_000 });

    expect(endByExpert(call, 700)).toMatchObject({
      refunds: [{ paymentId: 'extension', amountTzs: 3_000, reason: 'callEndedEarly' }],
      grossTzs: 12_000,
      feeTzs: 1_900,
      netTzs: 10_100,
    });
  });
});

describe('findDueTermination', () => {
  it('gives the same result at any later time', () => {
    const second = fc.integer({ min: 0, max: 599 });
    fc.assert(
      fc.property(
        second,
        second,
        fc.nat(700),
        fc.nat(86_400),
        (expertSecond, studentSecond, delay, extraDelay) => {
          const lastHeartbeatAt = {
            expert: createInstant(expertSecond),
            student: createInstant(studentSecond),
          };
          const call = buildLiveCall({ lastHeartbeatAt });
          const nowSeconds = Math.max(expertSecond, studentSecond) + delay;
          const termination = findDueTermination(call, createInstant(nowSeconds));
          fc.pre(termination !== null);

          expect(findDueTermination(call, createInstant(nowSeconds + extraDelay))).toEqual(termination);
        },
      ),
    );
  });
});
