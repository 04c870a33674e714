import { getWholeMinutesUntil, SECOND_MS, type Thread } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/common/useCurrentTime';
import { TintedPill } from '../common/TintedPill';

const URGENT_HOURS = 6;

export function ReplyDeadlinePill({ deadline }: { deadline: Date }) {
  const { t } = useTranslation();
  const minutes = getWholeMinutesUntil(deadline, useServerTime(30 * SECOND_MS));
  const hours = Math.floor(minutes / 60);
  return (
    <TintedPill
      icon="timer-sand"
      color={hours < URGENT_HOURS ? 'danger' : 'textSecondary'}
      label={hours > 0 ? t('inbox.hoursLeft', { hours }) : t('inbox.minutesLeft', { minutes })}
    />
  );
}

/** The time left to reply, or how the thread ended. An active thread has no pill. */
export function ThreadStatusPill({ thread: { state, replyDeadlineAt } }: { thread: Thread }) {
  const { t } = useTranslation();
  switch (state) {
    case 'awaitingReply':
      return replyDeadlineAt && <ReplyDeadlinePill deadline={replyDeadlineAt} />;
    case 'active':
      return null;
    case 'answered':
      return <TintedPill icon="check" color="success" label={t('threads.states.answered')} />;
    case 'declined':
    case 'refunded':
      return (
        <TintedPill icon="arrow-u-left-top" color="textSecondary" label={t(`threads.states.${state}`)} />
      );
  }
}
