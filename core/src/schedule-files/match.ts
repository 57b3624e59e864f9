import { fold } from '../fold';
import { groupedBy } from '../grouped-by';
import { labelKey, stageKey, untimedFields } from '../schedule/items';
import { endDayOf, startDayOf } from '../schedule/journeys';
import type { ScheduleItem } from '../schedule/schemas';
import { clockTimeOf, type ShowDay } from '../time/clock';
import type { DayRow } from './schemas';

// How far out of order two lists of one label are compared, which keeps 500 rows called Cue quick.
const PAIRING_DISTANCE = 20;

export function rowOfItem(item: ScheduleItem, day: ShowDay): DayRow {
  const start = clockTimeOf(item.startsAt, startDayOf(item, day));
  const end = item.endsAt === null ? null : clockTimeOf(item.endsAt, endDayOf(item, day));
  return { ...untimedFields(item), start, end };
}

interface Candidate {
  index: number;
  /** With its spaces and hyphens, which `label` is without. */
  spelling: string;
  label: string;
  stage: string;
  start: number;
}

const candidateOf = ({ label, stage = null, start }: DayRow, index: number): Candidate => ({
  index,
  spelling: fold(label),
  label: labelKey(label),
  stage: stageKey({ stage }),
  start,
});

function groupedInOrder(
  candidates: Set<Candidate>,
  keyOf: (each: Candidate) => string,
): Map<string, Candidate[]> {
  return groupedBy(
    [...candidates].sort((a, b) => a.start - b.start),
    keyOf,
  );
}

/** Three changeovers against three pair up in order, however far they moved. Otherwise the closest do. */
function likeliestPairs(rows: Candidate[], items: Candidate[]): [Candidate, Candidate][] {
  const surplus = items.length - rows.length;
  const pairs = rows.flatMap((row, rowIndex) => {
    const first = Math.max(0, rowIndex + Math.min(0, surplus) - PAIRING_DISTANCE);
    return items.slice(first, rowIndex + Math.max(0, surplus) + PAIRING_DISTANCE).map((item, offset) => ({
      pair: [row, item] as [Candidate, Candidate],
      distance: Math.abs(surplus === 0 ? first + offset - rowIndex : row.start - item.start),
    }));
  });
  return pairs.sort((a, b) => a.distance - b.distance).map(({ pair }) => pair);
}

/**
 * The existing item that each row revises, by label and stage. What is left then matches by label alone
 * where one side names no stage, so a file without a stage column doubles nothing.
 */
export function matchRows(
  rows: readonly DayRow[],
  items: readonly ScheduleItem[],
  day: ShowDay,
): (ScheduleItem | undefined)[] {
  const freeRows = new Set(rows.map(candidateOf));
  const freeItems = new Set(items.map((item, index) => candidateOf(rowOfItem(item, day), index)));
  const matches: (ScheduleItem | undefined)[] = rows.map(() => undefined);

  for (const keyOf of [
    (each: Candidate) => `${each.spelling}\n${each.stage}`,
    (each: Candidate) => `${each.label}\n${each.stage}`,
    (each: Candidate) => each.label,
  ]) {
    const itemGroups = groupedInOrder(freeItems, keyOf);
    for (const [key, group] of groupedInOrder(freeRows, keyOf)) {
      for (const [row, item] of likeliestPairs(group, itemGroups.get(key) ?? [])) {
        const sameStage = row.stage === item.stage || !row.stage || !item.stage;
        if (!sameStage || !freeRows.has(row) || !freeItems.has(item)) continue;
        freeRows.delete(row);
        freeItems.delete(item);
        matches[row.index] = items[item.index];
      }
    }
  }
  return matches;
}
