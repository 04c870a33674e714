import { useTranslation } from 'react-i18next';
import { THEME_NAMES } from '../../constants/theme';
import { usePreference } from '../../hooks/app/useRuntime';
import type { SheetProps } from '../common/BottomSheet';
import { OptionSheet } from '../common/OptionSheet';
import { SheetMenuRow } from '../common/SheetMenuRow';

function ThemeSheet({ onDismiss }: SheetProps) {
  const { t } = useTranslation();
  const [themeName, setThemeName] = usePreference('themeName');
  const options = THEME_NAMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }));
  return (
    <OptionSheet
      title={t('settings.theme')}
      options={options}
      selectedValue={themeName}
      onSelect={setThemeName}
      onDismiss={onDismiss}
    />
  );
}

export function ThemeRow() {
  const { t } = useTranslation();
  const [themeName] = usePreference('themeName');
  return (
    <SheetMenuRow
      icon="theme-light-dark"
      title={t('settings.theme')}
      value={t(`settings.themes.${themeName}`)}
      Sheet={ThemeSheet}
    />
  );
}
