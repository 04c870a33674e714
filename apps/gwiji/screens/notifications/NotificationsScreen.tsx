import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeading } from '../../components/common/SectionHeading';
import { RowGroup } from '../../components/common/SurfaceCard';
import { TintedBanner } from '../../components/common/TintedBanner';
import { BackBar } from '../../components/common/TitleBar';
import { PermissionCard } from '../../components/notifications/PermissionCard';
import { PreferenceRow } from '../../components/notifications/PreferenceRow';
import { SystemSettingsCard } from '../../components/notifications/SystemSettingsCard';
import { useIsOnline } from '../../hooks/app/useRuntime';

const SECTIONS = [
  { name: 'paidWork', preferences: ['questions', 'threadMessages', 'bookings', 'incomingCalls'] },
  { name: 'reminders', preferences: ['callReminders', 'deadlineReminders', 'contactFallback'] },
  { name: 'groups', preferences: ['joinRequests', 'newMembers', 'groupMessages'] },
  { name: 'account', preferences: ['withdrawals', 'verification'] },
] as const;

export function NotificationsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <ScreenFrame>
      <BackBar title={t('notifications.title')} />
      <ScrollContent>
        <PermissionCard />
        {!isOnline && (
          <TintedBanner icon="lock-outline" color="textSecondary">
            {t('notifications.needsConnection')}
          </TintedBanner>
        )}
        {SECTIONS.map(({ name, preferences }) => (
          <Fragment key={name}>
            <SectionHeading title={t(`notifications.sections.${name}`)} />
            <RowGroup>
              {preferences.map((preference) => (
                <PreferenceRow key={preference} preference={preference} />
              ))}
            </RowGroup>
          </Fragment>
        ))}
        <SectionHeading title={t('notifications.sections.phone')} />
        <SystemSettingsCard />
      </ScrollContent>
    </ScreenFrame>
  );
}
