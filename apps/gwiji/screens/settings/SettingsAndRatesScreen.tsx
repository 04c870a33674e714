import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DeleteAccountRow } from '../../components/accounts/DeleteAccountRow';
import { PartnerRow } from '../../components/accounts/PartnerRow';
import { MenuRow } from '../../components/common/MenuRow';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeading } from '../../components/common/SectionHeading';
import { RowGroup } from '../../components/common/SurfaceCard';
import { TitleBar } from '../../components/common/TitleBar';
import { NotificationsRow } from '../../components/notifications/NotificationsRow';
import { ExpertSummaryCard } from '../../components/profile/ExpertSummaryCard';
import { AboutRows } from '../../components/settings/AboutRows';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { PauseBookingsCard } from '../../components/settings/PauseBookingsCard';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { StorageRow } from '../../components/settings/StorageRow';
import { ThemeRow } from '../../components/settings/ThemeRow';
import { VerificationBanner } from '../../components/verification/VerificationBanner';
import { useRateSummaries } from '../../hooks/profile/useRateSummaries';
import { useScheduleSummary } from '../../hooks/profile/useScheduleSummary';

export function SettingsAndRatesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rateSummaries = useRateSummaries();
  const scheduleSummary = useScheduleSummary();

  return (
    <ScreenFrame>
      <TitleBar title={t('settings.title')} />
      <ScrollContent>
        <VerificationBanner />
        <ExpertSummaryCard />
        <PauseBookingsCard />
        <SectionHeading title={t('settings.sections.rates')} />
        <RowGroup>
          {rateSummaries.map((summary) => (
            <MenuRow key={summary.icon} {...summary} onPress={() => navigation.navigate('Rates')} />
          ))}
          <MenuRow
            icon="calendar-clock-outline"
            title={t('availability.title')}
            value={scheduleSummary}
            onPress={() => navigation.navigate('Availability')}
          />
        </RowGroup>
        <SectionHeading title={t('settings.sections.app')} />
        <RowGroup>
          <NotificationsRow />
          <LanguageRow />
          <ThemeRow />
          <PartnerRow />
          <StorageRow />
        </RowGroup>
        <SectionHeading title={t('settings.sections.about')} />
        <AboutRows />
        <SectionHeading title={t('settings.sections.account')} />
        <RowGroup>
          <MenuRow
            icon="account-cancel-outline"
            title={t('accounts.blocked.title')}
            onPress={() => navigation.navigate('BlockedStudents')}
          />
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
      </ScrollContent>
    </ScreenFrame>
  );
}
