import { expect, it } from 'vitest';
import { runAction } from '../../dev/simulator/client';
import { getSimulatorUrl } from '../../dev/stackAddresses';
import { openApp, openPage } from './support/appPage';
import { fillAboutStep, fillCredentialsStep } from './support/profileSteps';

it('takes a new expert from sign-in to TSh 4,250, with the simulator page as reviewer and student', async () => {
  const { contact, expertId } = await runAction('createExpert', { status: 'draft' });
  const simulator = await openPage();
  await simulator.goto(getSimulatorUrl());
  await simulator.locator('#expert').selectOption(expertId);
  const app = await openApp();

  await app.signIn(contact);
  await fillAboutStep(app);
  await app.pressButton('Continue');
  await fillCredentialsStep(app);
  await app.pressButton('Continue');
  await app.waitForText('Set your rates');
  await app.pressButton('Continue');
  await app.pressButton('Submit for verification');
  await app.waitForText('Submitted for review');
  await simulator.getByRole('button', { name: 'Approve', exact: true }).click();
  await app.pressButton('Go to Inbox');
  await expect.poll(() => runAction('getPublicProfile', { expertId }), { timeout: 30_000 }).toBeTruthy();
  await simulator.getByRole('button', { name: 'Pay for a question' }).click();
  await app.pressButton('Neema Kimaro');
  await app.enterText('Reply', 'Start from the smallest difference that matters.');
  await app.pressButton('Send');
  await app.waitForText('In progress');
  await app.goBack();
  await app.pressTab('Wallet');

  expect(await app.findText('TSh 4,250').textContent()).toBe('TSh\u00A04,250');
});
