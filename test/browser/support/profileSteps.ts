async function uploadDocument(app, label) {
  await app.pressButton(label);
  await app.chooseFixture(app.t('profile.upload.sources.pdf'), 'certificate.pdf');
  await app.findControl('button', `${label} ${app.t('profile.upload.uploaded')}`).waitFor();
}

export async function fillAboutStep(app) {
  const { t } = app;
  await app.pressButton(t('profile.photo'));
  await app.chooseFixture(t('profile.upload.sources.library'), 'portrait.jpg');
  await app.waitForText(t('profile.upload.uploaded'));
  await app.enterText(t('profile.displayName'), 'Dr. Halima Said');
  await app.enterText(t('profile.bio'), 'I teach statistics and supervise postgraduate research.');
  await app.findControl('checkbox', t('profile.disciplines.research')).click();
}

export async function fillCredentialsStep(app) {
  const { t } = app;
  await app.enterText(t('profile.credential.title'), 'PhD in Statistics');
  await app.enterText(t('profile.credential.institution'), 'University of Dodoma');
  await app.enterText(t('profile.credential.year'), '2019');
  await uploadDocument(app, t('profile.credential.document'));
  await uploadDocument(app, t('profile.identity.document'));
}
