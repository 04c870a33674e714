import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { WaveformBars } from './WaveformBars';

const ACCESSIBILITY_STEP_SEC = 5;

interface SeekBarProps {
  waveform: string;
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): unknown;
}

/** A waveform that seeks where a tap or a drag ends. A touch that becomes a scroll seeks nowhere. */
export function SeekBar({ waveform, positionSec, durationSec, onSeek }: SeekBarProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  // On Android `locationX` is relative to the view under the finger, so a drag is measured in page coordinates.
  const [drag, setDrag] = useState<{ leftX: number; pageX: number } | null>(null);
  const seekWithinNote = (targetSec: number) => onSeek(Math.min(durationSec, Math.max(0, targetSec)));

  function finishDrag({ nativeEvent }: GestureResponderEvent): void {
    if (drag) seekWithinNote(((nativeEvent.pageX - drag.leftX) / width) * durationSec);
    setDrag(null);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('chat.voice.position')}
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={Math.round(positionSec)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        seekWithinNote(positionSec + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_SEC)
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, locationX } }) =>
        setDrag({ leftX: pageX - locationX, pageX })
      }
      onResponderMove={({ nativeEvent: { pageX } }) => setDrag((current) => current && { ...current, pageX })}
      onResponderRelease={finishDrag}
      onResponderTerminate={() => setDrag(null)}
      style={styles.track}
    >
      <WaveformBars
        waveform={waveform}
        playedFraction={drag ? (drag.pageX - drag.leftX) / width : positionSec / durationSec}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' } });
