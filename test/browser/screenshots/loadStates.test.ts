import { describe, it } from 'vitest';
import { runAction } from '../../../dev/simulator/client';
import { openApp } from '../support/appPage';
import { captureLoadStates, STANDARD_VARIANTS } from '../support/capture';

const FIRESTORE_URL = /firestore/i;
const GROUP_NAME = 'ECG Reading Club';

/** Loads the Inbox and the list of groups, then leaves each further Firestore request unanswered. */
async function openStalledApp(variant) {
  const { contact, expertId } = await runAction('createExpert', {});
  await runAction('createGroup', { expertId, name: GROUP_NAME });
  const app = await openApp(variant);
  await app.signIn(contact);
  await app.waitForText(app.t('inbox.paid.emptyTitle'));
  await app.pressTab(app.t('groups.title'));
  await app.waitForText(GROUP_NAME);
  await app.stallRequests(FIRESTORE_URL);
  return { app, t: app.t, expertId };
}

function tapNotification({ page }, expertId, type) {
  const message = { id: type, expertId, type, refId: 'uncached' };
  return page.evaluate((event) => window.pushService.emitEvent(event), { kind: 'open', message });
}

const SCREEN_OPENERS = {
  inbox: (app) => app.pressTab(app.t('inbox.title')),
  groups: (app) => app.pressTab(app.t('groups.title')),
  async calls(app, expertId) {
    await app.pressTab(app.t('inbox.title'));
    await tapNotification(app, expertId, 'newBooking');
    await app.waitForText(app.t('calls.upcoming.title'));
  },
};

describe.each(STANDARD_VARIANTS)('$themeName $locale', (variant) => {
  it('captures the first load of the account', async () => {
    const { contact } = await runAction('createExpert', {});
    const app = await openApp(variant);
    await app.stallRequests(FIRESTORE_URL);
    await app.signIn(contact);

    await captureLoadStates(app, 'account');
  });

  it.each(Object.entries(SCREEN_OPENERS))('captures the first load of %s', async (screenName, openScreen) => {
    const { contact, expertId } = await runAction('createExpert', {});
    const app = await openApp(variant);
    // The expert's document loads. The first query stalls the stream.
    await app.page.route(FIRESTORE_URL, async (route, request) => {
      if (!request.postData()?.includes('structuredQuery')) await route.continue();
    });
    await app.signIn(contact);
    await openScreen(app, expertId);

    await captureLoadStates(app, screenName);
  });

  it('captures the tabs of a group', async () => {
    const { app, t } = await openStalledApp(variant);

    await app.pressButton(GROUP_NAME);
    await captureLoadStates(app, 'groupChat');
    await app.pressButton(t('chat.composer.attach'));
    await app.pressButton(t('chat.composer.options.savedReply'));
    await captureLoadStates(app, 'savedReplies');
    await app.dismissSheet();
    await app.pressTab(t('groups.tabs.members'));
    await captureLoadStates(app, 'groupMembers');
    await app.pressTab(t('groups.tabs.requests'));
    await captureLoadStates(app, 'groupRequests');
  });

  it('captures the earnings and the wallet', async () => {
    const { app, t } = await openStalledApp(variant);

    await app.pressTab(t('earnings.title'));
    await captureLoadStates(app, 'earnings');
    await app.pressTab(t('wallet.title'));
    await captureLoadStates(app, 'wallet');
    await app.pressButton(t('wallet.methods.title'));
    await captureLoadStates(app, 'payout');
  });

  it('captures the withdrawal form', async () => {
    const { app, t } = await openStalledApp(variant);

    await app.pressTab(t('wallet.title'));
    await app.pressButton(t('wallet.withdraw.title'));
    await app.findControl('heading', t('wallet.withdraw.title')).waitFor();
    await captureLoadStates(app, 'withdraw');
  });

  it('captures the history and the screens behind Settings', async () => {
    const { app, t } = await openStalledApp(variant);

    await app.pressTab(t('inbox.title'));
    await app.pressButton(t('inbox.history.title'));
    await captureLoadStates(app, 'history');
    await app.goBack();
    await app.pressTab(t('settings.title'));
    await app.stallRequests(/getDeletionStatus/);
    for (const [screenName, rowTitle] of Object.entries({
      availability: t('availability.title'),
      profilePreview: 'Dr. Amina Mwakyusa',
      blockedStudents: t('accounts.blocked.title'),
      deleteAccount: t('accounts.deletion.title'),
    })) {
      await app.pressButton(rowTitle);
      await captureLoadStates(app, screenName);
      await app.goBack();
    }
  });

  it('captures the screens that a notification opens', async () => {
    const { app, expertId } = await openStalledApp(variant);

    for (const [screenName, type] of Object.entries({
      thread: 'newQuestion',
      group: 'groupMessage',
      receipt: 'withdrawalResult',
      callSummary: 'missedCall',
    })) {
      await tapNotification(app, expertId, type);
      await captureLoadStates(app, screenName);
    }
  });
});
