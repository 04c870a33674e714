import type { CallMedia } from './callMedia';

export function createWebRtcCallMedia(): CallMedia {
  return {};
}
