import type { ClockTime, ShowDay } from '../time/clock';
import { addDays, DAY_MINUTES, formatDay } from '../time/dates';
import { splitTbc } from '../typed-time/line';
import { dateContextFor, findDate } from './dates';
import { onShowClock, placeEntries } from './day';
import { problemAt, type Entry } from './entries';
import { tidy, type Tab } from '../tables/source';
import { withGridsUnfolded } from './grid';
import { readLines } from './lines';
import { NamedZones } from './named-zones';
import { dayRow, SCHEDULE_FILE_COLUMN_LIMIT, type DayRow, type HalfDay, type Problem } from './schemas';
import { readTable } from './table';

export interface FileReading {
  rows: { row: DayRow; entry: Entry }[];
  problems: Problem[];
  assumed: HalfDay | null;
}

/** Reads a file into rows on the show's clock. What it cannot read becomes a problem: it never throws. */
export function readScheduleFile(contents: Tab, day: ShowDay, assume?: HalfDay): FileReading {
  const zones = new NamedZones(day);
  const plain = (text: string): string => zones.onShowClock(tidy(text));
  const table = contents.rows.map(({ line, cells }) => ({
    line,
    cells: cells.slice(0, SCHEDULE_FILE_COLUMN_LIMIT).map(plain),
  }));
  const dates = dateContextFor(
    table.flatMap(({ cells }) => cells),
    day.date,
  );
  const findings = readTable(withGridsUnfolded(table), dates) ?? readLines(contents.lines.map(plain), dates);
  const { entries, problems } = zones.check(findings, table);
  const tabDate = findDate(tidy(contents.name ?? ''), dates)?.date;
  if (tabDate) for (const entry of entries) entry.dated ??= { date: tabDate, by: 'heading' };
  const { placed, assumed } = placeEntries(entries, day, assume);

  const rows: FileReading['rows'] = [];
  let previous: ClockTime | null = null;
  for (const { entry, start, end } of placed) {
    if (start === null) {
      problems.push(problemAt(entry, 'has only a duration, and the row before it has no end'));
      continue;
    }
    const times = onShowClock({ entry, start, end }, previous, day);
    previous = times?.start ?? null;
    if (!times) {
      const date = addDays(entry.dated?.date ?? day.date, Math.floor(start / DAY_MINUTES));
      problems.push(problemAt(entry, `is on ${formatDay(date)}, outside this show's day`));
      continue;
    }
    const parsed = dayRow.safeParse({
      ...splitTbc(entry.label),
      ...times,
      stage: entry.stage,
      note: entry.note,
    });
    if (parsed.success) rows.push({ row: parsed.data, entry });
    else problems.push(problemAt(entry, `was left out. ${parsed.error.issues[0]?.message}`));
  }
  return { rows, problems, assumed };
}
