import { expect, it } from 'vitest';
import { runAction } from '../../dev/simulator/client';
import { openAppForCalls } from './support/calls';

it('takes a call that rings over an open sheet through an extension to TSh 12,750', async () => {
  const app = await openAppForCalls();
  await app.pressButton('Open');
  await app.waitForText('Students can ask you and book you now.');

  const callId = await app.receiveRing();
  await app.acceptRing();
  await runAction('skipToCallEnd', { callId });
  await runAction('requestExtension', { callId });
  await app.pressButton('Add 5:00');
  await app.waitForText('left of 15:00');
  await runAction('skipToCallEnd', { callId, remainingSeconds: 1 });
  await app.waitForText('900 seconds billed');

  expect(await app.findText('TSh 12,750').textContent()).toBe('TSh\u00A012,750');
});
