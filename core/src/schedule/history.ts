import { listNames } from '../list-names';
import { describeDayChange } from '../shows/posts';
import type { ShowDay } from '../time/clock';
import type { HourCycle } from '../time/format';
import { minutesBetween } from '../time/instants';
import { zoneLabel } from '../time/zones';
import { changedFields, pickFields } from './items';
import { formatItemEnd, formatOwnStart, type ItemZones } from './journeys';
import { describeStartChange } from './posts';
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
    ...(item.startTimezone && { startTimezone: item.startTimezone }),
    ...(item.endTimezone && { endTimezone: item.endTimezone }),
    before: pickFields(previous, fields),
    after: pickFields(item, fields),
  };
}

/** The zones in which the start and the end were read before a change. */
export function zonesBefore(change: ItemChange): ItemZones {
  const { startTimezone = change.startTimezone, endTimezone = change.endTimezone } = change.before;
  return { startTimezone, endTimezone };
}

function describeJourneyEdits(
  { after: { from, to, startTimezone, endTimezone } }: ItemChange,
  day: ShowDay,
): string[] {
  const edits: string[] = [];
  if (from !== undefined) edits.push(from ? `now leaves from ${from}` : 'has no place of departure');
  if (to !== undefined) edits.push(to ? `now goes to ${to}` : 'has no destination');
  if (startTimezone !== undefined) edits.push(`now starts in ${zoneLabel(startTimezone ?? day.timezone)}`);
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
  const { label, before, after } = change;
  const edits: string[] = [];
  if (before.startsAt) edits.push(`moved ${describeStartChange(before.startsAt, change, day, cycle)}`);
  if (after.endsAt !== undefined && !keptLength(change)) {
    const end = formatItemEnd({ ...change, endsAt: after.endsAt }, day, cycle);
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
    return [`${change.label} ${change.kind} (${formatOwnStart(change, day, cycle)})`];
  });
}
