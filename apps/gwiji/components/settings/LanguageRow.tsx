import { LOCALES } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../hooks/app/useRuntime';
import type { SheetProps } from '../common/BottomSheet';
import { OptionSheet } from '../common/OptionSheet';
import { SheetMenuRow } from '../common/SheetMenuRow';

function LanguageSheet({ onDismiss }: SheetProps) {
  const { t } = useTranslation();
  const [locale, setLocale] = usePreference('locale');
  const options = LOCALES.map((value) => ({ value, label: t('common.languageName', { lng: value }) }));
  return (
    <OptionSheet
      title={t('settings.language')}
      options={options}
      selectedValue={locale}
      onSelect={setLocale}
      onDismiss={onDismiss}
    />
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  return (
    <SheetMenuRow
      icon="translate"
      title={t('settings.language')}
      value={t('common.languageName')}
      Sheet={LanguageSheet}
    />
  );
}
