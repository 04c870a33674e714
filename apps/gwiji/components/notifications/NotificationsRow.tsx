import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { MenuRow } from '../common/MenuRow';

export function NotificationsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission } = useNotificationPermission();
  return (
    <MenuRow
      icon={permission && permission !== 'granted' ? 'bell-off-outline' : 'bell-outline'}
      title={t('notifications.title')}
      value={permission ? t(`notifications.permissions.${permission}.label`) : undefined}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
