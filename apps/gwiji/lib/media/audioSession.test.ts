import { createAudioPlayer, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { createFakeFileTransfer } from '../../../../test/fakes/fileTransfer';
import { audioRecorder } from '../../../../test/jest/mediaModules';
import { createWebRtcCallMedia } from '../../services/webRtcCallMedia';
import { VoicePlayer } from './voicePlayer';
import { VoiceRecorder } from './voiceRecorder';

jest.mock('react-native-incall-manager', () => ({ startRingtone() {}, stopRingtone() {} }));
jest.mock('react-native-webrtc', () => ({}));
jest.mock('../../services/webRtc/deviceMediaConnection', () => ({}));

const voicePlayer = new VoicePlayer();
const voiceRecorder = new VoiceRecorder(createFakeFileTransfer({ isOnline: true }));
voiceRecorder.setNativeRecorder(audioRecorder);

const emitStatus = (status) =>
  createAudioPlayer.mock.results.at(-1).value.addListener.mock.lastCall[1](status);

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  setIsAudioActiveAsync.mockClear();
});

afterEach(() => voicePlayer.stopPlayback());

describe('the audio session', () => {
  it.each([
    ['ends', () => emitStatus({ didJustFinish: true })],
    ['fails', () => emitStatus({ error: 'Source error' })],
    ['is paused', () => voicePlayer.pauseNote()],
    ['is stopped', () => voicePlayer.stopPlayback()],
    ['is stopped by a seek in another note', () => voicePlayer.seekNote('second', 3)],
  ])('is deactivated when a voice note %s', (_description, endPlayback) => {
    voicePlayer.playNote('first');

    endPlayback();

    expect(setIsAudioActiveAsync.mock.calls).toEqual([[false]]);
  });

  it('is deactivated after a recording', async () => {
    await voiceRecorder.startRecording();

    await voiceRecorder.stopRecording([]);

    expect(setIsAudioActiveAsync.mock.calls).toEqual([[false]]);
  });

  it('stays active when one voice note replaces another', () => {
    voicePlayer.playNote('first');

    voicePlayer.playNote('second');

    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  it('stays active until the end of a ring that has stopped a recording', async () => {
    await voiceRecorder.startRecording();
    const stopRinging = createWebRtcCallMedia().startRinging();

    await voiceRecorder.stopRecording([]);
    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();

    stopRinging();
    expect(setIsAudioActiveAsync.mock.calls).toEqual([[false]]);
  });

  it('is not deactivated when a chat closes without having played a note', () => {
    voicePlayer.stopPlayback();

    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  it('is not deactivated on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    voicePlayer.playNote('first');

    voicePlayer.stopPlayback();

    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  });
});
