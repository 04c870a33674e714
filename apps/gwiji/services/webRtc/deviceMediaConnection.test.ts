import { setImmediate as flushPromises } from 'node:timers/promises';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices } from 'react-native-webrtc';
import { DEFAULT_MEDIA_CONTROLS } from '../callMedia';
import { CallNegotiator } from './callNegotiator';
import { DeviceMediaConnection } from './deviceMediaConnection';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(() => () => {}) }));
jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: jest.fn() } }));
jest.mock('./callNegotiator');

let connection;

afterEach(() => {
  connection.leaveCall();
  jest.clearAllMocks();
});

/** The capture completes at the next `flushPromises`. */
function joinCall({ audioTracks = [{}], videoTracks = [{}] } = {}) {
  const stream = {
    getAudioTracks: () => audioTracks,
    getVideoTracks: () => videoTracks,
    toURL: () => 'local',
    release: jest.fn(),
  };
  const onStatusChange = jest.fn();
  mediaDevices.getUserMedia.mockResolvedValue(stream);
  connection = new DeviceMediaConnection({ notification: { title: 'Call', body: 'Return' }, onStatusChange });
  return { stream, audioTrack: audioTracks[0], videoTrack: videoTracks[0], onStatusChange };
}

describe('DeviceMediaConnection', () => {
  it('releases the devices, the audio route, the service and the peer connection when it leaves', async () => {
    const { stream } = joinCall();
    await flushPromises();

    connection.leaveCall();

    expect(stream.release).toHaveBeenCalledTimes(1);
    expect(InCallManager.stop).toHaveBeenCalledTimes(1);
    // Only Android runs a foreground service.
    expect(BackgroundService.stop).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
    expect(CallNegotiator.prototype.closeConnection).toHaveBeenCalledTimes(1);
  });

  it('releases a capture that completes after it has left', async () => {
    const { stream } = joinCall();

    connection.leaveCall();
    await flushPromises();

    expect(stream.release).toHaveBeenCalledTimes(1);
    expect(InCallManager.start).not.toHaveBeenCalled();
  });

  it('reports a missing microphone and releases the camera', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { stream, onStatusChange } = joinCall({ audioTracks: [] });

    await flushPromises();

    expect(onStatusChange).toHaveBeenCalledWith({ connectionState: 'captureFailed' });
    expect(stream.release).toHaveBeenCalledTimes(1);
  });

  it('applies a mute that precedes the capture', async () => {
    const { audioTrack } = joinCall();

    connection.setControls({ ...DEFAULT_MEDIA_CONTROLS, isMuted: true });
    await flushPromises();

    expect(audioTrack.enabled).toBe(false);
  });

  it('stops the camera in audio-only mode', async () => {
    const { videoTrack } = joinCall();
    await flushPromises();

    connection.setControls({ ...DEFAULT_MEDIA_CONTROLS, isAudioOnly: true });

    expect(videoTrack.enabled).toBe(false);
  });

  it('leaves the audio in a headset until the speaker control is used', async () => {
    joinCall();
    await flushPromises();

    connection.setControls({ ...DEFAULT_MEDIA_CONTROLS, isMuted: true });

    expect(InCallManager.setForceSpeakerphoneOn).not.toHaveBeenCalled();
  });

  it('restarts ICE when the network changes', async () => {
    joinCall();
    await flushPromises();
    const [reportNetwork] = addNetworkListener.mock.lastCall;

    for (const type of ['wifi', 'wifi', 'cellular']) reportNetwork({ type, isConnected: true });

    expect(CallNegotiator.prototype.restartIce).toHaveBeenCalledTimes(1);
  });
});
