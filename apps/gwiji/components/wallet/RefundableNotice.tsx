import { formatTzs } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useRefundableAmount } from '../../hooks/wallet/useRefundableAmount';
import { SkeletonShape } from '../common/Skeleton';
import { ThemedText } from '../common/ThemedText';
import { TintedBanner } from '../common/TintedBanner';

export function RefundableNotice({ availableTzs }: { availableTzs: number }) {
  const { t } = useTranslation();
  const refundableTzs = useRefundableAmount(availableTzs);
  if (refundableTzs === 'loading') return <SkeletonShape width="100%" height={18} />;

  if (refundableTzs === 'unknown' || refundableTzs === 0) {
    return (
      <ThemedText variant="detail" color="textSecondary" align="center">
        {t(refundableTzs === 0 ? 'wallet.withdraw.nothingRefundable' : 'wallet.withdraw.refundableUnknown')}
      </ThemedText>
    );
  }
  return (
    <TintedBanner icon="information-outline" color="info">
      {t('wallet.withdraw.refundable', { amount: formatTzs(refundableTzs) })}
    </TintedBanner>
  );
}
