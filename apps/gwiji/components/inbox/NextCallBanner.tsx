import { getSecondsUntil, SECOND_MS, truncateText, type Call } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/common/useCurrentTime';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { formatClockTime } from '../../lib/dates';
import { TintedBanner } from '../common/TintedBanner';

const MAX_COUNTDOWN_MINUTES = 60;
const MAX_NAME_LENGTH = 20;

export function NextCallBanner({ call: { scheduledAt, studentName, bookedMinutes } }: { call: Call }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useDateFormatter();
  const minutes = Math.ceil(getSecondsUntil(scheduledAt, useServerTime(15 * SECOND_MS)) / 60);

  function getTitle(): string {
    if (minutes === 0) return t('calls.upcoming.startsNow');
    if (minutes <= MAX_COUNTDOWN_MINUTES) return t('calls.upcoming.startsIn', { minutes });
    return t('calls.upcoming.next', { day: formatDay(scheduledAt) });
  }

  return (
    <TintedBanner
      icon="video-outline"
      color="info"
      title={getTitle()}
      onPress={() => navigation.navigate('UpcomingCalls')}
    >
      {[
        truncateText(studentName, MAX_NAME_LENGTH),
        formatClockTime(scheduledAt),
        t('common.minuteCount', { minutes: bookedMinutes }),
      ].join(' · ')}
    </TintedBanner>
  );
}
