import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useUpcomingCalls } from '../../hooks/calls/useCalls';
import { useActiveThreads } from '../../hooks/inbox/useThreadLists';
import { CallRow } from '../calls/CallRow';
import { getPagedListProps } from '../common/pagedListProps';
import { RowGroup } from '../common/SurfaceCard';
import { ThreadCard } from './ThreadCard';

/** Active threads and upcoming calls. A call shares the card of its conversation while that is listed. */
export function ConversationList() {
  const { t } = useTranslation();
  const threads = useActiveThreads();
  const calls = useUpcomingCalls().items ?? [];
  const threadIds = new Set(threads.items?.map(({ id }) => id));
  const separateCalls = calls.filter(({ threadId }) => !threadIds.has(threadId));

  return (
    <FlatList
      {...getPagedListProps(threads, {
        icon: 'forum-outline',
        title: t('inbox.conversations.emptyTitle'),
        body: t('inbox.conversations.emptyBody'),
      })}
      data={threads.items && [...separateCalls, ...threads.items]}
      renderItem={({ item }) =>
        'kind' in item ? (
          <ThreadCard thread={item} call={calls.find(({ threadId }) => threadId === item.id)} />
        ) : (
          <RowGroup>
            <CallRow call={item} showsDay />
          </RowGroup>
        )
      }
    />
  );
}
