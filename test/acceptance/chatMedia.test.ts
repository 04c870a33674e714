import { BYTES_PER_MEGABYTE, MAX_CLIP_BYTES } from '@gwiji/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { useVideoPlayer } from 'expo-video';
import { Linking } from 'react-native';
import { readFile } from 'node:fs/promises';
import { runAction } from '../../dev/simulator/client';
import { stallTransfer } from '../fakes/fileTransfer';
import { audioRecorder, CLIP_ASSET, deniedPermissions, setSystemVersion } from '../jest/mediaModules';
import { enterText, layOutChat, openThread, pressButton, pressTab } from './support/interactions';
import { attachToMessage, launchInThread, waitForMessages } from './support/threads';

const ANDROID_9_API_LEVEL = 28;

const readText = async (uri) => (await fetch(uri)).text();
const readFixtureText = (fileName) => readFile(`dev/simulator/fixtures/${fileName}`, 'utf8');

async function sendPickedMedia(optionName, caption = '') {
  await attachToMessage(optionName);
  await enterText('Caption', caption);
  await pressButton('Send');
  await screen.findByLabelText('Reply');
}

async function sendVoiceNote() {
  await pressButton('Record a voice note');
  await pressButton('Send');
  await screen.findByLabelText('Reply');
}

beforeEach(() => {
  audioRecorder.durationMillis = 5_000;
});

describe('media from the expert', () => {
  it('is queued offline, survives a restart and reaches the student', async () => {
    const { device, threadId } = await launchInThread();
    device.setOnline(false);
    await sendPickedMedia('Take a photo', 'See the table');
    await sendPickedMedia('Choose a clip');
    await sendVoiceNote();

    await device.restartApp();
    device.setOnline(true);

    const [, ...messages] = await waitForMessages(threadId, [{}, {}, {}, {}]);
    const entries = messages.map(async (message) => [
      message.type,
      { ...message, content: await readText(message.downloadUrl) },
    ]);
    expect(Object.fromEntries(await Promise.all(entries))).toMatchObject({
      photo: { content: 'photo', contentType: 'image/jpeg', body: 'See the table' },
      clip: { content: 'clip', contentType: 'video/mp4', durationSec: 8 },
      voice: { content: 'voice', contentType: 'audio/mp4', durationSec: 5 },
    });
  });

  it('is sent by Retry after its upload failed', async () => {
    const { device } = await launchInThread();
    const uploadFile = jest.spyOn(device.services.fileTransfer, 'uploadFile').mockResolvedValue(503);
    await sendPickedMedia('Choose a photo');
    await screen.findByText('The upload failed. Check your connection and try again.');
    uploadFile.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByLabelText('Sent')).toBeVisible();
  });

  it('shows its progress and can be cancelled', async () => {
    const { device } = await launchInThread();
    jest.spyOn(device.services.fileTransfer, 'uploadFile').mockImplementation(stallTransfer);
    await sendPickedMedia('Choose a clip');
    await screen.findByText('40% of 1 KB');

    await pressButton('Cancel upload');

    expect(await screen.findByText('Not sent: you cancelled the upload.')).toBeVisible();
  });

  it('is kept, with the reason, when the thread ended before its upload', async () => {
    const { device, threadId } = await launchInThread();
    device.setOnline(false);
    await sendPickedMedia('Choose a photo');
    await runAction('moveReplyDeadline', { threadId });

    device.setOnline(true);
    await screen.findByText('Not sent: this chat ended before the message arrived.');

    expect(await screen.findByRole('button', { name: 'Open photo' })).toBeVisible();
  });

  it('is removed from the device at sign-out', async () => {
    const { device } = await launchInThread();
    await sendPickedMedia('Choose a photo');
    await screen.findByLabelText('Sent');
    await attachToMessage('Choose a clip');
    await screen.findByLabelText('Caption');
    await waitFor(() => expect(device.services.fileTransfer.blobsByPath.size).toBe(2));

    await pressButton('Back');
    await pressTab('Settings');
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await screen.findByText('Send code');

    expect(device.services.fileTransfer.blobsByPath.size).toBe(0);
  });
});

describe('media from the student', () => {
  it('shows a photo offline after one download', async () => {
    const { device, threadId } = await launchInThread();
    await runAction('sendStudentMedia', { threadId, type: 'photo' });
    await screen.findByRole('button', { name: 'Open photo' });

    device.setOnline(false);
    await device.restartApp();
    await openThread();
    await pressButton('Open photo');
    await screen.findByRole('heading', { name: 'Photo' });

    const [{ uri }] = screen.getByLabelText('Photo').props.source;
    expect(await readText(uri)).toBe(await readFixtureText('tracing.jpg'));
  });

  it('plays a voice note', async () => {
    const { threadId } = await launchInThread();
    await runAction('sendStudentMedia', { threadId, type: 'voice' });

    await pressButton('Play voice note');

    expect(await readText(createAudioPlayer.mock.lastCall[0].uri)).toBe(await readFixtureText('voice.m4a'));
  });

  it('downloads a clip on a tap and plays it', async () => {
    const { threadId } = await launchInThread();
    await runAction('sendStudentMedia', { threadId, type: 'clip' });

    await pressButton('Download, 21 KB');
    await pressButton('Play clip');
    await screen.findByRole('heading', { name: 'Clip' });

    expect(await readText(useVideoPlayer.mock.lastCall[0])).toBe(await readFixtureText('clip.mp4'));
  });
});

describe('the composer', () => {
  it.each([
    [
      'That clip is longer than 60 seconds. Trim it or choose another.',
      () => launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ ...CLIP_ASSET, duration: 61_000 }] }),
    ],
    [
      'That clip is over 150 MB. Choose a smaller one.',
      (fileTransfer) => jest.spyOn(fileTransfer, 'getSizeBytes').mockResolvedValue(MAX_CLIP_BYTES + 1),
    ],
    [
      'Your phone could not save this. Free some space and try again.',
      (fileTransfer) => jest.spyOn(fileTransfer, 'getFreeBytes').mockResolvedValue(0),
    ],
  ])('keeps the draft and says "%s"', async (expectedMessage, causeFailure) => {
    const { device } = await launchInThread();
    await enterText('Reply', 'Watch this');
    causeFailure(device.services.fileTransfer);

    await attachToMessage('Choose a clip');
    await screen.findByText(expectedMessage);

    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Watch this');
  });

  it('keeps the draft when the outbox cannot be written', async () => {
    const { device } = await launchInThread();
    device.setOnline(false);
    await enterText('Reply', 'It measures surprise.');
    jest
      .spyOn(device.services.localDatabase, 'executeStatement')
      .mockRejectedValue(new Error('database or disk is full'));

    await pressButton('Send');
    await screen.findByText('Your phone could not save this. Free some space and try again.');

    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('It measures surprise.');
  });

  it('confirms the size of a clip over 10 MB', async () => {
    const { device } = await launchInThread();
    jest.spyOn(device.services.fileTransfer, 'getSizeBytes').mockResolvedValueOnce(24 * BYTES_PER_MEGABYTE);
    await attachToMessage('Choose a clip');

    await pressButton('Send');
    await pressButton('Send 24 MB');

    expect(await screen.findByLabelText('Sent')).toBeVisible();
  });

  it('refuses an empty recording', async () => {
    await launchInThread();
    audioRecorder.durationMillis = 100;

    await sendVoiceNote();

    expect(await screen.findByText(/^Nothing was recorded/)).toBeVisible();
  });

  it('stops a recording at three minutes and keeps it', async () => {
    await launchInThread();
    audioRecorder.durationMillis = 180_050;

    await pressButton('Record a voice note');
    await screen.findByRole('button', { name: 'Play voice note' });

    expect(screen.getByText(/^Recording stopped at 3 minutes/)).toBeVisible();
  });

  it('keeps a recording when the thread is left', async () => {
    await launchInThread();
    await pressButton('Record a voice note');
    await screen.findByLabelText('Recording');

    await pressButton('Back');
    await openThread();

    expect(await screen.findByRole('button', { name: 'Play voice note' })).toBeVisible();
  });

  it('gets the clip back after Android ended the app behind the camera', async () => {
    const { device } = await launchInThread();
    const cameraLaunch = new Promise((resolve) =>
      launchCameraAsync.mockImplementationOnce(() => new Promise(() => resolve())),
    );
    await attachToMessage('Record a clip');
    await cameraLaunch;
    getPendingResultAsync.mockResolvedValueOnce({ assets: [CLIP_ASSET] });

    await device.restartApp();
    await layOutChat();

    expect(await screen.findByText('0:08 · 1 KB')).toBeVisible();
  });

  it('picks from the library without the photos permission', async () => {
    await launchInThread();
    setSystemVersion(ANDROID_9_API_LEVEL);
    deniedPermissions.add('photos');

    await attachToMessage('Choose a photo');

    expect(await screen.findByLabelText('Caption')).toBeVisible();
  });

  it.each([
    ['Allow the microphone', 'microphone', () => pressButton('Record a voice note')],
    ['Allow your photos', 'photos', () => attachToMessage('Take a photo')],
  ])('says "%s" and links to the system settings after a denial', async (title, permission, startFeature) => {
    await launchInThread();
    Linking.openSettings.mockClear();
    setSystemVersion(ANDROID_9_API_LEVEL);
    deniedPermissions.add(permission);

    await startFeature();
    await screen.findByText(title);
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
