import { screen, waitFor } from '@testing-library/react-native';
import { runAction } from '../../dev/simulator/client';
import { launchAsExpert } from './support/device';
import { pressButton, pressTab } from './support/interactions';

async function launchIntoInbox() {
  const launch = await launchAsExpert();
  await screen.findByText('No new questions yet');
  return launch;
}

async function openDeletion() {
  await pressTab('Settings');
  await pressButton('Delete account');
}

describe('account deletion', () => {
  it('removes the uploaded documents and ends at sign-in', async () => {
    const { expertId } = await launchIntoInbox();
    const { identityDocumentUrl: objectPath } = await runAction('getDocument', {
      path: `experts/${expertId}`,
    });
    await openDeletion();

    await pressButton('Delete my account');
    await pressButton('Yes, delete');
    await screen.findByText('Your account is deleted');
    await waitFor(async () => expect(await runAction('hasMediaObject', { objectPath })).toBe(false));
    await pressButton('Done');

    expect(await screen.findByText('Send code')).toBeVisible();
  });

  it.each(['draft', 'submitted'])('is reachable with status %s', async (status) => {
    await launchAsExpert({ status });

    await pressButton('Help and account');
    await pressButton('Delete account');

    expect(await screen.findByText('This cannot be undone')).toBeVisible();
  });

  it('lists a question that arrives during the confirmation', async () => {
    const { expertId } = await launchIntoInbox();
    await openDeletion();
    await pressButton('Delete my account');

    await runAction('askQuestion', { expertId });
    await pressButton('Yes, delete');

    expect(await screen.findByText('1 open question')).toBeVisible();
    expect(screen.getByText('TSh 4,250 in your wallet')).toBeVisible();
  });

  it('has the expert confirm a balance that is given up', async () => {
    const { expertId } = await launchIntoInbox();
    await runAction('topUpWallet', { expertId, amountTzs: 750 });
    await openDeletion();

    await pressButton('Delete my account');
    await pressButton('Give up TSh 750 and delete');

    expect(await screen.findByText('Your account is deleted')).toBeVisible();
  });

  it('clears a phone whose account was deleted on another device', async () => {
    const { device, expertId } = await launchIntoInbox();
    const listCachedRows = () =>
      device.services.localDatabase.executeStatement('SELECT key FROM cached_queries WHERE uid = ?', [
        expertId,
      ]);

    await runAction('deleteAccount', { expertId });

    expect(await screen.findByText('Your account is deleted')).toBeVisible();
    await waitFor(async () => expect(await listCachedRows()).toEqual([]));
  });
});
