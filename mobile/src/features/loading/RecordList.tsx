import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ListState } from '../../api/reads';
import { Button } from '../../components/Button';
import { IsCurrentRow } from '../../components/Card';
import { MessageCard, type MessageCardProps } from '../../components/MessageCard';
import { Page, usePullToRefresh } from '../../components/Page';
import { Skeleton } from '../../components/Skeleton';
import { useOnline } from '../../store/connectivity';
import { ListCell } from './ListCell';
import { Loaded, StaleDataNotice, useRefresh } from './Loaded';
import { OpenRecordId } from './open-record';
import { useScrollAnchor } from './use-scroll-anchor';

interface Props<Item> {
  list: ListState<Item>;
  renderRow: (item: Item) => ReactElement;
  empty: MessageCardProps;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactElement;
  /** For a ranking, whose rows change places: the view stays put instead of following a row. */
  ranked?: boolean;
}

/** Any list of records, with all its states: skeleton, error, empty, offline and further pages. */
export function RecordList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { list, empty, header } = props;
  const refresh = useRefresh(list);
  if (list.data?.length) {
    return <Rows key={list.identity} {...props} items={list.data} onRefresh={refresh} />;
  }
  return (
    <Page onRefresh={refresh}>
      {header}
      <Loaded read={list}>{() => <MessageCard {...empty} />}</Loaded>
    </Page>
  );
}

function Rows<Item extends { id: string }>({
  list,
  items,
  renderRow,
  header,
  ranked = false,
  onRefresh,
}: Props<Item> & { items: readonly Item[]; onRefresh: () => Promise<unknown> }): ReactElement {
  const online = useOnline();
  const { waiting, reveal, listProps } = useScrollAnchor(items, ranked, list.noteScrolled);
  const openId = use(OpenRecordId);
  const hasMore = online && list.loadMore && !list.error;
  return (
    <View className="flex-1">
      <View className={list.error && online ? 'px-4 pt-3' : ''}>
        <StaleDataNotice read={list} />
      </View>
      <FlashList
        {...listProps}
        data={items}
        CellRendererComponent={ListCell}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="px-4 pb-3">
            <IsCurrentRow value={item.id === openId}>{renderRow(item)}</IsCurrentRow>
          </View>
        )}
        ListHeaderComponent={<View className={header ? 'p-4 pb-3' : 'h-3'}>{header}</View>}
        ListFooterComponent={<View className="px-4 pb-1">{hasMore && <Skeleton cards={1} />}</View>}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1.5}
        maintainVisibleContentPosition={{ disabled: ranked }}
        refreshControl={usePullToRefresh(onRefresh)}
        keyboardShouldPersistTaps="handled"
      />
      {waiting && !ranked && (
        <View className="absolute top-2 self-center">
          <Button compact icon="arrow-up" label="New above" onPress={reveal} />
        </View>
      )}
    </View>
  );
}
