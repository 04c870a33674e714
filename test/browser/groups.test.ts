import { expect, it } from 'vitest';
import { runAction } from '../../dev/simulator/client';
import { getSimulatorUrl } from '../../dev/stackAddresses';
import { openApp, openPage } from './support/appPage';

it("takes a new group to its first member's message, with the simulator page as the student", async () => {
  const { contact, expertId } = await runAction('createExpert', {});
  const app = await openApp();
  await app.signIn(contact);
  await app.pressTab('Groups');
  await app.pressButton('Create a group');
  await app.enterText('Group name', 'Statistics Clinic');
  await app.enterText('Subject', 'Biostatistics');
  await app.enterText('Description', 'Bring your data.');
  await app.pressButton('Create group');
  await app.pressButton('Statistics Clinic');
  await app.pressTab('Requests');
  await app.waitForText('No join requests');

  const simulator = await openPage();
  await simulator.goto(getSimulatorUrl());
  await simulator.locator('#expert').selectOption(expertId);
  await simulator.locator('option', { hasText: 'Statistics Clinic' }).first().waitFor({ state: 'attached' });
  await simulator.getByRole('button', { name: 'Pay and request to join' }).click();
  await app.pressButton('Accept');
  await app.waitForText('1 member');
  await app.pressTab('Chat');
  await app.waitForText('No messages yet');
  await simulator.getByRole('button', { name: 'Post in the group' }).click();

  expect(await app.findText('this Saturday').textContent()).toBe('Is the review still on this Saturday?');
});
