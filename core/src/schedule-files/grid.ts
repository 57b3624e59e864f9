import type { SourceRow } from '../tables/source';
import { parseRange } from '../typed-time/notation';
import { columnsNamedBy } from './columns';
import { STAGE_HEADING } from './lines';

interface Grid {
  /** The positions of the columns that hold for every stage, such as the time. */
  shared: number[];
  stages: { position: number; name: string }[];
}

/** Null for the headings of an ordinary table, even one with both a Stage and a Dressing room. */
function gridNamedBy(row: SourceRow): Grid | null {
  const { label, start, end, duration, date, note } = columnsNamedBy(row) ?? {};
  const shared = [date, start, end, duration, note].filter((position) => position !== undefined);
  const stages = row.cells.flatMap((name, position) =>
    name && !shared.includes(position) ? { position, name } : [],
  );
  const isGrid =
    label === undefined &&
    stages.filter(({ name }) => STAGE_HEADING.test(name)).length > 1 &&
    !stages.some(({ name }) => /^(?:stage|room)$/i.test(name));
  return isGrid ? { shared, stages } : null;
}

/** Rewrites a festival's grid, which has a column for each stage, as a table with a row for each act. */
export function withGridsUnfolded(rows: SourceRow[]): SourceRow[] {
  let grid: Grid | null = null;
  return rows.flatMap((row): SourceRow | SourceRow[] => {
    const { line, cells } = row;
    const isHeading = columnsNamedBy(row) !== null;
    if (isHeading) grid = gridNamedBy(row);
    if (!grid) return row;

    const shared = grid.shared.map((position) => cells[position] ?? '');
    if (isHeading) return { line, cells: [...shared, 'Item', 'Stage'] };
    const [first = '', ...others] = cells.filter(Boolean);
    // A lone time is an empty slot, and lone words may head the next day.
    if (others.length === 0) return parseRange(first) ? [] : { line, cells: [first] };
    return grid.stages.flatMap(({ position, name }) =>
      cells[position] ? { line, cells: [...shared, cells[position], name] } : [],
    );
  });
}
