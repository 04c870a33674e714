import type { ConnectionQuality } from '../callMedia';

const HD_SHORT_EDGE_PIXELS = 720;
const WEAK_ROUND_TRIP_SECONDS = 0.6;
const WEAK_LOSS_FRACTION = 0.08;

/** The fields of an RTCStats entry that decide the quality. */
interface StatsEntry {
  type: string;
  roundTripTime?: number;
  fractionLost?: number;
  frameWidth?: number;
  frameHeight?: number;
  framesPerSecond?: number;
}

function indicatesWeakLink({ type, roundTripTime = 0, fractionLost = 0 }: StatsEntry): boolean {
  return (
    type === 'remote-inbound-rtp' &&
    (roundTripTime > WEAK_ROUND_TRIP_SECONDS || fractionLost > WEAK_LOSS_FRACTION)
  );
}

/** A stopped stream keeps its last frame size, so the frame rate is checked too. */
function indicatesHdVideo({
  type,
  frameWidth = 0,
  frameHeight = 0,
  framesPerSecond = 0,
}: StatsEntry): boolean {
  return (
    type === 'inbound-rtp' && framesPerSecond > 0 && Math.min(frameWidth, frameHeight) >= HD_SHORT_EDGE_PIXELS
  );
}

export function getConnectionQuality(statsReport: Map<string, StatsEntry>): ConnectionQuality {
  const entries = [...statsReport.values()];
  if (entries.some(indicatesWeakLink)) return 'weak';
  return entries.some(indicatesHdVideo) ? 'hd' : 'good';
}
