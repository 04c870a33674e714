import type { PayoutKind } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';
import type { TextFieldProps } from '../common/TextField';
import { TintedBanner } from '../common/TintedBanner';
import { NetworkField } from './NetworkField';

const ACCOUNT_INPUT_PROPS: Record<PayoutKind, Partial<TextFieldProps>> = {
  mobileMoney: { inputMode: 'tel', autoComplete: 'tel', placeholder: '0754 123 456' },
  // CRDB account numbers can contain a letter, so this keyboard is not numeric.
  bank: { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false },
  card: { inputMode: 'numeric', autoComplete: 'cc-number' },
};

interface PayoutMethodFieldsProps {
  kind: PayoutKind;
  onChangeAccountNumber(text: string): void;
}

export function PayoutMethodFields({ kind, onChangeAccountNumber }: PayoutMethodFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        name="accountNumber"
        label={t(`wallet.methods.accountNumber.${kind}`)}
        onChangeText={onChangeAccountNumber}
        {...ACCOUNT_INPUT_PROPS[kind]}
      />
      {kind !== 'card' && <NetworkField kind={kind} />}
      <FormTextField
        name="label"
        label={t('wallet.methods.label')}
        placeholder={t('wallet.methods.labelPlaceholder')}
      />
      <TintedBanner icon="lock-outline" color="textSecondary">
        {t('wallet.methods.privacy')}
      </TintedBanner>
    </>
  );
}
