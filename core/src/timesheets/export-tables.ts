import { DAY_KIND_NAMES } from '../shows/names';
import { formatMinutes } from '../time/format';
import { offsetMinutes, wallMilliseconds } from '../time/zones';
import type { SheetEntry, SheetPerson, SheetTotals } from './sheet-schemas';

/** A date or a clock reading is given as if it were in UTC, which is how a workbook holds one. */
export type ExportCell = string | number | Date | null;

export interface ExportColumn<Row> {
  title: string;
  holds: 'text' | 'hours' | 'count' | 'date' | 'time';
  cell: (row: Row) => ExportCell;
}

type PersonRow = { person: Pick<SheetPerson, 'memberName' | 'department' | 'local' | 'totals'> };
type EntryRow = PersonRow & { entry: SheetEntry };

const WHO: ExportColumn<PersonRow>[] = [
  { title: 'Name', holds: 'text', cell: ({ person }) => person.memberName },
  { title: 'Department', holds: 'text', cell: ({ person }) => person.department },
  { title: 'Local hand', holds: 'text', cell: ({ person }) => (person.local ? 'Yes' : null) },
];

const total = (
  title: string,
  name: keyof SheetTotals,
  holds: 'hours' | 'count',
): ExportColumn<PersonRow> => ({
  title,
  holds,
  cell: ({ person }) => person.totals[name],
});

export const BY_PERSON: ExportColumn<PersonRow>[] = [
  ...WHO,
  total('Hours', 'hours', 'hours'),
  total('Ordinary', 'ordinary', 'hours'),
  total('Overtime', 'overtime', 'hours'),
  total('Approved', 'approved', 'hours'),
  total('Pending', 'pending', 'hours'),
  total('Show days', 'showDays', 'count'),
  total('Travel days', 'travelDays', 'count'),
  total('Days off', 'offDays', 'count'),
  total('Work days', 'workDays', 'count'),
  total('Days not logged', 'unloggedDays', 'count'),
];

const ofEntry = (
  title: string,
  holds: ExportColumn<EntryRow>['holds'],
  cell: (entry: SheetEntry) => ExportCell,
): ExportColumn<EntryRow> => ({ title, holds, cell: ({ entry }) => cell(entry) });

/** Without this, its start and end would not add up to its hours. */
function clockChangeIn({ start, end, timezone }: SheetEntry): string[] {
  const moved = offsetMinutes(end, timezone) - offsetMinutes(start, timezone);
  return moved !== 0
    ? [`The clocks went ${moved > 0 ? 'forward' : 'back'} ${formatMinutes(Math.abs(moved))}`]
    : [];
}

export const BY_ENTRY: ExportColumn<EntryRow>[] = [
  ...WHO,
  ofEntry('Date', 'date', ({ showDate }) => new Date(showDate)),
  ofEntry('Day', 'text', ({ kind }) => DAY_KIND_NAMES[kind]),
  ofEntry('Place', 'text', ({ venueName }) => venueName),
  ofEntry('Start', 'time', ({ start, timezone }) => new Date(wallMilliseconds(start, timezone))),
  ofEntry('End', 'time', ({ end, timezone }) => new Date(wallMilliseconds(end, timezone))),
  ofEntry('Time zone', 'text', ({ timezone }) => timezone),
  ofEntry('Break minutes', 'count', ({ breakMinutes }) => breakMinutes),
  ofEntry('Hours', 'hours', ({ hours }) => hours),
  ofEntry('Ordinary', 'hours', ({ hours, overtime }) => hours - overtime),
  ofEntry('Overtime', 'hours', ({ overtime }) => overtime),
  ofEntry('Status', 'text', ({ status }) => status),
  ofEntry('Entered by', 'text', ({ enteredByName }) => enteredByName ?? null),
  ofEntry('Note', 'text', ({ note }) => note),
  ofEntry('Remarks', 'text', (entry) => [...entry.remarks, ...clockChangeIn(entry)].join('. ') || null),
];
