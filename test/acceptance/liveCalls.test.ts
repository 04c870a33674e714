import { HOUR_MS, SECOND_MS } from '@gwiji/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { runAction } from '../../dev/simulator/client';
import {
  acceptRing,
  connectCall,
  getStoredCall,
  getTimerSeconds,
  launchInLiveCall,
  launchWithBooking,
  ringExpert,
} from './support/calls';
import { pressButton } from './support/interactions';

const SystemDate = Date;

afterEach(() => {
  globalThis.Date = SystemDate;
});

function setDeviceClockOffset(offsetMs) {
  const getNow = () => SystemDate.now() + offsetMs;
  globalThis.Date = new Proxy(SystemDate, {
    construct: (_target, args) => (args.length > 0 ? new SystemDate(...args) : new SystemDate(getNow())),
    get: (target, name) => (name === 'now' ? getNow : target[name]),
  });
}

/** Waits until the timer shows what is left of `paidSeconds` at server time, however long the test has run. */
async function waitForCountdown(booking, paidSeconds) {
  const { serverStartAt } = await getStoredCall(booking);
  await waitFor(() => {
    const elapsedSeconds = (SystemDate.now() - Date.parse(serverStartAt)) / SECOND_MS;
    expect(Math.abs(paidSeconds - elapsedSeconds - getTimerSeconds())).toBeLessThan(3);
  });
}

describe('billing', () => {
  it('acceptance 6: a ten-minute call ends at 10:00 server time with 600 billed seconds', async () => {
    const booking = await launchInLiveCall();

    await runAction('skipToCallEnd', { callId: booking.callId, remainingSeconds: 2 });

    expect(await screen.findByText('10:00 · 600 seconds billed')).toBeVisible();
    const { serverStartAt, serverEndAt } = await getStoredCall(booking);
    expect(Date.parse(serverEndAt) - Date.parse(serverStartAt)).toBe(600_000);
  });

  it('acceptance 7: accepting a paid extension adds 5:00 to the timer', async () => {
    const { callId } = await launchInLiveCall();
    await runAction('skipToCallEnd', { callId });
    await screen.findByText('The last 2 minutes');

    await runAction('requestExtension', { callId, minutes: 5 });
    await pressButton('Add 5:00');

    expect(await screen.findByText('left of 15:00')).toBeVisible();
    await waitForCountdown({ callId }, 900);
  });

  it('offers an extension only once it is paid', async () => {
    const { expertId, callId } = await launchInLiveCall();
    await runAction('skipToCallEnd', { callId });
    await runAction('queueGatewayOutcome', { expertId, outcome: 'pending' });

    const { paymentId } = await runAction('requestExtension', { callId });
    await screen.findByText('Waiting for the payment…');
    expect(screen.getByRole('button', { name: 'Add 5:00' })).toBeDisabled();
    await runAction('sendPaymentEvent', { transferId: paymentId });

    expect(await screen.findByText('Paid · you receive TSh 4,250')).toBeVisible();
  });

  it('shows the refund before the expert ends early', async () => {
    const booking = await launchInLiveCall();
    await runAction('skipToCallEnd', { callId: booking.callId, remainingSeconds: 358 });

    await pressButton('End call');
    await screen.findByText('Neema Kimaro gets TSh 5,000 back for the unused minutes. You keep TSh 4,250.');
    await pressButton('End now');

    await screen.findByText(/you ended the call/);
    expect(await getStoredCall(booking)).toMatchObject({ refundTzs: 5_000, netTzs: 4_250 });
  });

  it('offers a full refund after 30 seconds without media', async () => {
    const booking = await launchWithBooking();
    booking.callMedia.connectsOnJoin = false;
    await ringExpert(booking);
    await acceptRing();

    await runAction('skipToCallEnd', { callId: booking.callId, remainingSeconds: 570 });
    await pressButton('End and refund');
    await pressButton('End now');

    expect(await screen.findByText('Refunded to the student in full')).toBeVisible();
  });

  it('ignores a device clock that is an hour fast and then an hour slow', async () => {
    setDeviceClockOffset(HOUR_MS);
    const booking = await launchWithBooking();
    await connectCall(booking);
    await waitForCountdown(booking, 600);

    setDeviceClockOffset(-HOUR_MS);
    await runAction('skipToCallEnd', { callId: booking.callId, remainingSeconds: 358 });
    await waitForCountdown(booking, 600);
    await pressButton('End call');
    await pressButton('End now');

    expect(await screen.findByText(/^4:\d\d · 2\d\d seconds billed$/)).toBeVisible();
  });
});

describe('a live call', () => {
  it('passes each control to the media', async () => {
    const { callMedia } = await launchInLiveCall();

    for (const name of ['Mute', 'Flip camera', 'Turn speaker off', 'Turn camera off', 'Save data'])
      await pressButton(name);

    await waitFor(() =>
      expect(callMedia.controls).toEqual({
        isMuted: true,
        isFrontCamera: false,
        isSpeakerOn: false,
        isCameraOn: false,
        isAudioOnly: true,
      }),
    );
  });

  it('releases the media when the student hangs up', async () => {
    const { callId, callMedia } = await launchInLiveCall();

    await runAction('hangUpCall', { callId });

    await screen.findByText(/the student ended the call/);
    expect(callMedia.controls).toBeNull();
  });

  it('is rejoined when the app is reopened', async () => {
    const { device, callId, callMedia } = await launchInLiveCall();

    await device.restartApp();

    expect(await screen.findByRole('timer')).toBeVisible();
    await waitForCountdown({ callId }, 600);
    expect(callMedia.controls).not.toBeNull();
  });

  it('shows the 60-second limit until the connection returns', async () => {
    const { device } = await launchInLiveCall();

    device.setOnline(false);
    expect(await screen.findByText(/after 60 seconds without a connection\. \d+ s left\./)).toBeVisible();
    device.setOnline(true);

    await waitFor(() => expect(screen.queryAllByText('Reconnecting…').length).toBe(0));
  });

  it('releases the media when the expert leaves without a connection', async () => {
    const { device, callMedia } = await launchInLiveCall();
    device.setOnline(false);

    await pressButton('End call');
    await pressButton('Leave the call');

    expect(await screen.findByText('Connection lost')).toBeVisible();
    expect(callMedia.controls).toBeNull();
  });

  it('re-renders only the timer at a tick', async () => {
    await launchInLiveCall();
    // A host element keeps its props object unless the component that renders it runs again.
    const listHostProps = () =>
      screen.root.findAll(({ type }) => typeof type === 'string').map(({ props }) => props);

    // A heartbeat also changes the call document, so this waits for a second without one.
    await waitFor(async () => {
      const previousSeconds = getTimerSeconds();
      const previousProps = new Set(listHostProps());
      await waitFor(() => expect(getTimerSeconds()).toBeLessThan(previousSeconds));

      const changedProps = listHostProps().filter((props) => !previousProps.has(props));
      expect(changedProps.map(({ role }) => role)).toEqual(['timer']);
    });
  });
});
