import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnconfirmedAttempt } from '../../hooks/wallet/useWithdrawalAttempt';
import { TintedBanner } from '../common/TintedBanner';

export function UnconfirmedWithdrawalBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { attempt } = useUnconfirmedAttempt();
  if (!attempt) return null;
  return (
    <TintedBanner
      icon="help-circle-outline"
      color="accentText"
      title={t('wallet.unconfirmed.title')}
      onPress={() => navigation.navigate('Withdraw')}
    >
      {t('wallet.unconfirmed.banner')}
    </TintedBanner>
  );
}
