import { toInstant } from '@crew/core/time/instants';
import type { TimeEntry } from '@crew/core/timesheets/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { TableRow, type Column } from '@/components/StackingTable';
import { target } from '@/constants/layout';
import { STATE_BADGES } from '../wording';
import { OverlapWarning } from './OverlapWarning';

interface Props {
  columns: Column<TimeEntry>[];
  entry: TimeEntry;
  /** What became of it, shown where its buttons were. */
  outcome?: string;
  approving: boolean;
  now: number;
  onApprove: () => void;
  onReject: () => void;
}

export function ReviewRow({
  columns,
  entry,
  outcome,
  approving,
  now,
  onApprove,
  onReject,
}: Props): ReactElement {
  return (
    <TableRow
      columns={columns}
      item={entry}
      stripe={STATE_BADGES[entry.status].status}
      accessibilityLabel={`Hours of ${entry.memberName}`}
    >
      <OverlapWarning entry={entry} />
      {entry.end > toInstant(now) && (
        <Label variant="meta" color="warning" bold>
          These hours have not ended yet
        </Label>
      )}
      {entry.enteredByName && <Label variant="meta">Entered by {entry.enteredByName}</Label>}
      {entry.note && <Label variant="meta">Note: {entry.note}</Label>}
      {entry.reason && <Label variant="meta">Reason: {entry.reason}</Label>}
      {outcome ? (
        <View role="status" style={styles.outcome}>
          <Label variant="strong">{outcome}</Label>
        </View>
      ) : (
        entry.status === 'pending' && (
          <Row justify="flex-end">
            <Button label="Reject" variant="danger" disabled={approving} onPress={onReject} />
            <Button label="Approve" icon="check" loading={approving} onPress={onApprove} />
          </Row>
        )
      )}
    </TableRow>
  );
}

const styles = StyleSheet.create({
  outcome: { minHeight: target.normal, alignItems: 'flex-end', justifyContent: 'center' },
});
