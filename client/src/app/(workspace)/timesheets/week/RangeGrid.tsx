import { addDays, daysBetween, formatDay } from '@crew/core/time/dates';
import { toInstant } from '@crew/core/time/instants';
import { WEEK_DAYS } from '@crew/core/timesheets/overtime';
import { DETAIL_LIMIT_DAYS, type DateRange, type TimeSheet } from '@crew/core/timesheets/sheet-schemas';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { useNow } from '@/lib/helpers/now';
import { useMe } from '@/lib/session';
import { hoursQueue } from '@/lib/subjects/timesheets/queue';
import { timeSheetQuery } from '@/lib/subjects/timesheets/sheet';
import type { WaitingHours } from '@/lib/subjects/timesheets/waiting';
import { describeRange } from '../wording';
import type { Approval } from './ApprovalSheet';
import { cellOf } from './cells';
import { CellSheet } from './CellSheet';
import { fitGrid, Grid } from './Grid';

interface Props {
  sheet: TimeSheet;
  range: DateRange;
  onApprove?: (approval: Approval) => void;
}

export function RangeGrid(props: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    // A screen that is covered measures zero.
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}
    >
      {width > 0 && <FittedGrid {...props} width={width} />}
    </View>
  );
}

/** The totals are the whole range's. Its days are shown as many at a time as fit, in whole weeks where they can be. */
function FittedGrid({ sheet, range, onApprove, width }: Props & { width: number }): ReactElement {
  const now = toInstant(useNow());
  const myId = useMe().member.id;
  const waiting = hoursQueue.useEntries();
  const [skipped, setSkipped] = useState(0);
  const [opened, setOpened] = useState<{ memberId: string; date: string }>();

  const { stacked, dayCount } = fitGrid(width);
  const length = daysBetween(range.from, range.to) + 1;
  const atATime = length <= dayCount ? length : dayCount - (dayCount % WEEK_DAYS) || Math.max(1, dayCount);
  const first = skipped - (skipped % atATime);
  const dates = Array.from({ length: Math.min(atATime, length - first) }, (_, day) =>
    addDays(range.from, first + day),
  );
  const shown = { from: addDays(range.from, first), to: addDays(range.from, first + dates.length - 1) };
  const details = useQuery({
    ...timeSheetQuery(length > DETAIL_LIMIT_DAYS ? shown : range),
    refetchOnMount: length > DETAIL_LIMIT_DAYS,
  });
  const detailed = new Map(details.data?.people.map((person) => [person.memberId, person]));
  const openedPerson = opened && detailed.get(opened.memberId);

  const waitingOn = (memberId: string, date: string): WaitingHours[] =>
    waiting.filter(
      ({ payload: { input, show } }) => (input.memberId ?? myId) === memberId && show.showDate === date,
    );

  return (
    <>
      {atATime < length && (
        <Row justify="center">
          <IconButton
            icon="chevrons-left"
            label="Earlier days of the range"
            disabled={first === 0}
            onPress={() => setSkipped(first - atATime)}
          />
          <Label variant="meta" color="strong" style={styles.shrink}>
            Showing {describeRange(shown)}. Totals are for all {length} days.
          </Label>
          <IconButton
            icon="chevrons-right"
            label="Later days of the range"
            disabled={shown.to === range.to}
            onPress={() => setSkipped(first + atATime)}
          />
        </Row>
      )}
      <QueryState query={details}>
        {() => (
          <Grid
            sheet={sheet}
            dates={dates}
            stacked={stacked}
            cellOf={({ memberId }, date) => {
              const person = detailed.get(memberId);
              return person ? cellOf(person, date, waitingOn(memberId, date), now) : null;
            }}
            onCell={({ memberId }, date) => setOpened({ memberId, date })}
            onPerson={
              onApprove &&
              (({ memberId, memberName }) =>
                onApprove({ title: `Approve ${memberName}`, query: { ...range, memberId } }))
            }
            onDate={
              onApprove &&
              ((date) => onApprove({ title: `Approve ${formatDay(date)}`, query: { from: date, to: date } }))
            }
          />
        )}
      </QueryState>
      {openedPerson && (
        <CellSheet
          person={openedPerson}
          date={opened.date}
          waiting={waitingOn(opened.memberId, opened.date)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, gap: space.xs }, shrink: { flexShrink: 1 } });
