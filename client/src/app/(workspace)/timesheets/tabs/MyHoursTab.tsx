import { isLocked, type TimeEntry } from '@crew/core/timesheets/schemas';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { TableHeader, TableRow } from '@/components/StackingTable';
import { space } from '@/constants/layout';
import { useHeldRows } from '@/lib/helpers/held-rows';
import { askToDiscardUnsent, showFailure } from '@/lib/helpers/overlays';
import { timeEntriesQuery } from '@/lib/subjects/timesheets/queries';
import { hoursQueue } from '@/lib/subjects/timesheets/queue';
import { isSuperseded, savedRow, waitingRow, type WaitingHours } from '@/lib/subjects/timesheets/waiting';
import { HoursSheet } from '../components/HoursSheet';
import { LockedEntrySheet } from '../components/LockedEntrySheet';
import { OverlapWarning } from '../components/OverlapWarning';
import { UnloggedDays } from '../components/Reminders';
import { useHoursColumns } from '../use-hours-columns';
import { describeShow, STATE_BADGES } from '../wording';

export function MyHoursTab(): ReactElement {
  const query = useInfiniteQuery(timeEntriesQuery({ mine: true }));
  const waiting = hoursQueue.useEntries();
  const { rows, hold, hasLeft, release } = useHeldRows(waiting);
  const columns = useHoursColumns();
  const [opened, setOpened] = useState<TimeEntry | null>(null);
  const [correcting, setCorrecting] = useState<WaitingHours | null>(null);
  const anyRows = waiting.length > 0 || Boolean(query.data?.pages[0]?.items.length);
  const EntrySheet = opened && isLocked(opened) ? LockedEntrySheet : HoursSheet;

  return (
    <>
      {anyRows && <TableHeader columns={columns} />}
      <PagedList
        query={query}
        hide={(entry) => isSuperseded(entry, waiting)}
        header={
          <View style={styles.waiting}>
            <UnloggedDays />
            {rows.map((hours) => (
              <WaitingRow
                key={hours.id}
                hours={hours}
                sent={hasLeft(hours)}
                onRetry={() => hold(hours)}
                onDiscard={release}
                onEdit={() => setCorrecting(hours)}
              />
            ))}
          </View>
        }
        empty={
          anyRows ? null : (
            <EmptyState
              icon="clock"
              title="No hours yet"
              hint="Log your start, end and break after each job."
            />
          )
        }
        renderItem={(entry) => (
          <TableRow
            columns={columns}
            item={savedRow(entry)}
            stripe={STATE_BADGES[entry.status].status}
            onPress={() => setOpened(entry)}
          >
            {entry.status === 'rejected' && (
              <Label variant="meta" color="danger" bold>
                {entry.reason ?? 'Correct it and send it again.'}
              </Label>
            )}
            {entry.enteredByName && <Label variant="meta">Entered by {entry.enteredByName}</Label>}
            <OverlapWarning entry={entry} />
          </TableRow>
        )}
      />
      {opened && <EntrySheet entry={opened} onClose={() => setOpened(null)} />}
      {correcting && <HoursSheet queued={correcting} onClose={() => setCorrecting(null)} />}
    </>
  );
}

interface WaitingRowProps {
  hours: WaitingHours;
  /** It was retried from here and has left, but keeps its place so that no other row slides under the finger. */
  sent: boolean;
  onRetry: () => void;
  onDiscard: () => void;
  onEdit: () => void;
}

function WaitingRow({ hours, sent, onRetry, onDiscard, onEdit }: WaitingRowProps): ReactElement {
  const row = waitingRow(hours);
  const columns = useHoursColumns();
  const height = useRef(0);
  const [minHeight, setMinHeight] = useState<number>();

  function retry(): void {
    setMinHeight(height.current);
    onRetry();
    hoursQueue.retry(hours.id).catch(showFailure);
  }

  async function discard(): Promise<void> {
    if (!(await askToDiscardUnsent('these hours'))) return;
    onDiscard();
    await hoursQueue.discard(hours.id);
  }

  if (sent) {
    return (
      <Card stripe="green" accessibilityLabel="Sent hours" style={[styles.sent, { minHeight }]}>
        <Label variant="strong">{describeShow(row)}</Label>
        <Label variant="meta">These hours have reached the server, and are listed below.</Label>
      </Card>
    );
  }
  return (
    <View style={{ minHeight }} onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}>
      <TableRow
        columns={columns}
        item={row}
        stripe={STATE_BADGES[row.state].status}
        accessibilityLabel="Unsent hours"
      >
        {hours.payload.personName && <Label variant="strong">For {hours.payload.personName}</Label>}
        {row.note && <Label variant="meta">{row.note}</Label>}
        {hours.refusal && <Banner tone="danger" message={hours.refusal.message} />}
        <Row wrap justify="flex-end">
          {hours.refusal && (
            <>
              <Button label="Discard" variant="danger" onPress={() => discard().catch(showFailure)} />
              <Button label="Retry" variant="secondary" onPress={retry} />
            </>
          )}
          <Button label="Edit" variant="secondary" onPress={onEdit} />
        </Row>
      </TableRow>
    </View>
  );
}

const styles = StyleSheet.create({ waiting: { gap: space.md }, sent: { justifyContent: 'center' } });
