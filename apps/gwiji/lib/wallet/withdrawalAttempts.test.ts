import { mayBeInFlight } from './withdrawalAttempts';

describe('mayBeInFlight', () => {
  it.each([
    ['09:01', true],
    ['09:02', false],
    ['06:00', false],
  ])('is at %s %s for an attempt of 09:00', (clockTime, isExpectedInFlight) => {
    const attempt = { lastSentAt: new Date('2027-01-04T09:00Z') };

    expect(mayBeInFlight(attempt, new Date(`2027-01-04T${clockTime}Z`))).toBe(isExpectedInFlight);
  });
});
