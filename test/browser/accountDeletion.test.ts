import { expect, it } from 'vitest';
import { runAction } from '../../dev/simulator/client';
import { openApp } from './support/appPage';

it('deletes an account from Settings and returns to sign-in', async () => {
  const { contact, expertId } = await runAction('createExpert', {});
  const app = await openApp();
  await app.signIn(contact);

  await app.pressTab('Settings');
  await app.pressButton('Delete account');
  await app.pressButton('Delete my account');
  await app.pressButton('Yes, delete');
  // The function's response and the profile listener each render Done. The listener also unmounts the tabs.
  await app.page.getByRole('tablist', { includeHidden: true }).first().waitFor({ state: 'detached' });
  await app.pressButton('Done');
  await app.waitForText('Send code');

  expect(await runAction('getDocument', { path: `experts/${expertId}` })).toBeNull();
});
