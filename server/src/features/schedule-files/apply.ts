import { randomUUID } from 'node:crypto';
import { callsRetied } from '@crew/core/crew/retied';
import { conflict, invalid } from '@crew/core/refusal';
import { itemWithId } from '@crew/core/schedule/items';
import { planChange, type ScheduleChange, type SchedulePlan } from '@crew/core/schedule/plan';
import { planRows, type RowsPlan } from '@crew/core/schedule-files/plan';
import type { ImportInput, ImportResult } from '@crew/core/schedule-files/schemas';
import { TimeSettler } from '@crew/core/time/settle';
import type { Actor } from '../../access/actor';
import { writeAs } from '../../access/checked-write';
import { lockShow } from '../../access/show-locks';
import { requireShow } from '../../access/shows';
import type { Context } from '../../context';
import { giveWay } from '../../in-turns';
import { isRepeat, wasSaved } from '../../store/once';
import { listHeadcountCalls, placeHeadcount } from '../calls/headcounts';
import { listAssignments } from '../calls/queries';
import { retieCalls } from '../calls/retime';
import { addBlankDetails } from '../details/service';
import { changeSchedule, openSchedule, type OpenSchedule } from '../schedule/change';
import { readItems, scheduleOf } from '../schedule/rows';
import { saveImportedDetails } from './details';

type ImportChange = Required<Pick<ScheduleChange, 'cause' | 'add' | 'edit' | 'remove'>>;

const NOTHING_CHANGED: ImportResult = { added: 0, changed: 0, removed: 0 };

/** Moves, additions and removals as one change, so calls stay tied and one post goes out. */
export function changeOf(
  { outcomes }: RowsPlan,
  remove: string[],
  cause: ImportInput['source'],
): ImportChange {
  const add = outcomes.flatMap((outcome) =>
    outcome.kind === 'add' ? { ...outcome.input, id: randomUUID() } : [],
  );
  const edit = outcomes.flatMap((outcome) =>
    outcome.kind === 'move' || outcome.kind === 'edit' ? { ...outcome.edit, id: outcome.item.id } : [],
  );
  return { cause, add, edit, remove };
}

export async function applyChange(
  open: OpenSchedule,
  change: ImportChange,
  plan?: SchedulePlan,
): Promise<ImportResult> {
  // Read first, since removing an item unties its calls.
  const { db } = open.tx;
  const removes = change.remove.length > 0;
  const calls = removes ? await listAssignments(db, open.show.id) : [];
  const headcounts = removes ? await listHeadcountCalls(db, open.show.id, open.items) : [];
  const after = await changeSchedule(open, change, plan);
  const setOnDay = calls.filter(({ tourCall }) => !tourCall);
  await retieCalls(after, callsRetied(setOnDay, open.items, after.items));
  for (const tie of callsRetied(headcounts, open.items, after.items))
    await placeHeadcount(db, tie.call.id, tie);
  return { added: change.add.length, changed: change.edit.length, removed: change.remove.length };
}

function checkedImport(schedule: Pick<OpenSchedule, 'show' | 'items'>, input: ImportInput): ImportChange {
  const { show, items } = schedule;
  if (input.revision !== undefined && input.revision !== show.scheduleRevision) {
    throw conflict(
      'The schedule has just changed. Check the preview, then apply it again',
      scheduleOf(schedule),
    );
  }
  const settler = new TimeSettler(input.settled);
  const plan = planRows(input.rows, items, show, settler);
  settler.refuseUnsettled();

  const removeIds = [...new Set(input.removeIds)];
  const wanted = removeIds.map((id) => itemWithId(items, id)).find((item) => !plan.unmatched.includes(item));
  if (wanted) throw invalid(`${wanted.label} is in the sheet, so it cannot also be removed`);
  return changeOf(plan, removeIds, input.source);
}

/**
 * Saves an import in one transaction. Most of the work is done before that, giving way to talkback, and is done
 * again inside it only if someone has changed the schedule meanwhile.
 */
export async function importRows(
  context: Context,
  actor: Actor,
  id: string,
  input: ImportInput,
): Promise<ImportResult> {
  const seen = await context.store.snapshot(async (db) => ({
    show: await requireShow(db, actor, { id }),
    items: await readItems(db, id),
  }));
  if (await wasSaved(context.store.db, actor, 'import', input)) return NOTHING_CHANGED;
  await giveWay();
  const change = checkedImport(seen, input);
  await giveWay();
  const plan = planChange(id, seen.items, change);
  await giveWay();
  return writeAs(context, actor, async (write) => {
    const locked = await lockShow(write, id);
    if (await isRepeat(write.tx, actor, 'import', input)) return NOTHING_CHANGED;
    await addBlankDetails(locked, input.detailLabels ?? []);
    await saveImportedDetails(locked, input.details ?? []);
    if (locked.show.scheduleRevision === seen.show.scheduleRevision) {
      return applyChange({ ...locked, items: seen.items }, change, plan);
    }
    const open = await openSchedule(locked);
    return applyChange(open, checkedImport(open, input));
  });
}
