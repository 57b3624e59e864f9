import { formatDay } from '@crew/core/time/dates';
import { formatShowTime, type HourCycle } from '@crew/core/time/format';
import { isLocked } from '@crew/core/timesheets/schemas';
import type { CrewDay, SheetEntry, SheetPerson } from '@crew/core/timesheets/sheet-schemas';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useHourCycle } from '@/lib/device/preferences';
import { showFailure } from '@/lib/helpers/overlays';
import { useIsManager, useMe } from '@/lib/session';
import { reviewEntry } from '@/lib/subjects/timesheets/queries';
import { savedRow, waitingRow, type HoursRow, type WaitingHours } from '@/lib/subjects/timesheets/waiting';
import { HoursSheet, type HoursTarget } from '../components/HoursSheet';
import { RejectSheet } from '../components/RejectSheet';
import { describeBreak, describeHours, describeSpan, STATE_BADGES } from '../wording';

function describeCall({ shift, ...day }: CrewDay, cycle: HourCycle): string {
  if (!shift) return 'No call';
  const call = `Call ${formatShowTime(shift.start, day, cycle)}`;
  if (!shift.end) return call;
  return `${call}, ${shift.endIsReal ? 'ended' : 'planned end'} ${formatShowTime(shift.end, day, cycle)}`;
}

function Panel({ row, children }: { row: HoursRow; children: ReactNode }): ReactElement {
  return (
    <View style={[styles.panel, { backgroundColor: useColors().inset }]}>
      <Row justify="space-between">
        <Label variant="time">{describeHours(row.hours)}</Label>
        <Badge {...STATE_BADGES[row.state]} />
      </Row>
      <Label>{`${describeSpan(row, useHourCycle())} · Break: ${describeBreak(row)}`}</Label>
      {row.note && <Label variant="meta">Note: {row.note}</Label>}
      {children}
    </View>
  );
}

interface Props {
  person: SheetPerson;
  date: string;
  waiting: WaitingHours[];
  onClose: () => void;
}

/** One cell of the grid: the calls that someone had on a date, and what was logged. */
export function CellSheet({ person, date, waiting, onClose }: Props): ReactElement {
  const cycle = useHourCycle();
  const manager = useIsManager();
  const mine = useMe().member.id === person.memberId;
  const [editing, setEditing] = useState<HoursTarget>();
  const [rejecting, setRejecting] = useState<SheetEntry>();
  const days = person.days.filter((day) => day.date === date);
  const worker = mine ? undefined : { memberId: person.memberId, name: person.memberName, days };

  function renderEntry(entry: SheetEntry): ReactElement {
    const mayEdit = !isLocked(entry) && (mine || entry.enteredByName);
    return (
      <Panel key={entry.id} row={savedRow(entry)}>
        {entry.overtime > 0 && (
          <Label variant="meta">{describeHours(entry.overtime)} of it is overtime</Label>
        )}
        {entry.enteredByName && <Label variant="meta">Entered by {entry.enteredByName}</Label>}
        {entry.reason && <Label variant="meta">Reason: {entry.reason}</Label>}
        {entry.remarks.length > 0 && <Banner message={entry.remarks.join('. ')} />}
        <Row wrap justify="flex-end">
          {mayEdit && (
            <Button label="Edit" variant="secondary" onPress={() => setEditing({ entry, worker })} />
          )}
          {manager && entry.status === 'pending' && (
            <>
              <Button label="Reject" variant="danger" onPress={() => setRejecting(entry)} />
              <Button
                label="Approve"
                icon="check"
                onPress={() => reviewEntry(entry, { status: 'approved' }).catch(showFailure)}
              />
            </>
          )}
        </Row>
      </Panel>
    );
  }

  return (
    <Sheet title={`${person.memberName}, ${formatDay(date)}`} onClose={onClose}>
      {days.map((day) => (
        <Row key={day.showId} wrap justify="space-between">
          <View style={styles.call}>
            <Label variant="strong">{day.venueName}</Label>
            <Label variant="meta">{describeCall(day, cycle)}</Label>
          </View>
          <Button
            label="Enter hours"
            icon="plus"
            variant="secondary"
            onPress={() => setEditing({ showId: day.showId, worker })}
          />
        </Row>
      ))}
      {person.entries.filter(({ showDate }) => showDate === date).map(renderEntry)}
      {waiting.map((queued) => (
        <Panel key={queued.id} row={waitingRow(queued)}>
          {queued.refusal && (
            <Banner tone="danger" message={`${queued.refusal.message}. You can discard it under My hours.`} />
          )}
          <Row justify="flex-end">
            <Button label="Edit" variant="secondary" onPress={() => setEditing({ queued })} />
          </Row>
        </Panel>
      ))}
      {editing && <HoursSheet {...editing} onClose={() => setEditing(undefined)} />}
      {rejecting && (
        <RejectSheet
          entry={rejecting}
          onReject={(reason) => reviewEntry(rejecting, { status: 'rejected', reason })}
          onClose={() => setRejecting(undefined)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.gutter, borderRadius: radius.button },
  call: { flexShrink: 1 },
});
