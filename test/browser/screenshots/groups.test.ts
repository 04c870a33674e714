import { describe, it } from 'vitest';
import { runAction } from '../../../dev/simulator/client';
import { openApp } from '../support/appPage';
import {
  captureScreen,
  captureSubmitStates,
  captureWithText,
  EXTREME_VARIANT,
  LONGEST_NAME,
  STANDARD_VARIANTS,
} from '../support/capture';
import { pressAndHold } from '../support/chatSteps';

const GROUP_NAME = 'ECG Reading Club';

async function openGroupsTab(variant, contact) {
  const app = await openApp(variant);
  await app.signIn(contact);
  await app.pressTab(app.t('groups.title'));
  return app;
}

async function openSampleGroups(variant) {
  const { contact, expertId } = await runAction('createExpert', {});
  const { groupIds } = await runAction('seedGroupHistory', { expertId });
  await runAction('fillGroup', { groupId: groupIds[0], seatCount: 168 });
  await runAction('fillGroup', { groupId: groupIds[1], seatCount: 38 });
  const app = await openGroupsTab(variant, contact);
  await app.waitForText('bundle branch');
  return { app, t: app.t, groupId: groupIds[0] };
}

describe.each(STANDARD_VARIANTS)('$themeName $locale', (variant) => {
  it('captures the first group and its empty tabs', async () => {
    const { contact, expertId } = await runAction('createExpert', {});
    const app = await openGroupsTab(variant, contact);
    const { t } = app;

    await app.waitForText(t('groups.emptyTitle'));
    await captureScreen(app, 'groups-empty');
    await app.pressButton(t('groups.emptyAction'));
    await captureScreen(app, 'groupForm-new');
    await app.enterText(t('groups.form.cap'), '501');
    await app.pressButton(t('groups.form.create'));
    await captureScreen(app, 'groupForm-invalid');
    await app.enterText(t('groups.form.name'), GROUP_NAME);
    await app.enterText(t('groups.form.subject'), 'Cardiology');
    await app.enterText(t('groups.form.description'), 'One tracing a day.');
    await app.enterText(t('groups.form.cap'), '200');
    await app.findControl('radio', t('groups.icons.health')).click();
    await captureScreen(app, 'groupForm-filled');
    await captureSubmitStates(app, 'groupForm', /createGroup/, () =>
      app.pressButton(t('groups.form.create')),
    );
    await app.pressButton(t('groups.form.create'));

    await app.pressButton(GROUP_NAME);
    await app.waitForText(t('chat.noMessagesHint'));
    await captureScreen(app, 'groupChat-empty');
    await app.pressTab(t('groups.tabs.requests'));
    await app.waitForText(t('groups.requests.emptyTitle'));
    await captureScreen(app, 'groupRequests-empty');
    await app.pressTab(t('groups.tabs.members'));
    await app.waitForText(t('groups.members.empty.active.title'));
    await captureScreen(app, 'groupMembers-empty');

    await app.goBack();
    await runAction('rejectExpert', { expertId });
    await app.waitForText(t('verification.salesStopped'));
    await captureScreen(app, 'groups-notApproved');
    await app.pressButton(t('groups.new'));
    await captureScreen(app, 'groupForm-blocked');
  });

  it('captures the list, the chat and the options', async () => {
    const { app, t } = await openSampleGroups(variant);
    const readerCountText = t('groups.readers.seenBy', { readerCount: 2 });

    await captureScreen(app, 'groups-filled');
    await app.pressButton(GROUP_NAME);
    await app.waitForText(readerCountText);
    await captureScreen(app, 'groupChat-filled');
    await app.pressButton(`${t('groups.pins.title', { count: 1 })}: Saturday`);
    await captureScreen(app, 'groupChat-pins');
    await app.dismissSheet();
    await pressAndHold(app, readerCountText);
    await captureScreen(app, 'groupChat-actions');
    await app.pressButton(t('groups.readers.action'));
    await captureScreen(app, 'groupChat-readers');
    await app.dismissSheet();
    await pressAndHold(app, 'bundle branch');
    await captureScreen(app, 'groupChat-memberActions');
    await app.pressButton(t('groups.deleteMessage.action'));
    await captureScreen(app, 'groupChat-delete');
    await app.pressButton(t('groups.deleteMessage.confirm'));
    await app.pressButton(t('chat.composer.attach'));
    await captureScreen(app, 'groupChat-attach');
    await app.chooseFixture(t('chat.composer.options.file'), 'certificate.pdf');
    await captureWithText(app, 'certificate.pdf', 'groupChat-fileDraft');
    await app.pressButton(t('chat.composer.removeAttachment'));
    await app.pressButton(t('chat.composer.attach'));
    await app.pressButton(t('chat.composer.options.announcement'));
    await captureScreen(app, 'groupChat-announcementDraft');
    await app.pressButton(t('chat.composer.removeAnnouncement'));

    await app.pressButton(t('groups.options.title'));
    await app.findControl('switch', t('groups.options.isMuted.title')).click();
    await app.findControl('switch', t('groups.options.isAnnouncementsOnly.title')).click();
    await app.waitForText(t('groups.chat.announcementsOnly'));
    await captureScreen(app, 'groupChat-options');
    await app.pressButton(t('groups.edit'));
    await captureScreen(app, 'groupForm-edit');
    await app.goBack();
    await app.pressButton(t('groups.options.title'));
    await app.pressButton(t('groups.archive.action'));
    await app.waitForText('15,000');
    await captureScreen(app, 'groupChat-archive');
    await app.pressButton(t('groups.archive.action'));
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
    await captureScreen(app, 'groupChat-archived');
    await app.goBack();
    await app.setOnline(false);
    await captureScreen(app, 'groups-archivedOffline');
  });

  it('captures the requests and the members', async () => {
    const { app, t, groupId } = await openSampleGroups(variant);
    await runAction('skipToRenewal', { groupId, studentId: 'sample-neema' });
    await app.pressButton(GROUP_NAME);

    await app.pressTab(t('groups.tabs.requests'));
    await app.waitForText('Juma Mrisho');
    await captureScreen(app, 'groupRequests-filled');
    await app.findControl('checkbox', t('groups.requests.selectAll')).click();
    await captureScreen(app, 'groupRequests-selected');
    await captureSubmitStates(app, 'groupRequests', /respondToMemberships/, () =>
      app.pressButton(t('groups.requests.accept', { count: 3 })),
    );
    await app.pressButton(t('groups.requests.reject', { count: 3 }));
    await captureScreen(app, 'groupRequests-reject');
    await app.dismissSheet();

    await app.pressTab(t('groups.tabs.members'));
    await app.waitForText('Agnes');
    await captureScreen(app, 'groupMembers-filled');
    await app.enterText(t('groups.members.search'), 'kimaro');
    await app.waitForText('Neema Kimaro');
    await captureScreen(app, 'groupMembers-search');
    await app.pressButton(t('groups.remove.action', { name: 'Neema Kimaro' }));
    await captureScreen(app, 'groupMembers-remove');
    await app.dismissSheet();
    await app.findControl('radio', t('groups.members.states.lapsed')).click();
    await app.waitForText(t('groups.members.empty.search.title'));
    await captureScreen(app, 'groupMembers-noMatch');
    await app.pressButton(t('groups.members.clearSearch'));
    await app.waitForText('Daudi Swai');
    await captureScreen(app, 'groupMembers-lapsed');
    await app.pressButton('Daudi Swai');
    await captureScreen(app, 'groupMembers-member');
    await app.dismissSheet();

    await app.setOnline(false);
    await captureScreen(app, 'groupMembers-offline');
    await app.pressTab(t('groups.tabs.requests'));
    await captureScreen(app, 'groupRequests-offline');
  });
});

it('captures groups on a small screen with large text, long names and the highest price', async () => {
  const { contact, expertId } = await runAction('createExpert', {});
  const { groupId } = await runAction('createGroup', {
    expertId,
    name: LONGEST_NAME,
    subject: LONGEST_NAME,
    monthlyPriceTzs: 1_000_000,
  });
  const member = await runAction('createStudent', { displayName: LONGEST_NAME.replace('Prof.', 'Adv.') });
  await runAction('addGroupMember', { groupId, ...member });
  await runAction('postGroupText', { groupId, ...member });
  await runAction('requestToJoin', {
    groupId,
    ...(await runAction('createStudent', { displayName: LONGEST_NAME })),
  });
  await runAction('fillGroup', { groupId });
  const app = await openGroupsTab(EXTREME_VARIANT, contact);
  const { t } = app;

  await app.waitForText('Is the review');
  await captureScreen(app, 'groups-extreme');
  await app.pressButton(LONGEST_NAME);
  await app.waitForText('Adv. Mwanahamisi');
  await captureScreen(app, 'groupChat-extreme');
  await app.pressTab(t('groups.tabs.members'));
  await app.waitForText('Agnes');
  await captureScreen(app, 'groupMembers-extreme');
  await app.pressTab(t('groups.tabs.requests'));
  await app.waitForText(t('groups.requests.selectAll'));
  await captureScreen(app, 'groupRequests-extreme');
  await app.pressButton(t('groups.options.title'));
  await captureScreen(app, 'groupChat-optionsExtreme');
  await app.pressButton(t('groups.edit'));
  await captureScreen(app, 'groupForm-extreme');
});
