import { formatTzs, OPEN_WORK_KINDS, type DeletionStatus, type OpenWorkKind } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { TabRoutes } from '../../navigation/routes';
import { MenuRow } from '../common/MenuRow';
import { SectionHeading } from '../common/SectionHeading';
import { RowGroup } from '../common/SurfaceCard';
import type { IconName } from '../common/ThemedIcon';
import { TintedBanner } from '../common/TintedBanner';
import { PauseBookingsCard } from '../settings/PauseBookingsCard';

const OPEN_WORK_LINKS: Record<OpenWorkKind, { icon: IconName; tabName: keyof TabRoutes }> = {
  questions: { icon: 'message-text-outline', tabName: 'Inbox' },
  calls: { icon: 'video-outline', tabName: 'Inbox' },
  joinRequests: { icon: 'account-plus-outline', tabName: 'Groups' },
  members: { icon: 'account-group-outline', tabName: 'Groups' },
  transfers: { icon: 'clock-outline', tabName: 'Wallet' },
};

/** What blocks the deletion. Each row opens the tab in which it is resolved. */
export function DeletionChecklist({ status: { openCounts, withdrawableTzs } }: { status: DeletionStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = (screen: keyof TabRoutes) => navigation.navigate('Tabs', { screen }, { pop: true });

  return (
    <>
      <TintedBanner icon="information-outline" color="accentText" title={t('accounts.deletion.blockedTitle')}>
        {t('accounts.deletion.blockedBody')}
      </TintedBanner>
      <PauseBookingsCard />
      <SectionHeading title={t('accounts.deletion.checklist')} />
      <RowGroup>
        {OPEN_WORK_KINDS.filter((kind) => openCounts[kind] > 0).map((kind) => (
          <MenuRow
            key={kind}
            icon={OPEN_WORK_LINKS[kind].icon}
            title={t(`accounts.deletion.open.${kind}`, { count: openCounts[kind] })}
            detail={t(`accounts.deletion.hints.${kind}`)}
            onPress={() => openTab(OPEN_WORK_LINKS[kind].tabName)}
          />
        ))}
        {withdrawableTzs > 0 && (
          <MenuRow
            icon="wallet-outline"
            title={t('accounts.deletion.balance', { amount: formatTzs(withdrawableTzs) })}
            detail={t('accounts.deletion.balanceHint')}
            onPress={() => openTab('Wallet')}
          />
        )}
      </RowGroup>
    </>
  );
}
