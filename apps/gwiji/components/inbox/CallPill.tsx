import type { Call } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { TintedPill } from '../common/TintedPill';

/** Marks the conversation of a booking, with the booked time while `call` is upcoming. */
export function CallPill({ call }: { call: Call | undefined }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  return call ? (
    <TintedPill icon="video-outline" color="info" label={formatDayAndTime(call.scheduledAt)} />
  ) : (
    <TintedPill icon="video-outline" color="textSecondary" label={t('calls.title')} />
  );
}
