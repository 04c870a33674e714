import { createAudioPlayer } from 'expo-audio';
import { VoicePlayer } from './voicePlayer';

let voicePlayer;
let nativePlayer;

beforeEach(() => {
  voicePlayer = new VoicePlayer();
  voicePlayer.playNote('first');
  nativePlayer = createAudioPlayer.mock.results.at(-1).value;
});

const getPlayback = () => voicePlayer.store.getState().playback;
const emitStatus = (status) => nativePlayer.addListener.mock.lastCall[1](status);

describe('VoicePlayer', () => {
  it('stops a note when another starts', () => {
    voicePlayer.playNote('second');

    expect(nativePlayer.release).toHaveBeenCalled();
    expect(getPlayback()).toEqual({ uri: 'second', status: 'playing', positionSec: 0 });
  });

  it('leaves the iOS audio session active for a recording or call that follows', () => {
    expect(createAudioPlayer.mock.lastCall[1]).toMatchObject({ keepAudioSessionActive: true });
  });

  it('cycles through 1.5x, 2x and 1x', () => {
    for (let count = 0; count < 3; count++) voicePlayer.selectNextRate();

    expect(nativePlayer.setPlaybackRate.mock.calls.map(([rate]) => rate)).toEqual([1, 1.5, 2, 1]);
  });

  it('seeks in the playing note', () => {
    voicePlayer.seekNote('first', 34);

    expect(nativePlayer.seekTo).toHaveBeenCalledWith(34);
  });

  it('returns to the start after the note ends', () => {
    emitStatus({ didJustFinish: true });

    expect(getPlayback()).toBeNull();
  });

  it('reports a note that cannot be decoded', () => {
    emitStatus({ error: 'Source error' });

    expect(getPlayback().status).toBe('failed');
  });
});
