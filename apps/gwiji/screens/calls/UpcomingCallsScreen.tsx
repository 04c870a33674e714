import { useTranslation } from 'react-i18next';
import { UpcomingCallRow } from '../../components/calls/UpcomingCallRow';
import { DaySectionList } from '../../components/common/DaySectionList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { BackBar } from '../../components/common/TitleBar';
import { useUpcomingCalls } from '../../hooks/calls/useCalls';

export function UpcomingCallsScreen() {
  const { t } = useTranslation();
  const calls = useUpcomingCalls();
  return (
    <ScreenFrame>
      <BackBar title={t('calls.upcoming.title')} />
      <DaySectionList
        list={calls}
        getTime={(call) => call.scheduledAt}
        renderRow={(call) => <UpcomingCallRow call={call} />}
        emptyState={{
          icon: 'calendar-clock-outline',
          title: t('calls.upcoming.emptyTitle'),
          body: t('calls.upcoming.emptyBody'),
        }}
      />
    </ScreenFrame>
  );
}
