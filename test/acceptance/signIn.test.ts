import { randomInt, randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { runAction } from '../../dev/simulator/client';
import { launchSignedOut } from './support/device';
import { enterText, pressButton, pressTab } from './support/interactions';

const createPhoneNumber = () => `0${randomInt(600_000_000, 700_000_000)}`;
const createWrongCode = (code, offset) => String((Number(code) + offset) % 1_000_000).padStart(6, '0');

async function requestCode(contact, fieldLabel = 'Phone number') {
  await enterText(fieldLabel, contact);
  await pressButton('Send code');
  await screen.findByText('Enter your code');
  return runAction('getSignInCode', { contact });
}

describe('sign-in', () => {
  it('takes a new phone number to the profile editor', async () => {
    await launchSignedOut();

    await enterText('6-digit code', await requestCode(createPhoneNumber()));

    expect(await screen.findByText('About you')).toBeVisible();
  });

  it('accepts an untidy e-mail address and a code pasted with a space', async () => {
    await launchSignedOut();
    await pressTab('E-mail');
    const code = await requestCode(` ${randomUUID()}@Example.COM `, 'E-mail address');

    await enterText('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('About you')).toBeVisible();
  });

  it.each([
    ['verified', 'Paid threads'],
    ['submitted', 'Submitted for review'],
  ])('takes a returning %s expert to "%s"', async (status, expectedText) => {
    const { contact } = await runAction('createExpert', { status });
    await launchSignedOut();

    await enterText('6-digit code', await requestCode(contact));

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('survives a restart', async () => {
    const { contact, expertId } = await runAction('createExpert', {});
    const device = await launchSignedOut();
    await enterText('6-digit code', await requestCode(contact));
    await screen.findByText('No new questions yet');
    device.setOnline(false);
    await runAction('askQuestion', { expertId });

    await device.restartApp();
    device.setOnline(true);

    expect(await screen.findByText('Neema Kimaro')).toBeVisible();
  });

  it('disables resending during the countdown', async () => {
    await launchSignedOut();

    await requestCode(createPhoneNumber());

    expect(screen.getByRole('button', { name: /New code in \d+ s/ })).toBeDisabled();
  });

  it('reports an expired code', async () => {
    const contact = createPhoneNumber();
    await launchSignedOut();
    const code = await requestCode(contact);
    await runAction('expireSignInCode', { contact });

    await enterText('6-digit code', code);

    expect(await screen.findByText('That code has expired. Ask for a new one.')).toBeVisible();
  });

  it('counts down wrong codes to a lock', async () => {
    await launchSignedOut();
    const code = await requestCode(createPhoneNumber());

    for (const remainingCount of [4, 3, 2, 1]) {
      await enterText('6-digit code', createWrongCode(code, remainingCount));
      await screen.findByText(`That code is wrong. Tries left: ${remainingCount}.`);
    }
    await enterText('6-digit code', createWrongCode(code, 5));

    expect(await screen.findByText('Too many wrong codes. Try again in 15 min.')).toBeVisible();
  });

  it('keeps the contact when the server is unreachable', async () => {
    const device = await launchSignedOut();
    await enterText('Phone number', '0754 123 456');
    device.setOnline(false);

    await pressButton('Send code');
    await screen.findByRole('button', { name: 'Try again' });

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0754 123 456');
  });
});
