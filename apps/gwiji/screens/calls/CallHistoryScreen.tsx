import { useTranslation } from 'react-i18next';
import { CallRow } from '../../components/calls/CallRow';
import { DaySectionList } from '../../components/common/DaySectionList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { BackBar } from '../../components/common/TitleBar';
import { useFinishedCalls } from '../../hooks/calls/useCalls';

export function CallHistoryScreen() {
  const { t } = useTranslation();
  const calls = useFinishedCalls('all');
  return (
    <ScreenFrame>
      <BackBar title={t('calls.history.title')} />
      <DaySectionList
        list={calls}
        getTime={(call) => call.scheduledAt}
        renderRow={(call) => <CallRow call={call} />}
        emptyState={{
          icon: 'video-outline',
          title: t('calls.history.emptyTitle'),
          body: t('calls.history.emptyBody'),
        }}
      />
    </ScreenFrame>
  );
}
