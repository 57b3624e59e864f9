import { listNames } from '../edits';
import { describeDayChange } from '../shows/posts';
import type { ShowDay } from '../time/clock';
import { formatShowTime, type HourCycle } from '../time/format';
import { minutesBetween } from '../time/instants';
import { zoneLabel } from '../time/zones';
import { changedFields, pickFields } from './items';
import { formatItemEnd } from './journeys';
import { describeTimeChange } from './posts';
import type { ItemChange, Revision, RevisionCause, ScheduleItem } from './schemas';

export const CAUSE_NAMES: Record<RevisionCause, string> = {
  edit: 'Edit',
  reorder: 'Reorder',
  sort: 'Sort by time',
  push: 'Push',
  undo: 'Push undone',
  import: 'Import',
  template: 'Template',
  duplicate: 'Copied from another show',
  move: 'Show moved',
};

export function itemChange(kind: ItemChange['kind'], item: ScheduleItem, previous = item): ItemChange {
  const fields = changedFields(previous, item);
  return {
    kind,
    itemId: item.id,
    label: item.label,
    startsAt: item.startsAt,
    ...(item.endTimezone && { endTimezone: item.endTimezone }),
    before: pickFields(previous, fields),
    after: pickFields(item, fields),
  };
}

/** The zone in which the end was read before a change, unless that was the day's own. */
export function endTimezoneBefore({ before, endTimezone }: ItemChange): string | null | undefined {
  return before.endTimezone === undefined ? endTimezone : before.endTimezone;
}

function describeJourneyEdits({ after: { from, to, endTimezone } }: ItemChange, day: ShowDay): string[] {
  const edits: string[] = [];
  if (from !== undefined) edits.push(from ? `now leaves from ${from}` : 'has no place of departure');
  if (to !== undefined) edits.push(to ? `now goes to ${to}` : 'has no destination');
  if (endTimezone !== undefined) edits.push(`now ends in ${zoneLabel(endTimezone ?? day.timezone)}`);
  return edits;
}

function describeAudienceEdits({ after: { departments, memberIds } }: ItemChange): string[] {
  const edits: string[] = [];
  if (departments) {
    edits.push(departments.length > 0 ? `is now for ${listNames(departments)}` : 'names no department');
  }
  if (memberIds) edits.push(`names ${memberIds.length} ${memberIds.length === 1 ? 'person' : 'people'}`);
  return edits;
}

function keptLength({ before, after }: ItemChange): boolean {
  if (!before.startsAt || !after.startsAt || !before.endsAt || !after.endsAt) return false;
  return minutesBetween(before.startsAt, before.endsAt) === minutesBetween(after.startsAt, after.endsAt);
}

function describeEdits(change: ItemChange, day: ShowDay, cycle: HourCycle): string[] {
  const { label, startsAt, endTimezone, before, after } = change;
  const edits: string[] = [];
  if (before.startsAt)
    edits.push(`moved ${describeTimeChange(before.startsAt, startsAt, day.timezone, cycle)}`);
  if (after.endsAt !== undefined && !keptLength(change)) {
    const end = formatItemEnd({ startsAt, endsAt: after.endsAt, endTimezone }, day, cycle);
    edits.push(end ? `now ends at ${end}` : 'has no end time');
  }
  edits.push(...describeJourneyEdits(change, day), ...describeAudienceEdits(change));
  if (after.stage !== undefined) edits.push(after.stage ? `is now at ${after.stage}` : 'has no stage');
  if (after.note !== undefined) edits.push(after.note ? `has a new note: ${after.note}` : 'has no note');
  if (after.locked !== undefined) edits.push(after.locked ? 'locked' : 'unlocked');
  if (after.tbc !== undefined) edits.push(after.tbc ? 'marked TBC' : 'is no longer TBC');
  const renaming = before.label ? [`${before.label} renamed ${label}`] : [];
  return [...renaming, ...edits.map((edit) => `${label} ${edit}`)];
}

/** What one revision did, a line for each change. */
export function describeRevision({ day, movedFrom, changes, cause }: Revision, cycle: HourCycle): string[] {
  if (movedFrom) return describeDayChange(movedFrom, day);
  if (cause === 'sort') return ['Items sorted by time'];
  return changes.flatMap((change) => {
    if (change.kind === 'changed') return describeEdits(change, day, cycle);
    if (change.kind === 'reordered') return [`${change.label} changed place in the list`];
    return [`${change.label} ${change.kind} (${formatShowTime(change.startsAt, day, cycle)})`];
  });
}
