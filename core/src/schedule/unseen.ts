import { describeDayChange } from '../shows/posts';
import { clockTimeOf, earliestInstant, sameDay, type ShowDay } from '../time/clock';
import { formatMinutes, type HourCycle } from '../time/format';
import { minutesBetween } from '../time/instants';
import { zonesBefore } from './history';
import { changedFields } from './items';
import { endDayOf, formatOwnStart, startDayOf } from './journeys';
import { sortedByTime } from './order';
import { sameMinute } from './posts';
import type {
  ItemChange,
  ItemField,
  ItemFields,
  NetChange,
  Revision,
  ScheduleItem,
  UnseenChanges,
} from './schemas';

/** A revision, and whether the person who is looking made it. */
export type RevisionSince = Pick<Revision, 'day' | 'movedFrom' | 'changes'> & { own: boolean };

interface Trail {
  added: boolean;
  last: Pick<ItemChange, 'itemId' | 'label' | 'startsAt' | 'startTimezone'>;
  /** Each changed field as it was last seen, on the show's present day. */
  seen: Partial<ItemFields>;
}

/** Moving the show keeps clock times, so it is one change and not one for every item. */
function carried(time: string, from: ShowDay, to: ShowDay): string {
  return sameDay(from, to) ? time : earliestInstant(clockTimeOf(time, from), to);
}

function trailsOf(revisions: readonly RevisionSince[], present: ShowDay): Trail[] {
  const trails = new Map<string, Trail>();
  for (const { day, movedFrom, changes, own } of revisions) {
    if (own && movedFrom) continue;
    for (const change of changes) {
      const { kind, itemId, label, startTimezone, before } = change;
      const trail = trails.get(itemId);
      if (own) {
        // I know what I set a field to, whatever it was before.
        if (kind === 'removed') trails.delete(itemId);
        else for (const field of Object.keys(before) as ItemField[]) delete trail?.seen[field];
        continue;
      }
      const seen = { ...before };
      const [zones, seenDay] = [zonesBefore(change), movedFrom ?? day];
      if (seen.startsAt)
        seen.startsAt = carried(seen.startsAt, startDayOf(zones, seenDay), startDayOf(zones, present));
      if (seen.endsAt) seen.endsAt = carried(seen.endsAt, endDayOf(zones, seenDay), endDayOf(zones, present));
      const startsAt = carried(change.startsAt, startDayOf(change, day), startDayOf(change, present));
      trails.set(itemId, {
        added: trail?.added ?? kind === 'added',
        last: { itemId, label, startsAt, startTimezone },
        seen: { ...seen, ...trail?.seen },
      });
    }
  }
  return [...trails.values()];
}

/** What others have made different in `revisions`, oldest first. Whatever was changed and changed back is left out. */
export function netChanges(
  revisions: readonly RevisionSince[],
  items: readonly ScheduleItem[],
  day: ShowDay,
): Pick<UnseenChanges, 'showMovedFrom' | 'changes'> {
  const moves = revisions.filter(({ movedFrom }) => movedFrom);
  const seenDay = moves.findLast(({ own }) => own)?.day ?? moves[0]?.movedFrom ?? day;
  const itemsById = new Map(items.map((item) => [item.id, item]));

  function netChangeOf({ added, last, seen }: Trail): NetChange[] {
    const item = itemsById.get(last.itemId);
    const { label, startsAt, startTimezone } = item ?? last;
    const change = {
      itemId: last.itemId,
      label,
      startsAt,
      ...(startTimezone && { startTimezone }),
      previousStartsAt: null,
    };
    if (added) return item ? [{ ...change, kind: 'added' }] : [];

    const seenStart = seen.startsAt ?? startsAt;
    if (!item) return [{ ...change, kind: 'removed', label: seen.label ?? label, startsAt: seenStart }];
    if (!sameMinute(seenStart, startsAt)) return [{ ...change, kind: 'moved', previousStartsAt: seenStart }];
    const edits = changedFields(item, { ...seen, startsAt: undefined, locked: undefined });
    return edits.length > 0 ? [{ ...change, kind: 'edited' }] : [];
  }

  return {
    showMovedFrom: sameDay(seenDay, day) ? null : seenDay,
    changes: sortedByTime(trailsOf(revisions, day).flatMap(netChangeOf)),
  };
}

function describeNetChange(change: NetChange, day: ShowDay, cycle: HourCycle): string {
  const { kind, label, startsAt } = change;
  if (kind === 'added') return `${label} was added at ${formatOwnStart(change, day, cycle)}`;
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
