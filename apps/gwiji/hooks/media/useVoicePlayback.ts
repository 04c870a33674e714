import { useStore } from 'zustand';
import { useSession } from '../app/useSession';

/** Controls the voice note at `uri`. Only the caller whose note is loaded renders as it plays. */
export function useVoicePlayback(uri: string | null) {
  const { voicePlayer } = useSession();
  const playback = useStore(voicePlayer.store, (state) =>
    state.playback?.uri === uri ? state.playback : null,
  );
  const rate = useStore(voicePlayer.store, (state) => state.rate);
  const isPlaying = playback?.status === 'playing';

  return {
    isPlaying,
    hasFailed: playback?.status === 'failed',
    /** Null until the note has been played or sought. */
    positionSec: playback?.positionSec ?? null,
    rate,
    togglePlayback: () => (isPlaying ? voicePlayer.pauseNote() : uri && voicePlayer.playNote(uri)),
    seekTo: (positionSec: number) => uri && voicePlayer.seekNote(uri, positionSec),
    selectNextRate: () => voicePlayer.selectNextRate(),
  };
}
