import {FlatList, StyleSheet, View} from 'react-native';
import Column from '~components/Common/Column';
import EmptyState from '~components/Common/EmptyState';
import Skeleton from '~components/Common/Skeleton';
import {spacing} from '~theme';
import {useIsWide} from '~utils/useIsWide';
import ConnectionNotice from './ConnectionNotice';
import QueryView, {getReadableData} from './QueryView';
import {useScrollProps} from './useScrollProps';

/**
 * The virtualised body of a list screen, with paging, pull to refresh and all query states.
 *
 * Props:
 * - query: from useListQuery
 * - renderItem(item)
 * - items: replaces `query.data.items`, such as after grouping; each has an `id`
 * - header: scrolls with the list and shows in every state
 * - empty: the props of EmptyState
 * - wideColumnCount: the number of columns on a wide screen
 */
const PagedList = ({
  query,
  items = query.data?.items,
  renderItem,
  header,
  empty,
  wideColumnCount = 1,
  ...props
}) => {
  const {contentStyle, refreshControl} = useScrollProps();
  const columnCount = useIsWide() ? wideColumnCount : 1;
  const hasData = getReadableData(query) !== undefined;
  const cellStyle = columnCount > 1 && [
    styles.cell,
    {width: `${100 / columnCount}%`},
  ];

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isError) {
      query.fetchNextPage({cancelRefetch: false});
    }
  };

  return (
    <FlatList
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      numColumns={columnCount}
      data={hasData ? items : []}
      keyExtractor={item => item.id}
      renderItem={({item}) => <View style={cellStyle}>{renderItem(item)}</View>}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      style={styles.list}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      windowSize={7}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Column gap="md">
          {hasData && <ConnectionNotice query={query} />}
          {header}
        </Column>
      }
      ListEmptyComponent={
        <View>
          <QueryView query={query} hasNotice={!hasData}>
            {() => empty && <EmptyState {...empty} />}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <Skeleton rowCount={1} /> : null
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  list: {flex: 1},
  row: {marginHorizontal: -spacing.md / 2},
  cell: {paddingHorizontal: spacing.md / 2},
});

export default PagedList;
