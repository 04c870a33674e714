import {
  formatTzs,
  getHeartbeatDeadline,
  getSecondsUntil,
  type CallParty,
  type LiveCall,
} from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useHeartbeatState } from '../../hooks/calls/useCallHeartbeat';
import type { CallNotice } from '../../lib/calls/callNotices';
import { ThemedButton } from '../common/ThemedButton';
import { ThemedText } from '../common/ThemedText';
import { ButtonRow } from './ButtonRow';
import { CallCard } from './CallCard';

/** The time that `party` has left to reconnect. */
function ReconnectCountdown({ call, party }: { call: LiveCall; party: CallParty }) {
  const { t } = useTranslation();
  const seconds = useHeartbeatState(
    ({ serverNow }) => serverNow && getSecondsUntil(getHeartbeatDeadline(call, party), serverNow),
  );
  if (seconds === null) return null;
  return <ThemedText variant="detailStrong">{t('calls.notices.secondsLeft', { seconds })}</ThemedText>;
}

interface CallNoticeCardProps {
  notice: CallNotice;
  call: LiveCall;
  onEnd(): void;
  onRetry(): void;
}

export function CallNoticeCard({ notice, call, onEnd, onRetry }: CallNoticeCardProps) {
  const { t } = useTranslation();
  const title = t(`calls.notices.${notice}.title`);
  const body = t(`calls.notices.${notice}.body`, { refund: formatTzs(call.grossTzs) });

  switch (notice) {
    case 'endingSoon':
      return <CallCard icon="timer-sand" color="accentText" title={title} body={body} />;
    case 'mediaReconnecting':
      return <CallCard icon="signal-off" color="danger" title={title} body={body} />;
    case 'expertReconnecting':
    case 'studentReconnecting':
      return (
        <CallCard
          icon="signal-off"
          color="danger"
          title={title}
          body={
            <>
              {body}{' '}
              <ReconnectCountdown
                call={call}
                party={notice === 'expertReconnecting' ? 'expert' : 'student'}
              />
            </>
          }
        />
      );
    case 'noMedia':
      return (
        <CallCard icon="video-off-outline" color="accentText" title={title} body={body}>
          <ThemedButton variant="danger" label={t('calls.notices.noMedia.action')} onPress={onEnd} />
        </CallCard>
      );
    case 'captureFailed':
      return (
        <CallCard icon="microphone-off" color="danger" title={title} body={body}>
          <ButtonRow>
            <ThemedButton
              variant="secondary"
              label={t('common.openSettings')}
              onPress={() => Linking.openSettings()}
            />
            <ThemedButton label={t('common.tryAgain')} onPress={onRetry} />
          </ButtonRow>
        </CallCard>
      );
  }
}
