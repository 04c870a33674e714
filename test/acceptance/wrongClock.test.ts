import { HOUR_MS } from '@gwiji/domain';
import { screen } from '@testing-library/react-native';
import { runAction } from '../../dev/simulator/client';
import { launchWithQuestion } from './support/threads';

// The device clock is three hours ahead of the server's.
jest.mock('../../apps/gwiji/lib/api/callables', () => {
  const { callFunction } = jest.requireActual('../../apps/gwiji/lib/api/callables');
  return {
    async callFunction(firebase, name, ...parameters) {
      const response = await callFunction(firebase, name, ...parameters);
      return name === 'getServerTime' ? { serverTimeMs: response.serverTimeMs - mockLeadMs } : response;
    },
  };
});
const mockLeadMs = 3 * HOUR_MS;

describe('a device clock that is three hours fast', () => {
  it('does not shorten the time left to reply', async () => {
    const { threadId } = await launchWithQuestion();

    // 3.5 hours by the device clock are 6.5 hours by the server's.
    await runAction('moveReplyDeadline', { threadId, remainingHours: 3.5 });

    expect(await screen.findByText('6 h left to reply')).toBeVisible();
  });
});
