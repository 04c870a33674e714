import { describe, it } from 'vitest';
import { PROJECT_ID } from '../../../dev/environment';
import { createEmulatorAdminClients } from '../../../dev/functions/adminClients';
import { runAction } from '../../../dev/simulator/client';
import { openAppForCalls } from '../support/calls';
import {
  captureScreen,
  captureSubmitStates,
  captureWithText,
  EXTREME_VARIANT,
  LONGEST_NAME,
  STANDARD_VARIANTS,
} from '../support/capture';

const BOOKING = { studentId: 'sample-baraka', minutes: 15 };

describe.each(STANDARD_VARIANTS)('$themeName $locale', (variant) => {
  it('captures a call from its ring to its summary', async () => {
    const app = await openAppForCalls(variant);
    const { t, expertId } = app;

    const callId = await app.receiveRing(BOOKING);
    await captureScreen(app, 'call-incoming');
    await app.acceptRing();
    await captureScreen(app, 'call-live');
    await app.pressButton(t('calls.live.end'));
    await captureScreen(app, 'call-end');
    await app.dismissSheet();
    await app.reportMediaStatus({ quality: 'weak' });
    await app.pressButton(t('calls.live.mute'));
    await app.pressButton(t('calls.live.audioOnly'));
    await captureScreen(app, 'call-audioOnly');
    await app.pressButton(t('calls.live.unmute'));
    await app.pressButton(t('calls.live.resumeVideo'));
    await app.reportMediaStatus({ quality: 'hd' });

    await runAction('skipToCallEnd', { callId });
    await captureWithText(app, t('calls.notices.endingSoon.title'), 'call-endingSoon');
    await runAction('queueGatewayOutcome', { expertId, outcome: 'pending' });
    const { paymentId } = await runAction('requestExtension', { callId });
    await captureWithText(app, t('calls.extension.awaitingPayment'), 'call-extensionRequested');
    await runAction('sendPaymentEvent', { transferId: paymentId });
    await app.waitForText('4,250');
    await captureScreen(app, 'call-extensionPaid');
    await app.pressButton(t('calls.extension.accept', { minutes: 5 }));
    await app.waitForText(t('calls.live.leftOf', { total: '20:00' }));
    await runAction('skipToCallEnd', { callId, remainingSeconds: 0 });
    await captureWithText(app, t('calls.outcomes.timeExpired'), 'callSummary-timeExpired');
  });

  it('captures connection problems', async () => {
    const app = await openAppForCalls(variant);
    const { t, page } = app;

    await page.evaluate(() => (window.fakeCallMedia.connectsOnJoin = false));
    const callId = await app.receiveRing(BOOKING);
    await app.acceptRing();
    await captureScreen(app, 'call-connecting');
    await runAction('skipToCallEnd', { callId, remainingSeconds: 869 });
    await captureWithText(app, t('calls.notices.noMedia.title'), 'call-noMedia');
    await app.reportMediaStatus({ connectionState: 'captureFailed', localStreamUrl: null });
    await captureScreen(app, 'call-captureFailed');
    await app.reportMediaStatus({
      connectionState: 'connected',
      localStreamUrl: 'local',
      remoteStreamUrl: 'remote',
      isRemoteCameraOn: false,
    });
    await captureScreen(app, 'call-studentCameraOff');
    await app.reportMediaStatus({ connectionState: 'reconnecting', isRemoteCameraOn: true });
    await captureWithText(app, t('calls.notices.mediaReconnecting.body'), 'call-mediaReconnecting');
    await runAction('dropCall', { callId });
    await runAction('backdateStudentHeartbeat', { callId, gapSeconds: 25 });
    await captureWithText(app, t('calls.notices.studentReconnecting.title'), 'call-studentReconnecting');
    await app.setOnline(false);
    await captureWithText(app, t('calls.notices.expertReconnecting.body'), 'call-reconnecting');
    await app.pressButton(t('calls.live.end'));
    await captureScreen(app, 'call-leave');
    await app.pressButton(t('calls.end.leave'));
    await captureScreen(app, 'call-lost');
  });

  it('captures a ring that cannot be accepted', async () => {
    const app = await openAppForCalls(variant);
    const { t, page } = app;

    await app.receiveRing(BOOKING);
    await captureSubmitStates(app, 'call', /acceptCall/, () => app.pressButton(t('calls.incoming.accept')));
    await app.setOnline(false);
    await captureWithText(app, t('calls.incoming.offline'), 'call-incomingOffline');
    await app.setOnline(true);
    await page.evaluate(() => {
      navigator.permissions.query = async () => ({ state: 'denied' });
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('Denied', 'NotAllowedError'));
    });
    await app.pressButton(t('calls.incoming.accept'));
    await captureWithText(app, t('media.permissions.microphone.title'), 'call-permission');
    await app.dismissSheet();
    await app.pressButton(t('calls.incoming.reject'));
    await captureWithText(app, t('calls.summary.refunded'), 'callSummary-rejected');
  });

  it('captures the lists of calls', async () => {
    const app = await openAppForCalls(variant);
    const { t, expertId } = app;

    await runAction('seedCallHistory', { expertId });
    await app.pressTab(t('inbox.conversations.title'));
    await app.waitForText('Elia Massawe');
    await captureScreen(app, 'calls-conversations');
    await app.pressButton('Baraka Mushi · ');
    await captureScreen(app, 'calls-upcoming');
    await app.pressButton(t('calls.cancel.action'));
    await captureScreen(app, 'calls-cancel');
    await app.dismissSheet();
    await app.pressButton('Baraka Mushi');
    await captureWithText(app, t('calls.upcoming.hint'), 'callSummary-scheduled');
    await app.goBack();
    await app.goBack();

    await app.pressTab(t('earnings.title'));
    await app.findText(t('calls.history.seeAll')).scrollIntoViewIfNeeded();
    await captureScreen(app, 'calls-earnings');
    await app.pressButton(t('calls.history.seeAll'));
    await app.waitForText('Elia Massawe');
    await captureScreen(app, 'calls-history');
    await app.pressButton('Juma Mrisho');
    await captureWithText(app, t('calls.outcomes.endedByExpert'), 'callSummary-endedEarly');
  });
});

it('captures a call on a small screen with large text, a long name and the highest price', async () => {
  const app = await openAppForCalls(EXTREME_VARIANT);
  const { t, expertId } = app;
  const { firestore } = createEmulatorAdminClients(PROJECT_ID);
  for (const path of ['experts', 'publicProfiles'])
    await firestore.doc(`${path}/${expertId}`).update({ callRatePerMinTzs: 50_000 });
  const { studentId } = await runAction('createStudent', { displayName: LONGEST_NAME });
  const booking = { expertId, studentId, minutes: 120 };

  const callId = await app.receiveRing(booking);
  await captureScreen(app, 'call-incomingExtreme');
  await app.acceptRing();
  await runAction('skipToCallEnd', { callId });
  await runAction('requestExtension', { callId, minutes: 30 });
  await app.waitForText('1,275,000');
  await captureScreen(app, 'call-liveExtreme');
  await app.pressButton(t('calls.extension.accept', { minutes: 30 }));
  await app.pressButton(t('calls.live.end'));
  await captureScreen(app, 'call-endExtreme');
  await app.pressButton(t('calls.end.confirm'));
  await captureWithText(app, t('calls.summary.earned'), 'callSummary-extreme');
  await app.pressButton(t('common.done'));

  await runAction('bookCall', { ...booking, startsInMinutes: 4_000 });
  await app.pressTab(t('inbox.conversations.title'));
  await app.waitForText('6,000,000');
  await captureScreen(app, 'calls-conversationsExtreme');
  await app.pressButton(t('common.minuteCount', { minutes: 120 }));
  await captureScreen(app, 'calls-upcomingExtreme');
  await app.pressButton(t('calls.cancel.action'));
  await app.pressButton(t('calls.cancel.confirm'));
  await captureWithText(app, t('calls.upcoming.emptyTitle'), 'calls-upcomingEmpty');
});
