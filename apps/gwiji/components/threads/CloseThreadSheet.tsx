import { formatTzs, type Thread } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useCloseThread, useFinishBlocker } from '../../hooks/threads/useThreadActions';
import type { SheetProps } from '../common/BottomSheet';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

export function CloseThreadSheet({ thread, onDismiss }: SheetProps & { thread: Thread }) {
  const { t } = useTranslation();
  const closing = useCloseThread(thread.id);
  const blocker = useFinishBlocker(thread.id);

  return (
    <ConfirmationSheet
      title={t('threads.close.title')}
      body={t(`threads.close.bodies.${thread.kind}`, {
        name: thread.studentName,
        net: formatTzs(thread.netTzs),
      })}
      confirmLabel={t('threads.close.confirm')}
      isRunning={closing.isRunning}
      error={closing.error}
      disabledReason={blocker && t(`threads.blockers.${blocker}`)}
      onConfirm={async () => (await closing.runAction()) && onDismiss()}
      onDismiss={onDismiss}
    />
  );
}
