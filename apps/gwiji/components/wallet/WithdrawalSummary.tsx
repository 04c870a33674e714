import type { AmountBreakdown, SettlementState } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import type { WithdrawalOrder } from '../../lib/wallet/withdrawalAttempts';
import { RowGroup } from '../common/SurfaceCard';
import { DestinationRow } from './DestinationRow';
import { AmountRow } from './ValueRow';

export function WithdrawalAmounts({
  amounts,
  state = 'pending',
}: {
  amounts: AmountBreakdown;
  state?: SettlementState;
}) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <AmountRow label={t('wallet.amounts.amount')} amountTzs={amounts.grossTzs} />
      <AmountRow label={t('wallet.amounts.withdrawalFee')} amountTzs={-amounts.feeTzs} />
      <AmountRow
        label={t(`wallet.amounts.payout.${state}`)}
        amountTzs={amounts.netTzs}
        isTotal={state !== 'failed'}
      />
    </RowGroup>
  );
}

export function WithdrawalSummary({ order: { method, amounts } }: { order: WithdrawalOrder }) {
  return (
    <>
      <RowGroup>
        <DestinationRow destination={method} />
      </RowGroup>
      <WithdrawalAmounts amounts={amounts} />
    </>
  );
}
