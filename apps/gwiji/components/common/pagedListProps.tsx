import type { ListResult } from '../../hooks/common/useLiveList';
import { LoadPlaceholder, NextPageIndicator } from './LoadPlaceholder';
import { contentStyles } from './ScrollContent';
import type { SkeletonLayout } from './Skeleton';
import { StateMessage, type StateMessageProps } from './StateMessage';

/** Returns the FlatList or SectionList props for the paging, loading, error and empty states of `list`. */
export function getPagedListProps(
  list: ListResult<unknown>,
  emptyState: StateMessageProps,
  skeletonLayout?: SkeletonLayout,
) {
  return {
    onEndReached: list.hasMore ? list.loadMore : undefined,
    // In screen heights. The default of 2 would load the second page as soon as the list opens.
    onEndReachedThreshold: 0.3,
    // Six cards fill a screen. The default of 10 would delay the first frame for rows that are out of view.
    initialNumToRender: 6,
    ListEmptyComponent: list.items ? (
      <StateMessage {...emptyState} />
    ) : (
      <LoadPlaceholder layout={skeletonLayout} loadState={list} />
    ),
    ListFooterComponent: <NextPageIndicator isLoading={list.isLoadingMore} />,
    contentContainerStyle: contentStyles.scrollable,
  };
}
