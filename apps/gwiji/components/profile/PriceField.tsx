import { calculateNetTzs, formatFeeRate, formatTzs, parseAmountTzs } from '@gwiji/domain';
import { useWatch } from 'react-hook-form';
import { Trans, useTranslation } from 'react-i18next';
import { usePlatformConfig } from '../../hooks/app/usePlatformConfig';
import { FormTextField } from '../common/FormTextField';
import { ThemedText } from '../common/ThemedText';

function TakeHomeHint({ priceTzs, feeBasisPoints }: { priceTzs: number; feeBasisPoints: number }) {
  return (
    <ThemedText variant="detail" color="textSecondary">
      <Trans
        i18nKey="profile.rates.takeHome"
        values={{
          amount: formatTzs(calculateNetTzs(priceTzs, feeBasisPoints)),
          feeRate: formatFeeRate(feeBasisPoints),
        }}
        components={{ net: <ThemedText variant="detail" color="success" /> }}
      />
    </ThemedText>
  );
}

/** A price input of the surrounding form, with the take-home pay under it. */
export function PriceField({ name, label, suffix }: { name: string; label: string; suffix: string }) {
  const { t } = useTranslation();
  const config = usePlatformConfig();
  const price = parseAmountTzs(useWatch({ name }));
  const hint = config && price.ok && (
    <TakeHomeHint priceTzs={price.value} feeBasisPoints={config.feeBasisPoints} />
  );
  return (
    <FormTextField
      name={name}
      label={label}
      prefix={t('common.currency')}
      suffix={suffix}
      inputMode="numeric"
      hint={hint}
    />
  );
}
