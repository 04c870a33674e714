import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useExpert } from '../../hooks/app/useSession';
import { TintedBanner } from '../common/TintedBanner';
import { STATUS_APPEARANCE } from './statusAppearance';

/** Tells an expert who was verified before that new sales have stopped. */
export function VerificationBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useExpert();
  if (status === 'verified') return null;
  return (
    <TintedBanner
      {...STATUS_APPEARANCE[status]}
      title={t(`verification.statuses.${status}.title`)}
      onPress={() => navigation.navigate('Verification')}
    >
      {t('verification.salesStopped')}
    </TintedBanner>
  );
}
