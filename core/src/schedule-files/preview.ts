import { invalid } from '../refusal';
import { ITEM_LIMIT } from '../schedule/schemas';
import type { Tab } from '../tables/source';
import type { ShowDay } from '../time/clock';
import { TimeSettler } from '../time/settle';
import { problemAt } from './entries';
import { timesOfRow } from './plan';
import { readScheduleFile, type FileReading } from './read';
import { PROBLEM_LIMIT, type HalfDay, type Preview, type ReadingChoices } from './schemas';

const CLOCK_TIME = /\d[:h]\d\d|\d ?[ap]m?\b|\b[0-2]?\d\.[0-5][05]\b|\b[0-2]\d[0-5][05]\b/i;

/** A gear list has many counts that could be hours, so a tab with times that are plainly times goes before it. */
const hasClockTimes = ({ rows }: FileReading): boolean =>
  rows.filter(({ entry }) => CLOCK_TIME.test(entry.text)).length * 2 > rows.length;

export function previewOf(
  { rows, problems, assumed, details, source, table, dates }: FileReading,
  day: ShowDay,
): Preview {
  const preview: Preview = {
    items: [],
    problems: [...problems],
    rows: rows.map(({ row }) => row),
    assumed,
    details,
    guesses: rows.map(({ guesses }) => guesses.map(({ about, message }) => ({ about, message }))),
    source,
    table,
    tabs: [{ name: '', itemCount: rows.length, dates }],
    tab: 0,
  };
  for (const { row, entry } of rows) {
    const settler = new TimeSettler();
    const times = timesOfRow(row, 'row', day, settler);
    const [open] = settler.unsettled;
    if (open) preview.problems.push(problemAt(entry, `needs its time settled. ${open.reason}`));
    else preview.items.push({ label: row.label, ...times, stage: row.stage ?? null, note: row.note ?? null });
  }
  preview.problems.sort((a, b) => a.line - b.line);
  const [next, ...others] = preview.problems.splice(PROBLEM_LIMIT);
  if (next) {
    const message = `From here on, ${others.length + 1} more could not be used or are of other days`;
    preview.problems.push({ line: next.line, message });
  }
  return preview;
}

/** Reads the tab that was chosen, or else the one with the most items for this show. */
export function previewOfTabs(
  tabs: Tab[],
  day: ShowDay,
  choices: ReadingChoices & { assume?: HalfDay } = {},
): Preview {
  const { assume } = choices;
  const readings = tabs.map((tab, index) => ({
    index,
    name: tab.name ?? '',
    ...readScheduleFile(tab, day, { assume }),
  }));
  const [fullest] = [...readings].sort(
    (a, b) =>
      Number(hasClockTimes(b)) - Number(hasClockTimes(a)) ||
      b.rows.length - a.rows.length ||
      b.problems.length - a.problems.length,
  );
  const index = choices.tab ?? fullest?.index ?? 0;
  const [tab, proposed] = [tabs[index], readings[index]];
  if (!tab || !proposed) throw invalid(fullest ? 'That file has no such tab' : 'That workbook has no sheets');
  const best =
    choices.columns || choices.lines ? { ...proposed, ...readScheduleFile(tab, day, choices) } : proposed;
  if (best.rows.length > ITEM_LIMIT) {
    throw invalid(`That is ${best.rows.length} items, and a show can have at most ${ITEM_LIMIT}`);
  }
  const passedOver = readings
    .filter((each) => choices.tab === undefined && each !== proposed && each.rows.length > 0)
    .map(({ name }) => ({
      line: 1,
      message: `The sheet “${name}” has times too, but only “${best.name}” was read`,
    }));
  return {
    ...previewOf({ ...best, problems: [...passedOver, ...best.problems] }, day),
    tabs: readings.map(({ name, rows, dates }) => ({ name, itemCount: rows.length, dates })),
    tab: best.index,
  };
}
