import { getThreadPath, isThreadFinished } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { ChatView } from '../../components/chat/ChatView';
import { Composer } from '../../components/chat/Composer';
import { PendingScreen } from '../../components/common/PendingScreen';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { FinishedThreadNotice } from '../../components/threads/FinishedThreadNotice';
import { PaymentBanner } from '../../components/threads/PaymentBanner';
import { ThreadHeader } from '../../components/threads/ThreadHeader';
import { useMessageReportActions } from '../../hooks/accounts/useMessageReportActions';
import { useThread } from '../../hooks/threads/useThread';
import type { ScreenProps } from '../../navigation/routes';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const { document: thread, ...loadState } = useThread(route.params.threadId);
  const getReportActions = useMessageReportActions('threads', route.params.threadId, thread?.studentName);
  if (!thread) return <PendingScreen loadState={loadState} layout="messages" />;

  const chatPath = getThreadPath(thread.id);
  return (
    <ScreenFrame>
      <ThreadHeader thread={thread} />
      {thread.kind === 'question' && <PaymentBanner thread={thread} />}
      <ChatView
        chatPath={chatPath}
        counterpartName={thread.studentName}
        isReadOnly={isThreadFinished(thread)}
        getExtraActions={getReportActions}
        footer={
          isThreadFinished(thread) ? (
            <FinishedThreadNotice thread={thread} />
          ) : (
            <Composer
              chatPath={chatPath}
              counterpartName={thread.studentName}
              placeholder={t('threads.reply')}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
