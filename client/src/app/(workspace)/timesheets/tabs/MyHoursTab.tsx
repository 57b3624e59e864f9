import { isLocked, type TimeEntry } from '@crew/core/timesheets/schemas';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { TableHeader, TableRow } from '@/components/StackingTable';
import { space } from '@/constants/layout';
import { askToDiscardUnsent, showFailure } from '@/lib/overlays';
import { hoursQueue } from '@/lib/timesheets/queue';
import { timeEntriesQuery } from '@/lib/timesheets/queries';
import { isSuperseded, savedRow, waitingRow, type WaitingHours } from '@/lib/timesheets/waiting';
import { HoursSheet } from '../components/HoursSheet';
import { LockedEntrySheet } from '../components/LockedEntrySheet';
import { OverlapWarning } from '../components/OverlapWarning';
import { useHoursColumns } from '../use-hours-columns';
import { STATE_BADGES } from '../wording';

export function MyHoursTab(): ReactElement {
  const query = useInfiniteQuery(timeEntriesQuery({ mine: true }));
  const waiting = hoursQueue.useEntries();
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
          waiting.length > 0 ? (
            <View style={styles.waiting}>
              {waiting.map((hours) => (
                <WaitingRow key={hours.id} hours={hours} onEdit={() => setCorrecting(hours)} />
              ))}
            </View>
          ) : undefined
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
            <OverlapWarning entry={entry} />
          </TableRow>
        )}
      />
      {opened && <EntrySheet entry={opened} onClose={() => setOpened(null)} />}
      {correcting && <HoursSheet queued={correcting} onClose={() => setCorrecting(null)} />}
    </>
  );
}

async function confirmDiscard({ id }: WaitingHours): Promise<void> {
  if (await askToDiscardUnsent('these hours')) await hoursQueue.discard(id);
}

function WaitingRow({ hours, onEdit }: { hours: WaitingHours; onEdit: () => void }): ReactElement {
  const row = waitingRow(hours);
  return (
    <TableRow
      columns={useHoursColumns()}
      item={row}
      stripe={STATE_BADGES[row.state].status}
      accessibilityLabel="Unsent hours"
    >
      {row.note && <Label variant="meta">{row.note}</Label>}
      {hours.refusal && <Banner tone="danger" message={hours.refusal.message} />}
      <Row wrap justify="flex-end">
        {hours.refusal && (
          <>
            <Button
              label="Discard"
              variant="danger"
              onPress={() => confirmDiscard(hours).catch(showFailure)}
            />
            <Button
              label="Retry"
              variant="secondary"
              onPress={() => hoursQueue.retry(hours.id).catch(showFailure)}
            />
          </>
        )}
        <Button label="Edit" variant="secondary" onPress={onEdit} />
      </Row>
    </TableRow>
  );
}

const styles = StyleSheet.create({ waiting: { gap: space.md } });
