import { describe, it } from 'vitest';
import { runAction } from '../../../dev/simulator/client';
import { openApp } from '../support/appPage';
import {
  captureScreen,
  captureSubmitStates,
  EXTREME_VARIANT,
  LONGEST_NAME,
  STANDARD_VARIANTS,
} from '../support/capture';

describe.each([
  ...STANDARD_VARIANTS.map((variant) => ({
    variant,
    suffix: '',
    studentName: 'Baraka Mushi',
    topUpTzs: 20_000,
  })),
  { variant: EXTREME_VARIANT, suffix: 'Extreme', studentName: LONGEST_NAME, topUpTzs: 12_345_678 },
])('$variant.themeName $variant.locale $suffix', ({ variant, suffix, studentName, topUpTzs }) => {
  async function openAsExpert(prepareAccount = async (_expertId) => {}) {
    const { contact, expertId } = await runAction('createExpert', {});
    await prepareAccount(expertId);
    const app = await openApp(variant);
    await app.signIn(contact);
    return { app, t: app.t, captureState: (name) => captureScreen(app, `${name}${suffix}`) };
  }

  it('captures reporting and blocking', async () => {
    const { app, t, captureState } = await openAsExpert(async (expertId) => {
      const studentId = `reported-${expertId}`;
      await runAction('createStudent', { studentId, displayName: studentName });
      await runAction('askQuestion', { expertId, studentId });
    });

    await app.pressButton(studentName);
    await app.pressButton(t('accounts.moreOptions'));
    await captureState('report-menu');
    await app.pressButton(t('accounts.report.student'));
    await app.pressButton(t('accounts.report.send'));
    await captureState('report-error');
    await app.findControl('radio', t('accounts.report.categories.cheating')).click();
    await app.enterText(t('accounts.report.details'), 'He asked me to sit his online exam.');
    await captureState('report-filled');
    await captureSubmitStates(app, 'report', /createReport/, () =>
      app.pressButton(t('accounts.report.send')),
    );
    await app.pressButton(t('accounts.report.send'));
    await app.waitForText(t('accounts.report.sentTitle'));
    await captureState('report-sent');
    await app.pressButton(t('accounts.block.action'));
    await captureState('blockedStudents-block');
    await app.pressButton(t('accounts.block.confirm'));
    await app.pressButton(t('common.done'));
    await app.goBack();

    await app.pressTab(t('settings.title'));
    await app.pressButton(t('accounts.blocked.title'));
    await app.waitForText(t('accounts.blocked.body'));
    await captureState('blockedStudents-list');
    await app.pressButton(studentName);
    await captureState('blockedStudents-unblock');
    await app.pressButton(t('accounts.unblock.confirm'));
    await app.waitForText(t('accounts.blocked.emptyTitle'));
    await captureState('blockedStudents-empty');
  });

  it('captures the partner ID, the storage and a deletion', async () => {
    const { app, t, captureState } = await openAsExpert((expertId) =>
      runAction('topUpWallet', { expertId, amountTzs: 750 }),
    );

    await app.pressTab(t('settings.title'));
    await app.pressButton(t('accounts.partner.title'));
    await app.pressButton(t('accounts.partner.link'));
    await captureState('partner-error');
    await app.enterText(t('accounts.partner.label'), 'UDSM-STAFF-0042');
    await app.pressButton(t('accounts.partner.link'));
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
    await app.findText(t('accounts.partner.notLinked')).waitFor({ state: 'detached' });
    await app.pressButton(t('accounts.partner.title'));
    await captureState('partner-linked');
    await app.dismissSheet();
    await app.pressButton(t('settings.storage.title'));
    await captureState('storage-empty');
    await app.dismissSheet();
    await app.findControl('button', t('accounts.deletion.title')).scrollIntoViewIfNeeded();
    await captureState('settings-account');

    await app.pressButton(t('accounts.deletion.title'));
    await app.waitForText(t('accounts.deletion.readyTitle'));
    await captureState('deleteAccount-ready');
    await app.pressButton(t('accounts.deletion.action'));
    await captureState('deleteAccount-confirm');
    await app.pressButton(/750/);
    await app.waitForText(t('accounts.deletion.doneTitle'));
    await captureState('deleteAccount-done');
  });

  it('captures a blocked deletion and the edits of a verified profile', async () => {
    const { app, t, captureState } = await openAsExpert(async (expertId) => {
      const { groupId } = await runAction('createGroup', { expertId });
      await runAction('addGroupMember', { groupId });
      await runAction('askQuestion', { expertId });
      await runAction('bookCall', { expertId, startsInMinutes: 120 });
      await runAction('topUpWallet', { expertId, amountTzs: topUpTzs });
    });

    await app.pressTab(t('settings.title'));
    await app.pressButton(t('accounts.deletion.title'));
    await app.waitForText(t('accounts.deletion.checklist'));
    await captureState('deleteAccount-blocked');
    await app.goBack();

    await app.pressButton('Dr. Amina Mwakyusa');
    await app.findText('ECG Reading Club').scrollIntoViewIfNeeded();
    await captureState('profilePreview-groups');
    await app.pressButton(t('profile.edit'));
    await app.pressButton(t('profile.photo'));
    await app.chooseFixture(t('profile.upload.sources.library'), 'portrait.jpg');
    await app.waitForText(t('profile.upload.uploaded'));
    await captureState('profileEditor-unreviewed');
    await app.enterText(t('profile.displayName'), 'Prof. Amina Mwakyusa');
    await captureState('profileEditor-reviewed');
    await app.goBack();
    await app.goBack();
    await app.pressButton(t('settings.storage.title'));
    await captureState('storage-used');
  });
});
