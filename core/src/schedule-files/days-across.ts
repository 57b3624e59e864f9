// A week is often laid out with its days side by side, under a row of their dates.
import { textOfRow, tidy, type SourceRow, type Tab } from '../tables/source';
import { findDate } from './dates';

const ROWS_SEARCHED = 12;
const LONGEST_DATE = 40;
const MOST_DAYS = 31;
const HEADS_THE_TIMES = /^(?:times?|zeit|uhrzeit|heure|hora)?$/i;
const CLOCK_TIME = /\d[:.h]\d\d|\d ?[ap]m\b/i;

/** The position of each date in a row of several that has nothing else, or only "Time" before them. */
function datePositions({ cells }: SourceRow, showDate: string): number[] {
  const dates = cells.map((cell) => {
    const found =
      cell.length <= LONGEST_DATE
        ? (findDate(tidy(cell), { showDate, dayFirst: false }) ??
          findDate(tidy(cell), { showDate, dayFirst: true }))
        : null;
    return found?.rest === '' ? found.date : null;
  });
  const positions = dates.flatMap((date, position) => (date ? position : []));
  const [first = 0] = positions;
  const isAlone = cells.every(
    (cell, position) =>
      dates[position] || (position < first ? HEADS_THE_TIMES.test(cell.trim()) : !cell.trim()),
  );
  const areApart = new Set(dates.filter(Boolean)).size === positions.length;
  return isAlone && areApart && positions.length > 1 && positions.length <= MOST_DAYS ? positions : [];
}

/** A tab for each day that this one has side by side, or else the tab as it is. Columns before the first day go with each. */
export function splitDaysAcross(tab: Tab, showDate: string): Tab[] {
  const top = tab.rows.slice(0, ROWS_SEARCHED);
  const index = top.findIndex((row) => datePositions(row, showDate).length > 0);
  const dateRow = top[index];
  if (!dateRow || top.slice(0, index).some((row) => CLOCK_TIME.test(textOfRow(row)))) return [tab];
  const positions = datePositions(dateRow, showDate);
  const [shared = 0] = positions;

  const days = positions.map((from, day): Tab => {
    const isOwn = (position: number): boolean =>
      position < shared || (position >= from && position < (positions[day + 1] ?? Infinity));
    const rows = tab.rows.map(({ line, cells, typed }): SourceRow => {
      const own = cells.flatMap((_, position) => (isOwn(position) ? position : []));
      return {
        line,
        cells: own.map((position) => cells[position] ?? ''),
        typed: typed?.filter(isOwn).map((position) => own.indexOf(position)),
      };
    });
    const lines = tab.lines.map(() => '');
    for (const { line, cells } of rows) lines[line - 1] = cells.join('\t');
    return { name: tidy(dateRow.cells[from] ?? ''), rows, lines, omitted: tab.omitted };
  });
  const timed = days.filter(({ rows }) =>
    rows.slice(index + 1).some((row) => CLOCK_TIME.test(textOfRow(row))),
  );
  return timed.length > 1 ? days : [tab];
}
