import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { usePlatformConfig } from '../../hooks/app/usePlatformConfig';
import { openExternalUrl } from '../../lib/links';
import { ListRow } from '../common/ListRow';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/SurfaceCard';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { SupportRow } from './SupportRow';

export function AboutRows() {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = usePlatformConfig() ?? {};
  return (
    <RowGroup>
      <SupportRow />
      {termsUrl ? (
        <MenuRow
          icon="file-document-outline"
          title={t('settings.terms')}
          onPress={() => openExternalUrl(termsUrl)}
        />
      ) : null}
      {privacyUrl ? (
        <MenuRow
          icon="shield-lock-outline"
          title={t('settings.privacy')}
          onPress={() => openExternalUrl(privacyUrl)}
        />
      ) : null}
      <ListRow
        title={t('settings.version')}
        titleVariant="body"
        leading={<ThemedIcon name="information-outline" />}
        trailing={
          <ThemedText selectable variant="detail" color="textSecondary">
            {Constants.expoConfig?.version}
          </ThemedText>
        }
      />
    </RowGroup>
  );
}
