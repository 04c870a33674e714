import type { CallMedia } from '@gwiji/app/services/callMedia';

export function createFakeCallMedia(): CallMedia {
  return {};
}
