import type { TimeEntry, TimeEntryStatus } from '@crew/core/timesheets/schemas';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { TableHeader, TableRow, type Column } from '@/components/StackingTable';
import { showFailure, showToast } from '@/lib/overlays';
import { reviewEntry, timeEntriesQuery } from '@/lib/timesheets/queries';
import { savedRow } from '@/lib/timesheets/waiting';
import { RejectSheet } from '../components/RejectSheet';
import { useHoursColumns } from '../use-hours-columns';
import { describeHours, STATE_BADGES } from '../wording';

const FILTERS = (['pending', 'approved', 'rejected'] as const).map((value) => ({
  value,
  label: STATE_BADGES[value].label,
}));

const EMPTY: Record<TimeEntryStatus, { title: string; hint: string }> = {
  pending: { title: 'Nothing to review', hint: 'Hours appear here as the crew send them.' },
  approved: { title: 'Nothing approved yet', hint: 'Approve entries under Pending.' },
  rejected: { title: 'Nothing rejected', hint: 'A rejected entry waits here until it is corrected.' },
};

export function ReviewTab(): ReactElement {
  const [status, setStatus] = useState<TimeEntryStatus>('pending');
  const [rejecting, setRejecting] = useState<TimeEntry | null>(null);
  const query = useInfiniteQuery(timeEntriesQuery({ status }));
  const approval = useMutation({
    mutationFn: (entry: TimeEntry) => reviewEntry(entry, { status: 'approved' }),
    onSuccess: (_, { hours, memberName }) =>
      showToast(`Approved ${describeHours(hours)} hours for ${memberName}`),
    onError: showFailure,
  });

  const columns: Column<TimeEntry>[] = [
    { title: 'Who', flex: 2.2, cell: (entry) => <Label variant="card">{entry.memberName}</Label> },
    ...useHoursColumns().map((column) => ({
      ...column,
      cell: (entry: TimeEntry) => column.cell(savedRow(entry)),
    })),
  ];
  return (
    <>
      <ChipRow label="Status" options={FILTERS} value={status} onChange={setStatus} />
      {Boolean(query.data?.pages[0]?.items.length) && <TableHeader columns={columns} />}
      <PagedList
        query={query}
        empty={<EmptyState icon="check-circle" {...EMPTY[status]} />}
        renderItem={(entry) => (
          <TableRow
            columns={columns}
            item={entry}
            stripe={STATE_BADGES[entry.status].status}
            accessibilityLabel={`Hours of ${entry.memberName}`}
          >
            {entry.status !== 'pending' ? (
              <Remarks entry={entry} />
            ) : (
              <Row wrap justify="flex-end">
                <View style={styles.remarks}>
                  <Remarks entry={entry} />
                </View>
                <Row>
                  <Button label="Reject" variant="danger" onPress={() => setRejecting(entry)} />
                  <Button
                    label="Approve"
                    icon="check"
                    loading={approval.isPending && approval.variables.id === entry.id}
                    onPress={() => approval.mutate(entry)}
                  />
                </Row>
              </Row>
            )}
          </TableRow>
        )}
      />
      {rejecting && <RejectSheet entry={rejecting} onClose={() => setRejecting(null)} />}
    </>
  );
}

function Remarks({ entry: { note, reason } }: { entry: TimeEntry }): ReactElement {
  return (
    <>
      {note && <Label variant="meta">Note: {note}</Label>}
      {reason && <Label variant="meta">Reason: {reason}</Label>}
    </>
  );
}

const styles = StyleSheet.create({ remarks: { flexGrow: 1, flexShrink: 1 } });
