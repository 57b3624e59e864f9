import type { ShowDay } from '../time/clock';
import { TimeSettler } from '../time/settle';
import { problemAt } from './entries';
import { timesOfRow } from './plan';
import type { FileReading } from './read';
import { PROBLEM_LIMIT, type Preview } from './schemas';

export function previewOf({ rows, problems, assumed }: FileReading, day: ShowDay): Preview {
  const preview: Preview = { items: [], problems: [...problems], rows: rows.map(({ row }) => row), assumed };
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
