import type { ReviewInput, TimeEntry, TimeEntryStatus } from '@crew/core/timesheets/schemas';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { PagedList } from '@/components/PagedList';
import { TableHeader, type Column } from '@/components/StackingTable';
import { useHeldRows } from '@/lib/helpers/held-rows';
import { useNow } from '@/lib/helpers/now';
import { showFailure } from '@/lib/helpers/overlays';
import { reviewEntry, timeEntriesQuery } from '@/lib/subjects/timesheets/queries';
import { savedRow } from '@/lib/subjects/timesheets/waiting';
import { itemsOf } from '@/lib/sync/api';
import { RejectSheet } from '../components/RejectSheet';
import { ReviewRow } from '../components/ReviewRow';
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
  return (
    <>
      <ChipRow label="Status" options={FILTERS} value={status} onChange={setStatus} />
      <ReviewList key={status} status={status} />
    </>
  );
}

/** An entry that is decided here keeps its place until the list is left. */
function ReviewList({ status }: { status: TimeEntryStatus }): ReactElement {
  const now = useNow();
  const query = useInfiniteQuery(timeEntriesQuery({ status }));
  const { rows, hold, hasLeft } = useHeldRows(useMemo(() => itemsOf(query.data), [query.data]));
  const [rejecting, setRejecting] = useState<TimeEntry | null>(null);
  const [decisions, setDecisions] = useState<Record<string, TimeEntry | 'sending' | undefined>>({});

  async function decide(entry: TimeEntry, review: ReviewInput): Promise<void> {
    const note = (decision?: TimeEntry | 'sending'): void =>
      setDecisions((known) => ({ ...known, [entry.id]: decision }));
    hold(entry);
    note('sending');
    try {
      note(await reviewEntry(entry, review));
    } catch (error) {
      note(undefined);
      throw error;
    }
  }

  const columns: Column<TimeEntry>[] = [
    { title: 'Who', flex: 2.2, cell: (entry) => <Label variant="card">{entry.memberName}</Label> },
    ...useHoursColumns().map((column) => ({
      ...column,
      cell: (entry: TimeEntry) => column.cell(savedRow(entry)),
    })),
  ];

  function renderRow(entry: TimeEntry): ReactElement {
    const decision = decisions[entry.id];
    // A rejected entry that is sent again has a new version, and is pending once more.
    const decided = typeof decision === 'object' && decision.version === entry.version ? decision : undefined;
    const gone = hasLeft(entry) && decision !== 'sending' ? 'No longer pending' : undefined;
    return (
      <ReviewRow
        columns={columns}
        entry={{ ...entry, status: decided?.status ?? entry.status }}
        outcome={
          decided ? `${STATE_BADGES[decided.status].label} ${describeHours(decided.hours)} hours` : gone
        }
        approving={decision === 'sending'}
        now={now}
        onApprove={() => void decide(entry, { status: 'approved' }).catch(showFailure)}
        onReject={() => setRejecting(entry)}
      />
    );
  }

  return (
    <>
      {rows.length > 0 && <TableHeader columns={columns} />}
      <PagedList
        query={query}
        rows={rows}
        empty={<EmptyState icon="check-circle" {...EMPTY[status]} />}
        renderItem={renderRow}
      />
      {rejecting && (
        <RejectSheet
          entry={rejecting}
          onReject={(reason) => decide(rejecting, { status: 'rejected', reason })}
          onClose={() => setRejecting(null)}
        />
      )}
    </>
  );
}
