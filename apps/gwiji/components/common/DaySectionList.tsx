import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import type { ListResult } from '../../hooks/common/useLiveList';
import { groupIntoDaySections } from '../../lib/daySections';
import { getPagedListProps } from './pagedListProps';
import { contentStyles } from './ScrollContent';
import { SectionHeading } from './SectionHeading';
import type { StateMessageProps } from './StateMessage';
import { RowGroupSegment } from './SurfaceCard';

interface DaySectionListProps<T> {
  list: ListResult<T>;
  getTime(item: T): Date;
  renderRow(item: T): ReactElement;
  emptyState: StateMessageProps;
  header?: ReactElement;
}

/** A paged list with one card of rows per day. */
export function DaySectionList<T>({ list, getTime, renderRow, emptyState, header }: DaySectionListProps<T>) {
  const { formatDay } = useDateFormatter();
  return (
    <SectionList
      {...getPagedListProps(list, emptyState, 'rows')}
      sections={groupIntoDaySections(list.items ?? [], getTime)}
      // A row is about half as high as a card.
      initialNumToRender={10}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.spacing}
      renderSectionHeader={({ section }) => (
        <View style={styles.spacing}>
          <SectionHeading title={formatDay(section.day)} />
        </View>
      )}
      renderSectionFooter={() => <View style={styles.spacing} />}
      renderItem={({ item, index, section }) => (
        <RowGroupSegment index={index} rowCount={section.data.length}>
          {renderRow(item)}
        </RowGroupSegment>
      )}
      contentContainerStyle={[contentStyles.scrollable, styles.content]}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: 0 }, spacing: { paddingBottom: GAP } });
