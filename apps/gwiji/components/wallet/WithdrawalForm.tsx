import { formatTzs, type PayoutMethod, type WithdrawalFeeBand } from '@gwiji/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AsyncAction } from '../../hooks/common/useAsyncAction';
import { useWithdrawalAmount } from '../../hooks/wallet/useWithdrawalAmount';
import type { WithdrawalOrder } from '../../lib/wallet/withdrawalAttempts';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { OnlineActionButton } from '../common/OnlineActionButton';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeading } from '../common/SectionHeading';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { AmountEntry } from './AmountEntry';
import { PayoutMethodPicker } from './PayoutMethodPicker';
import { RefundableNotice } from './RefundableNotice';
import { WithdrawalAmounts, WithdrawalSummary } from './WithdrawalSummary';

interface WithdrawalFormProps {
  availableTzs: number;
  feeBands: WithdrawalFeeBand[];
  /** The first one is preselected. */
  methods: PayoutMethod[];
  selectedMethodId: string | undefined;
  onSelectMethod(payoutMethodId: string): void;
  sending: AsyncAction<[WithdrawalOrder]>;
}

export function WithdrawalForm({
  availableTzs,
  feeBands,
  methods,
  selectedMethodId,
  onSelectMethod,
  sending,
}: WithdrawalFormProps) {
  const { t } = useTranslation();
  const amount = useWithdrawalAmount(availableTzs, feeBands);
  // A copy, so exactly what was reviewed is sent although the fee or the balance changes meanwhile.
  const [reviewedOrder, setReviewedOrder] = useState<WithdrawalOrder | null>(null);
  const method = methods.find(({ id }) => id === selectedMethodId) ?? methods[0];

  function openReview(): void {
    amount.markSubmitted();
    sending.clearError();
    if (method && amount.amounts)
      setReviewedOrder({ requestId: randomUUID(), method, amounts: amount.amounts });
  }

  function closeReview(): void {
    if (!sending.isRunning) setReviewedOrder(null);
  }

  return (
    <ScrollContent
      footer={
        <OnlineActionButton
          label={t('wallet.withdraw.review')}
          action={sending}
          isDisabled={!method || amount.errorCode !== null}
          onPress={openReview}
        />
      }
    >
      <AmountEntry
        amount={amount}
        availableTzs={availableTzs}
        error={sending.isRunning ? null : amount.errorCode}
      />
      <SectionHeading title={t('wallet.withdraw.sendTo')} />
      <PayoutMethodPicker methods={methods} selectedId={method?.id} onSelect={onSelectMethod} />
      {amount.amounts && <WithdrawalAmounts amounts={amount.amounts} />}
      {availableTzs > 0 && <RefundableNotice availableTzs={availableTzs} />}
      {reviewedOrder && !sending.error && (
        <ConfirmationSheet
          title={t('wallet.withdraw.reviewTitle')}
          body={t('wallet.withdraw.reviewBody')}
          confirmLabel={t('wallet.withdraw.confirm', { amount: formatTzs(reviewedOrder.amounts.netTzs) })}
          requiresConnection
          isRunning={sending.isRunning}
          onConfirm={() => sending.runAction(reviewedOrder)}
          onDismiss={closeReview}
        >
          <WithdrawalSummary order={reviewedOrder} />
        </ConfirmationSheet>
      )}
      <UnsavedChangesGuard isDirty={amount.text !== '' && !sending.isRunning} />
    </ScrollContent>
  );
}
