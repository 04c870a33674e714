import { screen, waitFor } from '@testing-library/react-native';
import { runAction } from '../../../dev/simulator/client';
import { launchAsExpert } from './device';
import { pressButton } from './interactions';

/** Launches the app with one call of ten minutes at 1,000. */
export async function launchWithBooking(bookingOptions = {}) {
  const { device, expertId } = await launchAsExpert();
  await screen.findByText('No new questions yet');
  const { callId } = await runAction('bookCall', { expertId, ...bookingOptions });
  await screen.findByText(/^Neema Kimaro · /);
  return { device, expertId, callId, callMedia: device.services.callMedia };
}

export async function ringExpert({ callId }) {
  await runAction('ringCall', { callId });
  await screen.findByText('Incoming video call');
}

export async function acceptRing() {
  await pressButton('Accept');
  await screen.findByRole('timer', { name: /\d/ });
}

export function getStoredCall({ callId }) {
  return runAction('getDocument', { path: `calls/${callId}` });
}

/** Rings, accepts and waits until the server knows that the media is connected. */
export async function connectCall(booking) {
  await ringExpert(booking);
  await acceptRing();
  await waitFor(async () => expect((await getStoredCall(booking)).hasMediaConnected).toBe(true));
}

export async function launchInLiveCall() {
  const booking = await launchWithBooking();
  await connectCall(booking);
  return booking;
}

export function getTimerSeconds() {
  const [minutes, seconds] = screen.getByRole('timer').props.children.split(':').map(Number);
  return minutes * 60 + seconds;
}
