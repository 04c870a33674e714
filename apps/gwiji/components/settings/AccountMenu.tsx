import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeleteAccountRow } from '../accounts/DeleteAccountRow';
import { BottomSheet } from '../common/BottomSheet';
import { IconAction } from '../common/IconAction';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';
import { SupportRow } from './SupportRow';
import { ThemeRow } from './ThemeRow';

/** A header action with the account settings, for screens that an expert reaches before Settings. */
export function AccountMenu() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconAction
        icon="help-circle-outline"
        label={t('settings.accountMenu')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('settings.accountMenu')} onDismiss={() => setIsOpen(false)}>
          <View>
            <SupportRow />
            <LanguageRow />
            <ThemeRow />
            <SignOutRow />
            <DeleteAccountRow onNavigate={() => setIsOpen(false)} />
          </View>
        </BottomSheet>
      )}
    </>
  );
}
