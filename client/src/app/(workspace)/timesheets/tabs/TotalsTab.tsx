import { addDays } from '@crew/core/time/dates';
import type { TimeTotal } from '@crew/core/timesheets/schemas';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { QueryState } from '@/components/QueryState';
import { RecyclingList } from '@/components/RecyclingList';
import { TableHeader, TableRow, type Column } from '@/components/StackingTable';
import { space } from '@/constants/layout';
import { useToday } from '@/lib/helpers/now';
import { timeTotalsQuery } from '@/lib/subjects/timesheets/queries';
import { describeHours } from '../wording';

const PERIODS = [
  { value: 0, label: 'All time' },
  { value: 7, label: 'Last 7 days' },
  { value: 30, label: 'Last 30 days' },
];

const COLUMNS: Column<TimeTotal>[] = [
  { title: 'Who', flex: 2, cell: (total) => <Label variant="card">{total.memberName}</Label> },
  { title: 'Approved', cell: (total) => describeHours(total.approvedHours) },
  { title: 'Pending', cell: (total) => describeHours(total.pendingHours) },
  {
    title: 'Total',
    cell: (total) => <Label variant="time">{describeHours(total.approvedHours + total.pendingHours)}</Label>,
  },
];

export function TotalsTab(): ReactElement {
  const [days, setDays] = useState(0);
  const today = useToday();
  const query = useQuery(timeTotalsQuery(days ? { from: addDays(today, 1 - days), to: today } : {}));
  return (
    <>
      <ChipRow label="Period" options={PERIODS} value={days} onChange={setDays} />
      <QueryState query={query}>
        {(totals) => (
          <>
            {totals.length > 0 && <TableHeader columns={COLUMNS} />}
            <RecyclingList
              data={totals}
              tabIndex={0}
              keyExtractor={(total) => total.memberId}
              ListEmptyComponent={
                <EmptyState
                  icon="clock"
                  title="No hours in this period"
                  hint="Totals count approved and pending entries by the date of the show as it was worked."
                />
              }
              renderItem={({ item }) => (
                <View style={styles.row}>
                  <TableRow
                    columns={COLUMNS}
                    item={item}
                    stripe="blue"
                    accessibilityLabel={`Totals of ${item.memberName}`}
                  >
                    {item.overlappingEntries > 0 && (
                      <Banner
                        message={`Overlapping entries: ${item.overlappingEntries}. Each is counted in full.`}
                      />
                    )}
                  </TableRow>
                </View>
              )}
            />
          </>
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.md } });
