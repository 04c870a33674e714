import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { BackBar } from '../../components/common/TitleBar';
import { ThreadList } from '../../components/inbox/ThreadList';
import { useFinishedThreads } from '../../hooks/inbox/useThreadLists';

export function ThreadHistoryScreen() {
  const { t } = useTranslation();
  const threads = useFinishedThreads();
  return (
    <ScreenFrame>
      <BackBar title={t('inbox.history.title')} />
      <ThreadList
        threads={threads}
        emptyState={{
          icon: 'history',
          title: t('inbox.history.emptyTitle'),
          body: t('inbox.history.emptyBody'),
        }}
      />
    </ScreenFrame>
  );
}
