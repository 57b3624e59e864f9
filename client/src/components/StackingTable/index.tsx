import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import type { Status } from '@/constants/colors';
import { space, target, useBreakpoints } from '@/constants/layout';

export interface Column<Item> {
  /** Empty for a column of buttons. */
  title: string;
  cell: (item: Item) => ReactNode;
  /** Its share of the table's width; 1 unless given. */
  flex?: number;
}

/** The column titles, for a list's header. Stacked rows carry their own. */
export function TableHeader<Item>({ columns }: { columns: readonly Column<Item>[] }): ReactElement | null {
  if (!useBreakpoints().table) return null;
  return (
    <View style={styles.header}>
      {columns.map(({ title, flex = 1 }) => (
        <Label key={title} variant="caps" color="strong" style={{ flex }}>
          {title}
        </Label>
      ))}
    </View>
  );
}

interface RowProps<Item> {
  columns: readonly Column<Item>[];
  item: Item;
  stripe?: Status;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Runs the card's whole width, under the cells. */
  children?: ReactNode;
}

/** One record as a card: cells side by side on a wide screen, label and value pairs on a narrow one. */
export function TableRow<Item>({
  columns,
  item,
  stripe = 'grey',
  children,
  ...card
}: RowProps<Item>): ReactElement {
  const { table } = useBreakpoints();
  const cells = columns.map(({ title, cell, flex = 1 }) => {
    const content = cell(item);
    const value = (
      <View style={styles.value}>{typeof content === 'string' ? <Label>{content}</Label> : content}</View>
    );
    if (table) {
      return (
        <View key={title} style={[styles.cell, { flex }]}>
          {value}
        </View>
      );
    }
    if (!content) return null;
    return (
      <View key={title} style={styles.pair}>
        {title !== '' && (
          <Label variant="caps" style={styles.title}>
            {title}
          </Label>
        )}
        <View style={[styles.stackedValue, title === '' && styles.buttons]}>{value}</View>
      </View>
    );
  });
  return (
    <Card {...card} stripe={stripe} style={styles.card}>
      <View style={table ? styles.across : styles.down}>{cells}</View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Lines up with the cells inside a card's stripe and padding.
  header: { flexDirection: 'row', gap: space.gutter, paddingLeft: space.lg + 5, paddingRight: space.lg },
  card: { gap: space.sm, paddingVertical: space.gutter, minHeight: target.normal, justifyContent: 'center' },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  down: { gap: 6 },
  cell: { alignItems: 'flex-start' },
  value: { maxWidth: '100%' },
  pair: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  title: { minWidth: 96 },
  stackedValue: { flex: 1, alignItems: 'flex-start' },
  buttons: { alignItems: 'flex-end' },
});
