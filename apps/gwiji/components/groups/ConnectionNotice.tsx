import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/app/useRuntime';
import { TintedBanner } from '../common/TintedBanner';

/** Says why the controls of a sheet are disabled while the phone is offline. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <TintedBanner icon="information-outline" color="textSecondary">
      {t('common.needsConnection')}
    </TintedBanner>
  );
}
