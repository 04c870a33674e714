import type { ChatPath, Message } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useReaderCount } from '../../hooks/groups/useReaderCount';
import type { OwnMessageStatusProps } from '../chat/chatOptions';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { ErrorMessage } from '../common/ErrorMessage';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { ThemedText } from '../common/ThemedText';

interface ReaderCountProps {
  chatPath: ChatPath;
  message: Message;
}

function ReaderCountLabel({ chatPath, message }: ReaderCountProps) {
  const { t } = useTranslation();
  const { readerCount } = useReaderCount(chatPath, message);
  return (
    <ThemedText variant="caption" color="textSecondary">
      {readerCount ? t('groups.readers.seenBy', { readerCount }) : t('chat.delivery.sent')} ·
    </ThemedText>
  );
}

/** Each count is a query, so only the expert's newest message shows one unasked. */
export function GroupMessageStatus({ isNewestOwn, ...countProps }: OwnMessageStatusProps) {
  return isNewestOwn ? <ReaderCountLabel {...countProps} /> : null;
}

export function ReaderCountSheet({ chatPath, message, onDismiss }: ReaderCountProps & SheetProps) {
  const { t } = useTranslation();
  const { readerCount, error } = useReaderCount(chatPath, message);
  return (
    <BottomSheet title={t('groups.readers.action')} onDismiss={onDismiss}>
      {readerCount === null && error ? (
        <ErrorMessage error={error} />
      ) : (
        <ListRow
          leading={<IconCircle icon="check-all" color="info" />}
          title={readerCount === null ? t('common.loading') : t('groups.readers.seenBy', { readerCount })}
          detail={t('groups.readers.explanation')}
        />
      )}
    </BottomSheet>
  );
}
