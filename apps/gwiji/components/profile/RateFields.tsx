import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';
import { PriceField } from './PriceField';

/** The fields of `ratesInputSchema`. */
export function RateFields() {
  const { t } = useTranslation();
  return (
    <>
      <PriceField
        name="messageRateTzs"
        label={t('profile.rates.question')}
        suffix={t('profile.rates.perQuestion')}
      />
      <PriceField
        name="callRatePerMinTzs"
        label={t('profile.rates.call')}
        suffix={t('profile.rates.perMinute')}
      />
      <FormTextField
        name="minCallMinutes"
        label={t('profile.rates.shortestCall')}
        suffix={t('profile.rates.minutes')}
        inputMode="numeric"
      />
    </>
  );
}
