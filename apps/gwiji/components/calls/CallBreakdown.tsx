import { formatInteger, getPaidMinutes, isCallFinished, type Call } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { formatCallFeeRates } from '../../lib/calls/formatting';
import { formatMediaDuration } from '../../lib/media/formatting';
import { RowGroup } from '../common/SurfaceCard';
import { AmountRow, ValueRow } from '../wallet/ValueRow';

export function CallBreakdown({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { billedSeconds, bookedMinutes, grossTzs, refundTzs, feeTzs, netTzs } = call;
  const extraMinutes = getPaidMinutes(call) - bookedMinutes;
  const billedText = t('calls.summary.billedSeconds', {
    count: billedSeconds,
    seconds: formatInteger(billedSeconds),
  });

  return (
    <RowGroup>
      {isCallFinished(call) && (
        <ValueRow
          label={t('calls.summary.duration')}
          value={formatMediaDuration(billedSeconds)}
          detail={billedText}
        />
      )}
      <ValueRow
        label={t('calls.summary.minutesPaid')}
        value={
          extraMinutes > 0
            ? t('calls.summary.minutesWithExtra', { booked: bookedMinutes, extra: extraMinutes })
            : String(bookedMinutes)
        }
      />
      {refundTzs > 0 && <AmountRow label={t('calls.summary.studentPaid')} amountTzs={grossTzs + refundTzs} />}
      {refundTzs > 0 && <AmountRow label={t('calls.summary.refund')} amountTzs={-refundTzs} />}
      <AmountRow label={t('wallet.amounts.gross')} amountTzs={grossTzs} />
      <AmountRow
        label={t('wallet.amounts.platformFee', { rate: formatCallFeeRates(call) })}
        amountTzs={-feeTzs}
      />
      <AmountRow label={t('wallet.amounts.net')} amountTzs={netTzs} isTotal />
    </RowGroup>
  );
}
