import { textOfRow, type SourceRow } from '../tables/source';
import type { Entry } from './entries';
import type { Findings } from './findings';
import type { SourceLine } from './schemas';

const SHOWN_LIMIT = 500;
/** Past this many cells, a row that gave no item is shown as one line, to keep the answer small. */
const CELL_LIMIT = 20_000;

export const clipped = (text: string, limit: number): string =>
  text.length > limit ? `${text.slice(0, limit - 1).replace(/[\ud800-\udbff]$/, '')}…` : text;

/** Every row that is not blank, with what became of it. One that nothing claimed is shown as left out. */
export function sourceLinesOf(rows: SourceRow[], findings: Findings, kept: Entry[]): SourceLine[] {
  const rowsByLine = new Map<number, number[]>();
  kept.forEach(({ line, otherLines }, index) => {
    for (const each of [line, ...otherLines]) rowsByLine.set(each, [...(rowsByLine.get(each) ?? []), index]);
  });
  const reasons = new Map(findings.troubles.map(({ line, reason }) => [line, `It ${reason}`]));
  let cellCount = 0;

  return rows.flatMap((row): SourceLine | [] => {
    const { line } = row;
    const text = textOfRow(row);
    if (!text) return [];
    const items = rowsByLine.get(line) ?? [];
    const fate = findings.fates.get(line);
    const claimed = fate?.role === 'detail' || fate?.role === 'heading' ? fate.role : 'left-out';
    const role = items.length === 0 ? claimed : fate?.role === 'note' ? 'note' : 'item';
    const fields = role === 'left-out' ? undefined : findings.fields.get(line);
    const shown = cellCount > CELL_LIMIT && role !== 'item' ? [text] : row.cells;
    const cells = shown.flatMap((cell, position) =>
      cell ? { position, text: clipped(cell, SHOWN_LIMIT), field: fields?.get(position) ?? null } : [],
    );
    cellCount += cells.length;
    const unclaimed = fate?.role === 'note' ? 'Its item was left out' : 'It has no time';
    const reason = reasons.get(line) ?? fate?.reason ?? (role === 'left-out' ? unclaimed : null);
    return {
      line,
      cells,
      role,
      rows: items,
      detail: fate?.detail ?? null,
      reason,
      otherDay: role === 'left-out' && findings.otherDayLines.has(line),
    };
  });
}
