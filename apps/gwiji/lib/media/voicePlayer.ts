import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { createStore } from 'zustand/vanilla';
import { acquireAudioSession, releaseAudioSession } from '../../services/audioSession';
import { logFailure } from '../errors';
import { setVoiceAudioMode } from './voiceRecording';

const STATUS_INTERVAL_MS = 200;
const PLAYBACK_RATES = [1, 1.5, 2];

export interface Playback {
  uri: string;
  status: 'playing' | 'paused' | 'failed';
  positionSec: number;
}

/** Plays every voice note of the session, so at most one plays at a time. */
export class VoicePlayer {
  readonly store = createStore<{ playback: Playback | null; rate: number }>(() => ({
    playback: null,
    rate: 1,
  }));
  private player: AudioPlayer | null = null;

  playNote(uri: string): void {
    setVoiceAudioMode('playback').catch(logFailure('Setting the audio mode'));
    acquireAudioSession('playback');
    const player = this.loadNote(uri);
    player.setPlaybackRate(this.store.getState().rate, 'high');
    player.play();
    this.updatePlayback({ status: 'playing' });
  }

  pauseNote(): void {
    this.player?.pause();
    this.updatePlayback({ status: 'paused' });
    releaseAudioSession('playback');
  }

  seekNote(uri: string, positionSec: number): void {
    if (this.store.getState().playback?.uri !== uri) this.stopPlayback();
    this.loadNote(uri).seekTo(positionSec).catch(logFailure('Seeking in a voice note'));
    this.updatePlayback({ positionSec });
  }

  selectNextRate(): void {
    const rate = PLAYBACK_RATES[PLAYBACK_RATES.indexOf(this.store.getState().rate) + 1] ?? 1;
    this.store.setState({ rate });
    this.player?.setPlaybackRate(rate, 'high');
  }

  stopPlayback(): void {
    this.unloadNote();
    releaseAudioSession('playback');
  }

  private unloadNote(): void {
    this.player?.pause();
    this.player?.remove();
    this.player?.release();
    this.player = null;
    this.store.setState({ playback: null });
  }

  private loadNote(uri: string): AudioPlayer {
    const { playback } = this.store.getState();
    if (this.player && playback?.uri === uri && playback.status !== 'failed') return this.player;

    this.unloadNote();
    // By default iOS deactivates the audio session 100 ms after a pause, which stops a recording or call begun since.
    const player = createAudioPlayer(
      { uri },
      { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
    );
    player.shouldCorrectPitch = true;
    player.addListener(
      'playbackStatusUpdate',
      (status) => player === this.player && this.applyStatus(status),
    );
    this.player = player;
    this.store.setState({ playback: { uri, status: 'paused', positionSec: 0 } });
    return player;
  }

  private applyStatus({
    error,
    didJustFinish,
    isLoaded,
    isBuffering,
    playing,
    currentTime,
  }: AudioStatus): void {
    if (error) {
      this.updatePlayback({ status: 'failed' });
      releaseAudioSession('playback');
    } else if (didJustFinish) {
      this.stopPlayback();
    } else if (isLoaded && !isBuffering) {
      this.updatePlayback({ status: playing ? 'playing' : 'paused', positionSec: currentTime });
    }
  }

  private updatePlayback(changes: Partial<Playback>): void {
    this.store.setState(({ playback }) => ({ playback: playback && { ...playback, ...changes } }));
  }
}
