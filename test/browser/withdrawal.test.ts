import { expect, it } from 'vitest';
import { runAction } from '../../dev/simulator/client';
import { openApp } from './support/appPage';

it('adds an M-Pesa number and withdraws the whole balance to it', async () => {
  const { contact, expertId } = await runAction('createExpert', {});
  await runAction('topUpWallet', { expertId, amountTzs: 20_000 });
  const app = await openApp();
  await app.signIn(contact);

  await app.pressTab('Wallet');
  await app.pressButton(/^Withdraw$/);
  await app.pressButton(/^All$/);
  await app.pressButton('Add a number, bank or card');
  await app.enterText('Phone number', '0754 123 456');
  await app.pressButton('Check the name');
  await app.pressButton('Yes, use this account');
  await app.pressButton('Review withdrawal');
  await app.pressButton('Send TSh 19,300');
  await app.waitForText('Money sent');

  expect(await runAction('getGatewayRecords', { expertId })).toMatchObject([
    { operation: 'payout', amountTzs: 19_300, state: 'completed' },
  ]);
});
