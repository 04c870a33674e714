import { screen } from '@testing-library/react-native';
import { runAction } from '../../dev/simulator/client';
import { launchInLiveCall, launchWithBooking, ringExpert } from './support/calls';
import { pressButton } from './support/interactions';

const RECOVERY_OPTIONS = { timeout: 55_000 };

describe('after the listen stream has died', () => {
  it('a ring still appears', async () => {
    const { device, callId } = await launchWithBooking();
    device.stallStreams();

    await runAction('ringCall', { callId });

    expect(await screen.findByText('Incoming video call', {}, RECOVERY_OPTIONS)).toBeVisible();
  });

  it('an accepted call still starts', async () => {
    const booking = await launchWithBooking();
    await ringExpert(booking);
    booking.device.stallStreams();

    await pressButton('Accept');

    expect(await screen.findByText('left of 10:00', {}, RECOVERY_OPTIONS)).toBeVisible();
  });

  it('a paid extension is still offered', async () => {
    const { device, callId } = await launchInLiveCall();
    await runAction('skipToCallEnd', { callId });
    await screen.findByText('The last 2 minutes');
    device.stallStreams();

    await runAction('requestExtension', { callId, minutes: 5 });

    expect(await screen.findByText('Add 5:00', {}, RECOVERY_OPTIONS)).toBeVisible();
  });
});
