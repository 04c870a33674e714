import { runAction } from '../../../dev/simulator/client';
import { openApp } from './appPage';
import { FAKE_MICROPHONE_ARGUMENTS } from './chatSteps';

/** Opens the empty Inbox of a new expert, with the steps of a call. */
export async function openAppForCalls(variant = {}) {
  const { contact, expertId } = await runAction('createExpert', {});
  const app = await openApp(variant, FAKE_MICROPHONE_ARGUMENTS);
  const { t, page } = app;
  await app.signIn(contact);
  await app.waitForText(t('inbox.paid.emptyTitle'));

  return {
    ...app,
    expertId,

    async receiveRing(bookingOptions = {}) {
      const { callId } = await runAction('bookCall', { expertId, ...bookingOptions });
      await runAction('ringCall', { callId });
      await app.waitForText(t('calls.incoming.title'));
      return callId;
    },

    async acceptRing() {
      await app.pressButton(t('calls.incoming.accept'));
      await page.getByRole('timer').filter({ hasText: /\d/ }).waitFor();
    },

    reportMediaStatus: (status) =>
      page.evaluate((change) => window.fakeCallMedia.reportStatus(change), status),
  };
}
