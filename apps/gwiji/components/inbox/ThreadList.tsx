import type { Thread } from '@gwiji/domain';
import { FlatList } from 'react-native';
import type { ListResult } from '../../hooks/common/useLiveList';
import { getPagedListProps } from '../common/pagedListProps';
import type { StateMessageProps } from '../common/StateMessage';
import { ThreadCard } from './ThreadCard';

export function ThreadList({
  threads,
  emptyState,
}: {
  threads: ListResult<Thread>;
  emptyState: StateMessageProps;
}) {
  return (
    <FlatList
      {...getPagedListProps(threads, emptyState)}
      data={threads.items}
      renderItem={({ item }) => <ThreadCard thread={item} />}
    />
  );
}
