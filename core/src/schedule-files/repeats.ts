import { groupedBy } from '../grouped-by';
import { labelKey, stageKey } from '../schedule/items';
import type { ReadRow } from './entries';
import type { Findings } from './findings';

/** One shared start is common, and two suggest a second day or stage that no heading names. */
const SHARED_STARTS = 2;

const slotOf = ({ row, entry }: ReadRow): string => `${row.start} ${stageKey(entry)}`;
const saysMore = ({ row }: ReadRow): number => Number(Boolean(row.end)) + Number(Boolean(row.note));

/** Key times at the top of a sheet come again in its schedule. The fuller of the two stays. */
export function withoutRepeats(rows: ReadRow[], findings: Findings): ReadRow[] {
  const repeats = new Set<ReadRow>();
  for (const same of groupedBy(rows, (each) => `${slotOf(each)} ${labelKey(each.row.label)}`).values()) {
    const [kept, ...others] = [...same].sort((a, b) => saysMore(b) - saysMore(a));
    for (const other of others) {
      if (!kept || other.entry.block === kept.entry.block || other.entry.choice || saysMore(other) > 0)
        continue;
      findings.passOver(other.entry.line, `Line ${kept.entry.line} has the same item`);
      repeats.add(other);
    }
  }
  return rows.filter((each) => !repeats.has(each));
}

/** Marks the rows of a block that fills the same slots as the blocks above it. */
export function doubtClashingBlocks(rows: ReadRow[]): void {
  const taken = new Set<string>();
  for (const block of groupedBy(rows, ({ entry }) => entry.block).values()) {
    const slots = new Set(block.map(slotOf));
    if ([...slots].filter((slot) => taken.has(slot)).length >= SHARED_STARTS) {
      const message = 'Items above have the same times, so this may be another day or stage';
      for (const { guesses } of block) guesses.push({ about: 'day', message });
    }
    for (const slot of slots) taken.add(slot);
  }
}
