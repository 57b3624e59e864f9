import { describeDayChange } from '../shows/posts';
import type { ShowDay } from '../time/clock';
import { formatShowTime, type HourCycle } from '../time/format';
import { minutesBetween } from '../time/instants';
import { changedFields, pickFields } from './items';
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
    before: pickFields(previous, fields),
    after: pickFields(item, fields),
  };
}

function keptLength({ before, after }: ItemChange): boolean {
  if (!before.startsAt || !after.startsAt || !before.endsAt || !after.endsAt) return false;
  return minutesBetween(before.startsAt, before.endsAt) === minutesBetween(after.startsAt, after.endsAt);
}

function describeEdits(change: ItemChange, day: ShowDay, cycle: HourCycle): string[] {
  const { label, startsAt, before, after } = change;
  const edits: string[] = [];
  if (before.startsAt)
    edits.push(`moved ${describeTimeChange(before.startsAt, startsAt, day.timezone, cycle)}`);
  if (after.endsAt !== undefined && !keptLength(change)) {
    edits.push(after.endsAt ? `now ends at ${formatShowTime(after.endsAt, day, cycle)}` : 'has no end time');
  }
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
