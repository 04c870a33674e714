import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { ErrorMessage } from '../common/ErrorMessage';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { ThemedButton } from '../common/ThemedButton';
import { TintedBanner } from '../common/TintedBanner';

/** The state of the system permission, and the way to grant it. */
export function PermissionCard() {
  const { t } = useTranslation();
  const { permission, enabling } = useNotificationPermission();
  if (!permission) return null;

  const title = t(`notifications.permissions.${permission}.title`);
  const body = t(`notifications.permissions.${permission}.body`);
  if (permission === 'granted') {
    return (
      <TintedBanner icon="bell-check-outline" color="success" title={title}>
        {body}
      </TintedBanner>
    );
  }

  const isBlocked = permission === 'blocked';
  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        title={title}
        detail={body}
        leading={
          <IconCircle
            icon={isBlocked ? 'bell-off-outline' : 'bell-ring-outline'}
            color={isBlocked ? 'danger' : 'accentText'}
          />
        }
      />
      <ErrorMessage error={enabling.error} />
      <ThemedButton
        label={isBlocked ? t('common.openSettings') : t('notifications.allow')}
        isLoading={enabling.isRunning}
        onPress={enabling.runAction}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, paddingTop: 3 } });
