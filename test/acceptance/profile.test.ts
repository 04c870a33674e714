import { act, screen, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { runAction } from '../../dev/simulator/client';
import { stallTransfer } from '../fakes/fileTransfer';
import { deniedPermissions } from '../jest/mediaModules';
import { launchAsExpert } from './support/device';
import { enterText, pressButton, pressControl, pressTab } from './support/interactions';

const UPLOADED_TEXT = 'Uploaded. Tap to replace.';

async function pickFile(fieldLabel, sourceLabel) {
  await pressButton(fieldLabel);
  await pressButton(sourceLabel);
}

async function uploadFile(fieldLabel, sourceLabel) {
  await pickFile(fieldLabel, sourceLabel);
  await waitFor(() =>
    expect(screen.getByRole('button', { name: fieldLabel })).toHaveTextContent(UPLOADED_TEXT, {
      exact: false,
    }),
  );
}

async function completeAboutStep() {
  await enterText('Your name', 'Dr. Halima Said');
  await enterText('Short bio', 'I teach statistics.');
  await pressControl('checkbox', 'Mathematics');
  await pressButton('Continue');
}

async function advanceToLastStep() {
  for (const stepTitle of ['Your credentials', 'Set your rates', 'Your hours']) {
    await pressButton('Continue');
    await screen.findByText(stepTitle);
  }
}

describe('profile editor', () => {
  it('acceptance 1: a completed profile shows submitted with booking controls locked', async () => {
    await launchAsExpert({ status: 'draft' });

    await uploadFile('Profile photo', 'Choose a photo');
    await completeAboutStep();
    await enterText('Degree, licence or certificate', 'PhD in Statistics');
    await enterText('Institution', 'University of Dodoma');
    await enterText('Year awarded', '2019');
    await uploadFile('Certificate', 'Choose a PDF');
    await uploadFile('National ID or passport', 'Take a photo');
    await pressButton('Continue');
    await enterText('Paid question', 'TSh 5,000/=');
    await pressButton('Continue');
    await pressButton('Submit for verification');

    expect(await screen.findByText('Submitted for review')).toBeVisible();
    expect(screen.getByText('Questions, calls and groups unlock once you are verified.')).toBeVisible();
    expect(screen.queryByText('Inbox')).toBeNull();
  });

  it('names the missing fields of a step', async () => {
    await launchAsExpert({ status: 'draft' });

    await pressButton('Continue');

    expect(await screen.findByText('Enter a name.')).toBeVisible();
    expect(screen.getByText('Choose 1 to 5 fields.')).toBeVisible();
  });

  it('restores the step and its input after a restart', async () => {
    const { device } = await launchAsExpert({ status: 'draft' });
    await completeAboutStep();
    await enterText('Institution', 'University of Dodoma');

    await device.restartApp();

    expect(await screen.findByLabelText('Institution')).toHaveDisplayValue('University of Dodoma');
  });

  it('uploads the photo of a camera that outlived the app', async () => {
    const { device } = await launchAsExpert({ status: 'draft' });
    launchCameraAsync.mockClear().mockReturnValueOnce(new Promise(() => {}));
    await pickFile('Profile photo', 'Take a photo');
    await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
    getPendingResultAsync.mockResolvedValueOnce({
      assets: [{ uri: 'data:image/jpeg,photo', width: 400, height: 400 }],
    });

    await device.restartApp();

    expect(await screen.findByText(UPLOADED_TEXT)).toBeVisible();
  });

  it('retries a failed upload without a second pick', async () => {
    const { device } = await launchAsExpert({ status: 'draft' });
    jest
      .spyOn(device.services.fileTransfer, 'uploadFile')
      .mockRejectedValueOnce(new Error('Connection reset'));
    await pickFile('Profile photo', 'Choose a photo');

    await pressButton('Try again');

    expect(await screen.findByText(UPLOADED_TEXT)).toBeVisible();
  });

  it('asks before Back cancels an upload', async () => {
    const { device } = await launchAsExpert({ status: 'draft' });
    const upload = jest.spyOn(device.services.fileTransfer, 'uploadFile').mockImplementation(stallTransfer);
    await completeAboutStep();
    await pickFile('Certificate', 'Choose a PDF');
    await waitFor(() => expect(upload).toHaveBeenCalled());

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeVisible();
  });

  it('links to the system settings when the camera is denied', async () => {
    await launchAsExpert({ status: 'draft' });
    deniedPermissions.add('camera');

    await pickFile('Profile photo', 'Take a photo');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
  });
});

describe('verification', () => {
  it('acceptance 2: approval shows the badge and makes the Inbox reachable', async () => {
    const { expertId } = await launchAsExpert({ status: 'submitted' });
    await screen.findByText('Submitted for review');

    await runAction('approveExpert', { expertId });

    expect(await screen.findByLabelText('Verified expert')).toBeVisible();
    await pressButton('Go to Inbox');
    expect(await screen.findByText('Paid threads')).toBeVisible();
  });

  it('shows the time and address of an in-person check', async () => {
    await launchAsExpert({ status: 'inPerson', disciplines: ['law'] });

    expect(await screen.findByText(/10:00 Gwiji office/)).toBeVisible();
  });

  it('lets a rejected expert resubmit', async () => {
    await launchAsExpert({ status: 'rejected' });

    await pressButton('Edit and resubmit');
    await advanceToLastStep();
    await pressButton('Submit for verification');

    expect(await screen.findByText('Submitted for review')).toBeVisible();
  });

  it('keeps the Inbox under a status banner during a new review', async () => {
    const { device } = await launchAsExpert();
    await pressTab('Settings');
    await pressButton('Dr. Amina Mwakyusa');
    await pressButton('Edit profile');
    await enterText('Your name', 'Prof. Amina Mwakyusa');
    await advanceToLastStep();
    await pressButton('Submit for verification');
    await pressButton('Submit changes');
    await screen.findByText('Verification');
    await screen.findByText('Submitted for review');

    await device.restartApp();

    expect(await screen.findByText('Paid threads')).toBeVisible();
    expect(screen.getByText(/New bookings are stopped/)).toBeVisible();
  });
});

describe('editing a verified profile', () => {
  async function launchIntoEditor() {
    const launch = await launchAsExpert();
    await pressTab('Settings');
    await pressButton('Dr. Amina Mwakyusa');
    await pressButton('Edit profile');
    return launch;
  }

  it('publishes a new photo and bio without a review', async () => {
    const { expertId } = await launchIntoEditor();

    await uploadFile('Profile photo', 'Choose a photo');
    await enterText('Short bio', 'I now teach biostatistics.');
    await pressButton('Save changes');

    expect(await screen.findByText('This is what students see.')).toBeVisible();
    await waitFor(async () =>
      expect(await runAction('getPublicProfile', { expertId })).toMatchObject({
        bio: 'I now teach biostatistics.',
        photoUrl: expect.stringContaining(`profilePhotos/${expertId}/`),
      }),
    );
  });

  it('stays on Settings when a save finishes after the editor was left', async () => {
    const { localDatabase } = (await launchIntoEditor()).device.services;
    const executeStatement = localDatabase.executeStatement.bind(localDatabase);
    let finishSave;
    jest
      .spyOn(localDatabase, 'executeStatement')
      .mockImplementation((sql, parameters) =>
        sql.startsWith('DELETE FROM drafts')
          ? new Promise((resolve) => (finishSave = resolve))
          : executeStatement(sql, parameters),
      );
    await enterText('Short bio', 'I now teach biostatistics.');
    await pressButton('Save changes');
    await waitFor(() => expect(finishSave).toBeDefined());
    await pressButton('Back');
    await screen.findByText('This is what students see.');
    await pressButton('Back');

    await act(async () => finishSave([]));

    expect(screen.getByRole('tab', { name: 'Inbox' })).toBeVisible();
  });

  it('drops a drafted rate after another one was saved in Settings', async () => {
    await launchIntoEditor();
    await pressButton('Continue');
    await screen.findByText('Your credentials');
    await pressButton('Continue');
    await enterText('Paid question', '2,000');
    for (const title of ['Your credentials', 'Short bio', 'This is what students see.', 'Sign out']) {
      await pressButton('Back');
      await screen.findByText(title);
    }
    await pressButton(/^Paid question/);
    await enterText('Paid question', '9,000');
    await pressButton('Save');
    await screen.findByText('TSh 9,000');

    await pressButton('Dr. Amina Mwakyusa');
    await pressButton('Edit profile');
    await screen.findByLabelText('Short bio');

    expect(screen.queryByText('Undo my changes')).toBeNull();
  });

  it('cannot save a new name without a review', async () => {
    await launchIntoEditor();

    await enterText('Short bio', 'I now teach biostatistics.');
    await enterText('Your name', 'Prof. Amina Mwakyusa');

    expect(await screen.findByText(/your profile needs a new review/)).toBeVisible();
    expect(screen.queryByText('Save changes')).toBeNull();
  });

  it('does not count a trailing space in the name as a change', async () => {
    await launchIntoEditor();

    await enterText('Your name', 'Dr. Amina Mwakyusa ');
    await enterText('Short bio', 'I now teach biostatistics.');

    expect(await screen.findByText('Save changes')).toBeVisible();
  });

  it('restores the saved profile on request', async () => {
    await launchIntoEditor();
    await enterText('Your name', 'Prof. Amina Mwakyusa');

    await pressButton('Undo my changes');
    await pressButton('Discard');

    expect(await screen.findByDisplayValue('Dr. Amina Mwakyusa')).toBeVisible();
  });
});
