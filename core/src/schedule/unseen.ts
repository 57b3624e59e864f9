import { describeDayChange } from '../shows/posts';
import { clockTimeOf, earliestInstant, sameDay, type ShowDay } from '../time/clock';
import { formatMinutes, formatShowTime, type HourCycle } from '../time/format';
import { minutesBetween } from '../time/instants';
import { changedFields } from './items';
import { sortedByTime } from './order';
import { sameMinute } from './posts';
import type { ItemChange, ItemFields, NetChange, Revision, ScheduleItem, UnseenChanges } from './schemas';

interface Trail {
  added: boolean;
  last: ItemChange;
  /** Each changed field as it was last seen. */
  seen: Partial<ItemFields>;
}

function trailsOf(changes: ItemChange[]): Trail[] {
  const trails = new Map<string, Trail>();
  for (const change of changes) {
    const trail = trails.get(change.itemId);
    trails.set(change.itemId, {
      added: trail?.added ?? change.kind === 'added',
      last: change,
      seen: { ...change.before, ...trail?.seen },
    });
  }
  return [...trails.values()];
}

/** What is different after `revisions`, oldest first. Whatever was changed and changed back is left out. */
export function netChanges(
  revisions: readonly Pick<Revision, 'movedFrom' | 'changes'>[],
  items: readonly ScheduleItem[],
  day: ShowDay,
): Pick<UnseenChanges, 'showMovedFrom' | 'changes'> {
  const seenDay = revisions.find(({ movedFrom }) => movedFrom)?.movedFrom ?? day;
  const showMovedFrom = sameDay(seenDay, day) ? null : seenDay;
  // Moving the show keeps clock times, so it is one change and not one for every item.
  const onPresentDay = (time: string): string =>
    showMovedFrom ? earliestInstant(clockTimeOf(time, showMovedFrom), day) : time;
  const itemsById = new Map(items.map((item) => [item.id, item]));

  function netChangeOf({ added, last, seen }: Trail): NetChange[] {
    const item = itemsById.get(last.itemId);
    const { label, startsAt } = item ?? last;
    const change = { itemId: last.itemId, label, startsAt, previousStartsAt: null };
    if (added) return item ? [{ ...change, kind: 'added' }] : [];

    const seenStart = onPresentDay(seen.startsAt ?? startsAt);
    if (!item) return [{ ...change, kind: 'removed', label: seen.label ?? label, startsAt: seenStart }];
    if (seen.startsAt && !sameMinute(seenStart, startsAt)) {
      return [{ ...change, kind: 'moved', previousStartsAt: seenStart }];
    }
    const endsAt = seen.endsAt && onPresentDay(seen.endsAt);
    const edits = changedFields(item, { ...seen, endsAt, startsAt: undefined, locked: undefined });
    return edits.length > 0 ? [{ ...change, kind: 'edited' }] : [];
  }

  const trails = trailsOf(revisions.flatMap(({ changes }) => changes));
  return { showMovedFrom, changes: sortedByTime(trails.flatMap(netChangeOf)) };
}

function describeNetChange(change: NetChange, day: ShowDay, cycle: HourCycle): string {
  const { kind, label, startsAt } = change;
  if (kind === 'added') return `${label} was added at ${formatShowTime(startsAt, day, cycle)}`;
  if (kind === 'removed') return `${label} was removed`;
  if (kind === 'edited') return `${label} has new details`;
  const minutes = minutesBetween(change.previousStartsAt ?? startsAt, startsAt);
  return `${label} is ${formatMinutes(Math.abs(minutes))} ${minutes < 0 ? 'earlier' : 'later'}`;
}

/** The lines of "Since you looked", such as "Load In is 1 h earlier". */
export function describeUnseen(
  unseen: Pick<UnseenChanges, 'showMovedFrom' | 'changes'>,
  day: ShowDay,
  cycle: HourCycle,
): string[] {
  return [
    ...(unseen.showMovedFrom ? describeDayChange(unseen.showMovedFrom, day) : []),
    ...unseen.changes.map((change) => describeNetChange(change, day, cycle)),
  ];
}
