import { formatOwnStart, formatRoute } from '@crew/core/schedule/journeys';
import type { RowOutcome } from '@crew/core/schedule-files/plan';
import type { DayRow } from '@crew/core/schedule-files/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import { formatMarkedClock } from '@crew/core/time/format';
import { zoneLabel } from '@crew/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useHourCycle } from '@/lib/device/preferences';

export const TIME_WIDTH = 78;

export const BADGES: Record<RowOutcome['kind'], BadgeProps> = {
  add: { label: 'New', status: 'green' },
  move: { label: 'Moved', status: 'amber' },
  edit: { label: 'Changed', status: 'blue' },
  keep: { label: 'Same', status: 'grey' },
};

const LEFT_OUT: BadgeProps = { label: 'Left out', status: 'grey' };

interface Props {
  row: DayRow;
  /** Undefined for a row that is left out. */
  outcome: RowOutcome | undefined;
  day: ShowDay;
  onEdit: () => void;
  /** With it, a button leaves the row out or puts it back. */
  onLeaveOut?: (leftOut: boolean) => void;
  /** It has a line under it. */
  ruled?: boolean;
}

export function ReviewRow({ row, outcome, day, onEdit, onLeaveOut, ruled }: Props): ReactElement {
  const cycle = useHourCycle();
  const start = formatMarkedClock(row.start, cycle);
  const badge = outcome ? BADGES[outcome.kind] : LEFT_OUT;
  const endZone = row.endTimezone ? ` ${zoneLabel(row.endTimezone)}` : '';
  const details = [
    outcome?.kind === 'move' &&
      `was ${formatOwnStart({ ...row, startsAt: outcome.item.startsAt }, day, cycle)}`,
    row.startTimezone && `starts in ${zoneLabel(row.startTimezone)}`,
    formatRoute(row),
    typeof row.end === 'number' && `until ${formatMarkedClock(row.end, cycle)}${endZone}`,
    row.tbc && 'TBC',
    row.stage,
    row.note,
  ].filter(Boolean);

  return (
    <View style={[styles.row, ruled && styles.ruled, { borderColor: useColors().line }]}>
      <Touchable
        onPress={outcome ? onEdit : () => onLeaveOut?.(false)}
        accessibilityHint={outcome ? 'Edits this row' : 'Puts this row back'}
        style={styles.main}
      >
        <Label variant="strong" style={styles.time}>
          {start}
        </Label>
        <View style={styles.text}>
          <Label color={outcome ? 'strong' : 'muted'} style={!outcome && styles.struck}>
            {row.label}
          </Label>
          {details.length > 0 && (
            <Label variant="meta" numberOfLines={2}>
              {details.join(' · ')}
            </Label>
          )}
        </View>
        <Badge {...badge} />
      </Touchable>
      {onLeaveOut && (
        <IconButton
          icon={outcome ? 'x' : 'rotate-ccw'}
          label={`${outcome ? 'Leave out' : 'Put back'} ${row.label}`}
          onPress={() => onLeaveOut(outcome !== undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderBottomWidth: 1 },
  main: {
    flex: 1,
    minHeight: target.glove,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  time: { width: TIME_WIDTH },
  text: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
