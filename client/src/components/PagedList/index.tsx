import type { Page } from '@crew/core/paging';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { QueryState } from '@/components/QueryState';
import { RecyclingList } from '@/components/RecyclingList';
import { ScreenfulList } from '@/components/ScreenfulList';
import { SCREENFUL_AT_ONCE, space } from '@/constants/layout';
import { itemsOf } from '@/lib/sync/api';
import { loadMore, NextPage } from './NextPage';

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** `previous` lets a row start a group with a heading. */
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  empty: ReactElement | null;
  /** Scrolls with the rows, and stays while they load or fail. */
  header?: ReactElement;
  columns?: number;
  /** Leaves out rows that something else on the screen stands in for. */
  hide?: (item: Item) => boolean;
  /** Listed in place of the query's own rows. */
  rows?: Item[];
  /** The least that a row takes. It makes this a `ScreenfulList`, which has one column. */
  rowHeight?: number;
}

/** An infinite query as a recycling list that fetches the next page near its end. */
export function PagedList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { query, renderItem, empty, header, columns = 1, hide, rows, rowHeight } = props;
  const items = useMemo(
    () => (rows ?? itemsOf(query.data)).filter((item) => !hide?.(item)),
    [rows, query.data, hide],
  );

  const renderRow = (item: Item, index: number): ReactElement => (
    <Box style={styles.cell}>{renderItem(item, items[index - 1])}</Box>
  );
  const above = header && <Box style={styles.cell}>{header}</Box>;
  const instead = <QueryState query={query}>{() => empty}</QueryState>;
  const below = (
    <Box style={styles.cell}>
      <NextPage query={query} />
    </Box>
  );
  const onEndReached = query.hasNextPage ? (): void => loadMore(query) : undefined;
  return (
    <Box style={styles.list}>
      {rowHeight ? (
        <ScreenfulList
          items={items}
          renderItem={renderRow}
          rowHeight={rowHeight}
          header={above}
          empty={instead}
          footer={below}
          onEndReached={onEndReached}
        />
      ) : (
        <RecyclingList
          key={columns}
          data={items}
          numColumns={columns}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => renderRow(item, index)}
          ListHeaderComponent={above}
          ListEmptyComponent={instead}
          ListFooterComponent={below}
          overrideProps={SCREENFUL_AT_ONCE}
          onEndReached={onEndReached}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  // The cells' side padding makes the gap between columns and leaves room for shadows.
  list: { flex: 1, marginHorizontal: -space.gutter / 2 },
  cell: { flexGrow: 1, paddingHorizontal: space.gutter / 2, paddingBottom: space.md },
});
