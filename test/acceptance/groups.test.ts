import { screen } from '@testing-library/react-native';
import { runAction } from '../../dev/simulator/client';
import { launchAsExpert } from './support/device';
import { launchWithGroup, openGroupTab } from './support/groups';
import { enterText, pressButton, pressControl, pressTab } from './support/interactions';

const STUDENT_IDS = ['sample-neema', 'sample-juma', 'sample-asha'];

async function openGroupOptions() {
  await pressButton('ECG Reading Club');
  await pressButton('Group options');
}

describe('groups', () => {
  it('creates the first group, which students then see', async () => {
    const { expertId } = await launchAsExpert();
    await pressTab('Groups');
    await screen.findByText('Create your first group');

    await pressButton('Create a group');
    await enterText('Group name', 'Statistics Clinic');
    await enterText('Subject', 'Biostatistics');
    await enterText('Description', 'Bring your data.');
    await enterText('Monthly price', '10,000/=');
    await screen.findByText('You receive TSh 8,500');
    await pressButton('Create group');

    expect(await screen.findByText('0 of 50 members')).toBeVisible();
    expect((await runAction('getPublicProfile', { expertId })).groups).toMatchObject([
      { name: 'Statistics Clinic', monthlyPriceTzs: 10_000 },
    ]);
  });

  it('lists the members, the monthly net and the requests', async () => {
    await launchWithGroup({ requesterIds: ['sample-neema'], seatCount: 165 });

    expect(await screen.findByText('164 of 200 members')).toBeVisible();
    expect(screen.getByText('You receive TSh 697,000')).toBeVisible();
    expect(screen.getByText('1 join request')).toBeVisible();
  });

  it('saves a member limit only when it covers the members', async () => {
    await launchWithGroup({ seatCount: 5 });
    await openGroupOptions();
    await pressButton('Edit group');

    await enterText('Member limit', '4');
    await screen.findByText(/cannot be lower than your members/);
    await enterText('Member limit', '5');
    await pressButton('Save');
    await screen.findByText('5 members');
    await pressButton('Back');

    expect(await screen.findByText('5 of 5 members')).toBeVisible();
  });

  it('archives a group after stating the refunds', async () => {
    await launchWithGroup({ memberIds: ['sample-juma'], requesterIds: ['sample-neema'] });
    await openGroupOptions();

    await pressButton('Archive group');
    await screen.findByText('TSh 5,000 is refunded, and TSh 4,250 leaves your wallet.');
    await pressButton('Archive group');

    expect(await screen.findByText('Archived · 1 member')).toBeVisible();
  });
});

describe('join requests', () => {
  it('accepts one request', async () => {
    await launchWithGroup({ requesterIds: ['sample-neema'] });
    await openGroupTab('Requests');
    await screen.findByText('47 h left to reply');

    await pressButton('Accept');

    expect(await screen.findByText('1 member')).toBeVisible();
  });

  it('accepts a selection', async () => {
    await launchWithGroup({ requesterIds: STUDENT_IDS });
    await openGroupTab('Requests');

    await pressControl('checkbox', 'Neema Kimaro');
    await pressControl('checkbox', 'Asha Omari');
    await pressButton('Accept 2');

    expect(await screen.findByText('2 members')).toBeVisible();
    expect(screen.getByText('Juma Mrisho')).toBeVisible();
  });

  it('rejects and refunds all requests after stating the amounts', async () => {
    const { expertId } = await launchWithGroup({ requesterIds: STUDENT_IDS });
    await openGroupTab('Requests');

    await pressControl('checkbox', 'Select all');
    await pressButton('Reject 3');
    await screen.findByText(/TSh 15,000 back in total, and TSh 12,750 leaves your wallet/);
    await pressButton('Reject and refund');

    expect(await screen.findByText('No join requests')).toBeVisible();
    expect((await runAction('getDocument', { path: `wallets/${expertId}` })).balanceTzs).toBe(0);
  });

  it('cannot be answered offline', async () => {
    const { device } = await launchWithGroup({ requesterIds: ['sample-neema'] });
    await openGroupTab('Requests');
    await screen.findByText('Neema Kimaro');

    device.setOnline(false);

    expect(await screen.findByText('Connect to the internet to answer.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });
});

describe('members', () => {
  it('acceptance 9: a removed member leaves the list and can no longer post', async () => {
    const { groupId } = await launchWithGroup({ memberIds: ['sample-neema'] });
    await openGroupTab('Members');
    await screen.findByText('Neema Kimaro');
    await runAction('postGroupText', { groupId });

    await pressButton('Remove Neema Kimaro');
    await screen.findByText('There is no refund');
    await pressButton('Remove member');

    expect(await screen.findByText('No members yet')).toBeVisible();
    expect(screen.queryByText('Neema Kimaro')).toBeNull();
    await expect(runAction('postGroupText', { groupId })).rejects.toThrow(/permission/i);
  });

  it('finds one of 500 members by last name in any letter case', async () => {
    await launchWithGroup({ memberIds: ['sample-neema'], seatCount: 500 });
    await openGroupTab('Members');
    await screen.findByText('Agnes Chacha');

    await enterText('Search by name', 'kIMARO');

    expect(await screen.findByText('Neema Kimaro')).toBeVisible();
    expect(screen.queryByText('Agnes Chacha')).toBeNull();
  });

  it('shows a failed renewal and then lists the member as lapsed', async () => {
    const { groupId } = await launchWithGroup({ memberIds: ['sample-neema'] });
    await openGroupTab('Members');
    await screen.findByText('Renews');

    await runAction('skipToRenewal', { groupId, outcome: 'failed' });
    await screen.findByText('Payment failed');
    await runAction('skipPastPaidUntil', { groupId });
    await screen.findByText('No members yet');
    await pressControl('radio', 'Lapsed');

    expect(await screen.findByText('Neema Kimaro')).toBeVisible();
  });
});
