import {
  EXTENSION_WINDOW_SECONDS,
  getPaidEndAt,
  getSecondsUntil,
  HEARTBEAT_INTERVAL_MS,
  SECOND_MS,
  type LiveCall,
} from '@gwiji/domain';
import type { MediaStatus } from '../../services/callMedia';
import type { HeartbeatState } from './callHeartbeat';

const MEDIA_TIMEOUT_MS = 30 * SECOND_MS;
const LATE_HEARTBEAT_AGE_MS = 2 * HEARTBEAT_INTERVAL_MS;

export type CallNotice =
  | 'expertReconnecting'
  | 'captureFailed'
  | 'noMedia'
  | 'studentReconnecting'
  | 'mediaReconnecting'
  | 'endingSoon';

interface CallConditions extends Pick<HeartbeatState, 'serverNow' | 'acknowledgedAt'> {
  connectionState: MediaStatus['connectionState'];
  isOnline: boolean;
}

function getElapsedMs(start: Date | null, end: Date | null): number {
  return start && end ? end.getTime() - start.getTime() : 0;
}

/** Returns null until the server time is known. */
export function getRemainingSeconds(call: LiveCall, serverNow: Date | null): number | null {
  return serverNow && getSecondsUntil(getPaidEndAt(call), serverNow);
}

export function isEndingSoon(remainingSeconds: number | null): boolean {
  return remainingSeconds !== null && remainingSeconds <= EXTENSION_WINDOW_SECONDS;
}

/** Returns the most urgent notice about `call`, if any applies. */
export function selectCallNotice(
  call: LiveCall,
  { serverNow, acknowledgedAt, connectionState, isOnline }: CallConditions,
): CallNotice | null {
  const { serverStartAt, lastHeartbeatAt, hasMediaConnected, openExtension } = call;
  if (!isOnline || getElapsedMs(acknowledgedAt, serverNow) > LATE_HEARTBEAT_AGE_MS)
    return 'expertReconnecting';
  if (connectionState === 'captureFailed') return 'captureFailed';
  if (!hasMediaConnected && connectionState !== 'connected') {
    return getElapsedMs(serverStartAt, serverNow) >= MEDIA_TIMEOUT_MS ? 'noMedia' : null;
  }
  if (getElapsedMs(lastHeartbeatAt.student, lastHeartbeatAt.expert) > LATE_HEARTBEAT_AGE_MS) {
    return 'studentReconnecting';
  }
  if (connectionState === 'reconnecting') return 'mediaReconnecting';
  return !openExtension && isEndingSoon(getRemainingSeconds(call, serverNow)) ? 'endingSoon' : null;
}
