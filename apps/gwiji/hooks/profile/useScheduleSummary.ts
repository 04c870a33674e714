import { ALWAYS_OPEN_SLOTS } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { getOpenWeekdayRuns, isSameSchedule } from '../../lib/profile/schedules';
import { useDateFormatter } from '../common/useDateFormatter';
import { useSlots } from './useExpertData';

/** Returns the open days as `Mon–Fri, Sun`; empty while they are unknown. */
export function useScheduleSummary(): string {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormatter();
  const slots = useSlots().items;
  if (!slots) return '';
  if (slots.length === 0) return t('availability.closed');
  if (isSameSchedule(slots, ALWAYS_OPEN_SLOTS)) return t('availability.presets.always');
  return getOpenWeekdayRuns(slots)
    .map(({ first, last }) =>
      (first === last ? [first] : [first, last]).map((weekday) => formatWeekday(weekday, 'short')).join('–'),
    )
    .join(', ');
}
