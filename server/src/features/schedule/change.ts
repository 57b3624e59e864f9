import { callsMovedBy } from '@crew/core/crew/calls';
import { tourCallsTied } from '@crew/core/crew/retied';
import { invalid } from '@crew/core/refusal';
import { nounOfDay } from '@crew/core/shows/names';
import { scheduleEnd } from '@crew/core/schedule/items';
import { planChange, type ScheduleChange, type SchedulePlan } from '@crew/core/schedule/plan';
import { showOverAt } from '@crew/core/shows/over';
import type { LockedShow } from '../../access/show-locks';
import type { ShowRow } from '../../access/shows';
import { publishToOrganisation, publishToShow } from '../../realtime/publish';
import { untieHeadcounts } from '../calls/headcounts';
import { listAssignments } from '../calls/queries';
import { retieCalls, retimeCalls } from '../calls/retime';
import { requireNamedMembers } from './audience';
import { recordRevision } from './history';
import { endBurst, postTimeChanges } from './posts';
import { readItems, saveItems, withVersions, type StoredItem } from './rows';
import { keepAuthorCurrent } from './views';

export interface OpenSchedule extends LockedShow {
  items: StoredItem[];
}

export async function openSchedule(locked: LockedShow): Promise<OpenSchedule> {
  return { ...locked, items: await readItems(locked.tx.db, locked.show.id) };
}

function raiseRevision({ tx, show }: LockedShow, items: StoredItem[]): Promise<ShowRow> {
  const scheduleEndsAt = scheduleEnd(items);
  return tx.db
    .updateTable('shows')
    .set({
      scheduleRevision: show.scheduleRevision + 1,
      scheduleRevisedAt: tx.now,
      scheduleEndsAt,
      overAt: showOverAt(show, scheduleEndsAt),
    })
    .where('id', '=', show.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A call set on the day keeps to its item. One for the whole tour looks for its item anew. */
async function carryCalls(open: OpenSchedule): Promise<void> {
  const calls = await listAssignments(open.tx.db, open.show.id);
  const setOnDay = calls.filter(({ tourCall }) => !tourCall);
  await retimeCalls(open, callsMovedBy(setOnDay, open.items));
  await retieCalls(open, tourCallsTied(calls, open.items));
}

/**
 * The one way a schedule is written. With the items it keeps their order, the calls that follow them, the
 * history, the show's end, the post and every device right. Answers with the schedule as it then stands.
 */
export async function changeSchedule(
  open: OpenSchedule,
  change: ScheduleChange,
  plan?: SchedulePlan,
): Promise<OpenSchedule & Pick<SchedulePlan, 'added'>> {
  const { tx } = open;
  const { cause, remove = [], movedFrom } = change;
  if (open.show.status === 'cancelled' && !movedFrom) {
    throw invalid(`This ${nounOfDay(open.show)} is cancelled. Reinstate it to change its schedule`);
  }
  await requireNamedMembers(open, change);
  plan ??= planChange(open.show.id, open.items, change);
  const { added, changes } = plan;
  const items = withVersions(open.items, plan);
  const untouched = new Set(open.items);
  const touched = items.filter((item) => !untouched.has(item));
  if (touched.length === 0 && remove.length === 0 && !movedFrom) return { ...open, added };

  if (remove.length > 0) {
    const removed = open.items.filter(({ id }) => remove.includes(id));
    await untieHeadcounts(tx.db, open.show.id, removed);
    // The calls that followed these stay where they are: the foreign key unties them.
    await tx.db.deleteFrom('scheduleItems').where('id', 'in', remove).execute();
  }
  await saveItems(tx.db, touched);
  const after = { ...open, items, added, show: await raiseRevision(open, items) };
  await recordRevision(after, cause, changes, movedFrom);
  await keepAuthorCurrent(after);

  if (changes.length > 0) await carryCalls(after);
  await (movedFrom ? endBurst(after) : postTimeChanges(after, items, changes, change.announcement));

  const changedIds = new Set(changes.map(({ itemId }) => itemId));
  if (open.items.some(({ id, endedAt }) => endedAt && changedIds.has(id))) {
    publishToOrganisation(tx, after.show, ['venue-timings']);
  }
  await publishToShow(tx, after.show, [
    'schedule',
    'schedule-views',
    ...(remove.length > 0 || after.show.scheduleEndsAt !== open.show.scheduleEndsAt
      ? (['crew'] as const)
      : []),
    ...(after.show.overAt === open.show.overAt ? [] : (['shows'] as const)),
  ]);
  return after;
}
