import { formatTzs } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useExpert } from '../app/useSession';

/** Returns the three rates as rows for a list. */
export function useRateSummaries() {
  const { t } = useTranslation();
  const { messageRateTzs, callRatePerMinTzs, minCallMinutes } = useExpert();
  return [
    { icon: 'message-text-outline', title: t('profile.rates.question'), value: formatTzs(messageRateTzs) },
    {
      icon: 'video-outline',
      title: t('profile.rates.call'),
      value: t('profile.rates.amountPerMinute', { amount: formatTzs(callRatePerMinTzs) }),
    },
    {
      icon: 'timer-outline',
      title: t('profile.rates.shortestCall'),
      value: t('common.minuteCount', { minutes: minCallMinutes }),
    },
  ] as const;
}
