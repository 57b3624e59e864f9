import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryState, type Loadable } from '@/components/QueryState';
import { RecyclingList } from '@/components/RecyclingList';
import { space } from '@/constants/layout';

interface Props<Item> {
  query: Loadable<Item[]>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
}

/** A list that is fetched whole, as recycling cards. */
export function CardList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: Props<Item>): ReactElement {
  return (
    <RecyclingList
      data={query.data ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  cell: { gap: space.md, paddingBottom: space.gutter },
});
