import {
  formatSignedInteger,
  getPaidMinutes,
  getStartedMinutes,
  isCallFinished,
  type Call,
} from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { describeCallState } from '../../lib/calls/formatting';
import { formatClockTime } from '../../lib/dates';
import { ListRow } from '../common/ListRow';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { UserAvatar } from '../common/UserAvatar';
import { WideWindowOnly } from '../common/WideWindowOnly';

/** Student, time, minutes and net. A call without billed minutes shows its outcome instead. */
export const CallRow = memo(function CallRow({ call, showsDay }: { call: Call; showsDay?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useDateFormatter();
  const timeText = showsDay ? formatDayAndTime(call.scheduledAt) : formatClockTime(call.scheduledAt);
  const minutes = isCallFinished(call) ? getStartedMinutes(call.billedSeconds) : getPaidMinutes(call);

  return (
    <Touchable onPress={() => navigation.navigate('CallSummary', { callId: call.id })}>
      <ListRow
        title={call.studentName}
        detail={`${timeText} · ${minutes > 0 ? t('common.minuteCount', { minutes }) : describeCallState(call, t)}`}
        leading={
          <WideWindowOnly>
            <UserAvatar name={call.studentName} photoUrl={call.studentPhotoUrl} size={40} />
          </WideWindowOnly>
        }
        trailing={
          <ThemedText variant="amount" color={call.netTzs > 0 ? 'success' : 'textSecondary'}>
            {formatSignedInteger(call.netTzs)}
          </ThemedText>
        }
      />
    </Touchable>
  );
});
