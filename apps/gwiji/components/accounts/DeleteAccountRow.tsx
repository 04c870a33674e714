import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../common/MenuRow';

export function DeleteAccountRow({ onNavigate }: { onNavigate?(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openDeletion(): void {
    onNavigate?.();
    navigation.navigate('DeleteAccount');
  }

  return (
    <MenuRow
      icon="trash-can-outline"
      color="danger"
      title={t('accounts.deletion.title')}
      onPress={openDeletion}
    />
  );
}
