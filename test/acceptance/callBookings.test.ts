import { screen, waitFor, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { runAction } from '../../dev/simulator/client';
import { deniedPermissions } from '../jest/mediaModules';
import { acceptRing, getStoredCall, launchWithBooking, ringExpert } from './support/calls';
import { launchAsExpert } from './support/device';
import { pressButton, pressControl, pressTab } from './support/interactions';

describe('bookings', () => {
  it('acceptance 12: a booking is refused without a charge while bookings are paused', async () => {
    const { expertId } = await launchAsExpert();
    await pressTab('Settings');
    await pressControl('switch', 'Pause new bookings');
    await screen.findByRole('switch', { checked: true });

    await expect(runAction('bookCall', { expertId })).rejects.toMatchObject({ errorCode: 'bookingsPaused' });
    expect(await runAction('getGatewayRecords', { expertId })).toEqual([]);
  });

  it('lists a call with its amount in Conversations', async () => {
    await launchWithBooking({ startsInMinutes: 90 });

    await pressTab('Conversations');

    expect(
      await within(await screen.findByRole('button', { name: 'Neema Kimaro' })).findByText('TSh 10,000'),
    ).toBeVisible();
  });

  it('leads from the Inbox banner to the conversation of the booking', async () => {
    await launchWithBooking({ startsInMinutes: 30 });

    await pressButton(/^Call in \d+ min$/);
    await pressButton('Message');

    expect(await screen.findByLabelText('Reply')).toBeVisible();
  });

  it('states the refund before it cancels a booking', async () => {
    const booking = await launchWithBooking({ startsInMinutes: 30 });
    await pressButton(/^Call in \d+ min$/);

    await pressButton('Cancel call');
    await screen.findByText('Neema Kimaro gets TSh 10,000 back, and TSh 8,500 leaves your wallet.');
    await pressButton('Cancel and refund');

    expect(await screen.findByText('No upcoming calls')).toBeVisible();
    expect(await getStoredCall(booking)).toMatchObject({ outcome: 'cancelled', refundTzs: 10_000 });
  });

  it('opens the breakdown of a finished call from Earnings', async () => {
    const { expertId } = await launchAsExpert();
    await screen.findByText('No new questions yet');
    await runAction('seedCallHistory', { expertId });

    await pressTab('Earnings');
    await pressButton('Juma Mrisho');

    expect(await screen.findByText('4:10 · 250 seconds billed')).toBeVisible();
    expect(screen.getByText('−TSh 5,000')).toBeVisible();
  });
});

describe('an incoming call', () => {
  it('rings until it is accepted', async () => {
    const booking = await launchWithBooking();

    await ringExpert(booking);
    await waitFor(() => expect(booking.callMedia.isRinging).toBe(true));
    await acceptRing();

    expect(booking.callMedia.isRinging).toBe(false);
  });

  it('closes the keyboard', async () => {
    const booking = await launchWithBooking();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await ringExpert(booking);

    await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
  });

  it('is refunded in full when it is rejected', async () => {
    await ringExpert(await launchWithBooking());

    await pressButton('Reject');

    expect(await screen.findByText('Refunded to the student in full')).toBeVisible();
  });

  it('starts no billing while the microphone is denied', async () => {
    const booking = await launchWithBooking();
    await ringExpert(booking);
    deniedPermissions.add('microphone');

    await pressButton('Accept');

    expect(await screen.findByText('Allow the microphone')).toBeVisible();
    expect((await getStoredCall(booking)).state).toBe('ringing');
  });

  it('cannot be accepted offline', async () => {
    const booking = await launchWithBooking();
    await ringExpert(booking);

    booking.device.setOnline(false);

    expect(await screen.findByText('You are offline. Connect to the internet to answer.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });

  it('does not start the camera when another phone accepts it', async () => {
    const booking = await launchWithBooking();
    const joinCall = jest.spyOn(booking.callMedia, 'joinCall');
    await ringExpert(booking);

    await runAction('acceptCall', { expertId: booking.expertId, callId: booking.callId });

    await waitFor(() => expect(screen.queryAllByLabelText('Video call').length).toBe(0));
    expect(joinCall).not.toHaveBeenCalled();
  });
});
