import type { ShowDay } from '../time/clock';
import { TimeSettler } from '../time/settle';
import { problemAt } from './entries';
import { timesOfRow } from './plan';
import type { SheetReading } from './read';
import type { Preview } from './schemas';

export function previewOf({ rows, problems, assumed }: SheetReading, day: ShowDay): Preview {
  const preview: Preview = { items: [], problems: [...problems], rows: rows.map(({ row }) => row), assumed };
  for (const { row, entry } of rows) {
    const settler = new TimeSettler();
    const times = timesOfRow(row, 'row', day, settler);
    const [open] = settler.unsettled;
    if (open) preview.problems.push(problemAt(entry, `needs its time settled. ${open.reason}`));
    else preview.items.push({ label: row.label, ...times, stage: row.stage ?? null, note: row.note ?? null });
  }
  preview.problems.sort((a, b) => a.line - b.line);
  return preview;
}
