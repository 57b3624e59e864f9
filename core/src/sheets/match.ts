import { fold } from '../fold';
import { stageKey } from '../schedule/items';
import type { ScheduleItem } from '../schedule/schemas';
import { clockTimeOf, type ShowDay } from '../time/clock';
import type { DayRow } from './schemas';

export function rowOfItem(item: ScheduleItem, day: ShowDay): DayRow {
  const { label, stage, note, tbc, locked, startsAt, endsAt } = item;
  const end = endsAt === null ? null : clockTimeOf(endsAt, day);
  return { label, stage, note, tbc, locked, start: clockTimeOf(startsAt, day), end };
}

interface Candidate {
  index: number;
  label: string;
  stage: string;
  start: number;
}

const candidateOf = ({ label, stage = null, start }: DayRow, index: number): Candidate => ({
  index,
  label: fold(label),
  stage: stageKey({ stage }),
  start,
});

function groupedBy(candidates: Candidate[], keyOf: (each: Candidate) => string): Map<string, Candidate[]> {
  const groups = new Map<string, Candidate[]>();
  for (const each of [...candidates].sort((a, b) => a.start - b.start)) {
    groups.set(keyOf(each), [...(groups.get(keyOf(each)) ?? []), each]);
  }
  return groups;
}

/** Three changeovers against three pair up in order, however far they moved. Otherwise the closest do. */
function likeliestPairs(rows: Candidate[], items: Candidate[]): [Candidate, Candidate][] {
  const inOrder = rows.length === items.length;
  const pairs = rows.flatMap((row, rowIndex) =>
    items.map((item, itemIndex) => ({
      pair: [row, item] as [Candidate, Candidate],
      distance: Math.abs(inOrder ? rowIndex - itemIndex : row.start - item.start),
    })),
  );
  return pairs.sort((a, b) => a.distance - b.distance).map(({ pair }) => pair);
}

/**
 * The existing item that each row revises, by label and stage. What is left then matches by label alone
 * where one side names no stage, so a sheet without a stage column doubles nothing.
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
    (each: Candidate) => `${each.label}\n${each.stage}`,
    (each: Candidate) => each.label,
  ]) {
    const itemGroups = groupedBy([...freeItems], keyOf);
    for (const [key, group] of groupedBy([...freeRows], keyOf)) {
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
