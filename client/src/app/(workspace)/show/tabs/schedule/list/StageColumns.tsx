import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { StageNowNext as Running } from '@crew/core/schedule/stages';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { ItemList, type ItemListProps } from './ItemList';
import type { StageColumn } from './rows';
import { nameOfStage, StageNowNext } from './StageNowNext';

interface Props extends Omit<ItemListProps, 'rows'> {
  columns: StageColumn[];
  running: Running<ScheduleItem>[];
}

/** A running order for each stage, each scrolling by itself. */
export function StageColumns({ columns, running, header, ...list }: Props): ReactElement {
  return (
    <>
      {header}
      <ScrollView horizontal style={styles.frame} contentContainerStyle={styles.columns}>
        {columns.map(({ stage, rows }) => (
          <View key={stage ?? ''} role="group" aria-label={nameOfStage(stage)} style={styles.column}>
            <StageNowNext
              stage={stage}
              running={running.find((each) => each.stage === stage)}
              day={list.day}
            />
            <ItemList {...list} rows={rows} narrow />
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1000, flexBasis: 0, marginHorizontal: -space.sm },
  columns: { flexGrow: 1, gap: space.gutter, paddingHorizontal: space.sm },
  column: { flexGrow: 1, width: 200, gap: space.md },
});
