import { counted } from '@crew/core/counted';
import { dayParts, formatDay } from '@crew/core/time/dates';
import type { SheetPerson, SheetTotals, TimeSheet } from '@crew/core/timesheets/sheet-schemas';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { RecyclingList } from '@/components/RecyclingList';
import { radius, space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { hasMouse } from '@/lib/device/pointer';
import { gridProps } from '@/lib/helpers/grid-keys';
import { describeHours } from '../wording';
import type { Cell } from './cells';
import { DayCell } from './DayCell';
import { GridCell } from './GridCell';

const NAME_WIDTH = 180;
const WIDE_DAY = 58;
const MOST_DAYS = 14;
const ROW_HEIGHT = hasMouse() ? 28 : target.normal;

const hours = (title: string, name: keyof SheetTotals): Total => ({
  title,
  name,
  width: 80,
  format: describeHours,
});
const days = (title: string, name: keyof SheetTotals): Total => ({ title, name, width: 48, format: String });

interface Total {
  title: string;
  name: keyof SheetTotals;
  width: number;
  format: (amount: number) => string;
}

const TOTALS = [
  hours('Hours', 'hours'),
  hours('Ordinary', 'ordinary'),
  hours('Overtime', 'overtime'),
  days('Show', 'showDays'),
  days('Travel', 'travelDays'),
  days('Off', 'offDays'),
  days('Work', 'workDays'),
];

/** A person is one line where a week fits beside their name and totals. Otherwise the days go under those. */
export function fitGrid(width: number): { stacked: boolean; dayCount: number } {
  const beside = Math.floor(
    TOTALS.reduce((left, total) => left - total.width, width - NAME_WIDTH) / WIDE_DAY,
  );
  const stacked = beside < 7;
  return { stacked, dayCount: Math.min(stacked ? Math.floor(width / target.normal) : beside, MOST_DAYS) };
}

function describeTotals(totals: SheetTotals): string {
  const parts: [number, string][] = [
    [totals.hours, `${describeHours(totals.ordinary)} ordinary`],
    [totals.overtime, `${describeHours(totals.overtime)} overtime`],
    [totals.showDays, counted(totals.showDays, 'show')],
    [totals.travelDays, `${totals.travelDays} travel`],
    [totals.offDays, `${totals.offDays} off`],
    [totals.workDays, `${totals.workDays} work`],
  ];
  return parts.flatMap(([amount, text]) => (amount > 0 ? text : [])).join(' · ');
}

interface LineProps {
  name: string;
  totals: SheetTotals;
  stacked: boolean;
  onPress?: () => void;
  isSum?: boolean;
  /** The day cells. */
  children?: ReactNode;
}

function Line({ name, totals, stacked, onPress, isSum, children }: LineProps): ReactElement {
  const colors = useColors();
  const frame = [styles.line, { borderColor: colors.line }, isSum && { backgroundColor: colors.inset }];
  const heading = { stacked, label: `Approve hours of ${name}`, onPress };
  const title = (
    <Label
      variant={stacked ? 'strong' : 'meta'}
      color={onPress ? 'actionText' : 'strong'}
      bold
      numberOfLines={1}
      style={styles.shrink}
    >
      {name}
    </Label>
  );
  if (stacked) {
    return (
      <View role="group" aria-label={`Totals of ${name}`} style={frame}>
        <GridCell
          {...heading}
          label={`${heading.label} ${describeHours(totals.hours)} ${describeTotals(totals)}`}
          style={styles.stackedName}
        >
          <View style={styles.spread}>
            {title}
            <Label variant="strong">{describeHours(totals.hours)}</Label>
          </View>
          <Label variant="small">{describeTotals(totals)}</Label>
        </GridCell>
        {children && <View style={styles.tall}>{children}</View>}
      </View>
    );
  }
  return (
    <View role="row" aria-label={`Totals of ${name}`} style={[frame, styles.across]}>
      <GridCell {...heading} role="rowheader" frame={styles.name} style={styles.indented}>
        {title}
      </GridCell>
      <View style={styles.days}>{children}</View>
      {TOTALS.map(({ name: field, width, format }) => (
        <View key={field} role="cell" style={[styles.total, { width }]}>
          <Label
            variant="meta"
            color={totals[field] ? 'strong' : 'muted'}
            bold={isSum || field === 'hours'}
            style={styles.figure}
          >
            {totals[field] ? format(totals[field]) : '–'}
          </Label>
        </View>
      ))}
    </View>
  );
}

interface Props {
  sheet: TimeSheet;
  dates: string[];
  stacked: boolean;
  cellOf: (person: SheetPerson, date: string) => Cell | null;
  onCell: (person: SheetPerson, date: string) => void;
  onPerson?: (person: SheetPerson) => void;
  onDate?: (date: string) => void;
}

export function Grid({ sheet, dates, stacked, cellOf, onCell, onPerson, onDate }: Props): ReactElement {
  const colors = useColors();
  const dayHeadings = dates.map((date) => (
    <GridCell
      key={date}
      stacked={stacked}
      role="columnheader"
      frame={styles.fill}
      label={`Approve ${dayParts(date).weekday} ${dayParts(date).day}`}
      onPress={onDate && (() => onDate(date))}
      style={styles.day}
    >
      <Label variant="small">{dayParts(date).weekday}</Label>
      <Label variant="meta" color={onDate ? 'actionText' : 'strong'} bold>
        {dayParts(date).day}
      </Label>
    </GridCell>
  ));
  const everyone = sheet.people.length > 1 && (
    <Line name="Everyone" totals={sheet.totals} stacked={stacked} isSum>
      {!stacked && dates.map((date) => <View key={date} role="cell" />)}
    </Line>
  );
  return (
    <View
      {...(!stacked && { role: 'grid', 'aria-label': 'Hours by person and day', ...gridProps })}
      style={[styles.grid, { backgroundColor: colors.surface }]}
    >
      <View role={stacked ? undefined : 'row'} style={[styles.tall, { backgroundColor: colors.inset }]}>
        {!stacked && <View role="cell" style={styles.name} />}
        <View style={styles.days}>{dayHeadings}</View>
        {!stacked &&
          TOTALS.map(({ title, width }) => (
            <View key={title} role="columnheader" style={[styles.total, { width }]}>
              <Label variant="small" bold>
                {title}
              </Label>
            </View>
          ))}
      </View>
      <RecyclingList
        data={sheet.people}
        role={stacked ? undefined : 'rowgroup'}
        tabIndex={0}
        keyExtractor={({ memberId }) => memberId}
        ListHeaderComponent={everyone || null}
        renderItem={({ item: person }) => (
          <Line
            name={person.memberName}
            totals={person.totals}
            stacked={stacked}
            onPress={onPerson && (() => onPerson(person))}
          >
            {dates.map((date, column) => (
              <DayCell
                key={column}
                cell={cellOf(person, date)}
                name={`${person.memberName}, ${formatDay(date)}`}
                stacked={stacked}
                onPress={() => onCell(person, date)}
              />
            ))}
          </Line>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  line: { borderTopWidth: 1 },
  across: { flexDirection: 'row', minHeight: ROW_HEIGHT + 1 },
  tall: { flexDirection: 'row', minHeight: target.normal },
  name: { width: NAME_WIDTH },
  indented: { paddingLeft: space.gutter },
  stackedName: { minHeight: target.normal, paddingHorizontal: space.gutter },
  spread: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  shrink: { flexShrink: 1 },
  days: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  day: { alignItems: 'center' },
  total: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.sm },
  figure: { fontVariant: ['tabular-nums'] },
});
