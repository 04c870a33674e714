import { formatContact } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatformConfig } from '../../hooks/app/usePlatformConfig';
import { openExternalUrl } from '../../lib/links';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { MenuRow } from '../common/MenuRow';
import { SheetMenuRow } from '../common/SheetMenuRow';
import { ThemedText } from '../common/ThemedText';

function SupportSheet({ onDismiss }: SheetProps) {
  const { t } = useTranslation();
  const { supportPhone, supportEmail } = usePlatformConfig() ?? {};
  return (
    <BottomSheet title={t('settings.support.title')} onDismiss={onDismiss}>
      <ThemedText color="textSecondary">
        {supportPhone || supportEmail ? t('settings.support.body') : t('settings.support.unavailable')}
      </ThemedText>
      <View>
        {supportPhone ? (
          <MenuRow
            icon="phone-outline"
            title={t('settings.support.call')}
            detail={formatContact({ kind: 'phone', address: supportPhone })}
            onPress={() => openExternalUrl(`tel:${supportPhone}`)}
          />
        ) : null}
        {supportEmail ? (
          <MenuRow
            icon="email-outline"
            title={t('settings.support.email')}
            detail={supportEmail}
            onPress={() => openExternalUrl(`mailto:${supportEmail}`)}
          />
        ) : null}
      </View>
    </BottomSheet>
  );
}

export function SupportRow() {
  const { t } = useTranslation();
  return <SheetMenuRow icon="lifebuoy" title={t('settings.support.title')} Sheet={SupportSheet} />;
}
