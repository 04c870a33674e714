import type { ChannelId, PushMessage, PushPlatform } from '@gwiji/domain';
import type { GetSetting } from './settings';
import { postSignedJson } from './signedHttp';

export interface PushRequest {
  token: string;
  platform: PushPlatform;
  channelId: ChannelId;
  tag: string;
  /** ISO 8601. The route discards a message that it has not delivered by then. */
  expiresAt: string;
  message: PushMessage;
}

export interface PushSender {
  send(request: PushRequest): Promise<void>;
}

export function createHttpPushSender(getSetting: GetSetting): PushSender {
  return {
    async send(request) {
      await postSignedJson({
        url: getSetting('PUSH_URL'),
        secret: getSetting('PUSH_SECRET'),
        payload: request,
      });
    },
  };
}
