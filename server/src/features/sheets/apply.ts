import { conflict, invalid } from '@crew/core/refusal';
import { itemWithId } from '@crew/core/schedule/items';
import { planRows, type RowsPlan } from '@crew/core/sheets/plan';
import type { ImportInput, ImportResult } from '@crew/core/sheets/schemas';
import { TimeSettler } from '@crew/core/time/settle';
import { changeSchedule, type OpenSchedule } from '../schedule/change';
import { scheduleOf } from '../schedule/rows';

/** Moves, additions and removals as one change, so calls stay tied and one post goes out. */
export async function applyPlan(
  open: OpenSchedule,
  { outcomes }: RowsPlan,
  remove: string[],
  cause: ImportInput['source'],
): Promise<ImportResult> {
  const add = outcomes.flatMap((outcome) => (outcome.kind === 'add' ? outcome.input : []));
  const edit = outcomes.flatMap((outcome) =>
    outcome.kind === 'move' || outcome.kind === 'edit' ? { ...outcome.edit, id: outcome.item.id } : [],
  );
  await changeSchedule(open, { cause, add, edit, remove });
  return { added: add.length, changed: edit.length, removed: remove.length };
}

export function importRows(open: OpenSchedule, input: ImportInput): Promise<ImportResult> {
  if (input.revision !== undefined && input.revision !== open.show.scheduleRevision) {
    throw conflict('The schedule has just changed. Check the preview, then apply it again', scheduleOf(open));
  }
  const settler = new TimeSettler(input.settled);
  const plan = planRows(input.rows, open.items, open.show, settler);
  settler.refuseUnsettled();

  const removeIds = [...new Set(input.removeIds)];
  const wanted = removeIds
    .map((id) => itemWithId(open.items, id))
    .find((item) => !plan.unmatched.includes(item));
  if (wanted) throw invalid(`${wanted.label} is in the sheet, so it cannot also be removed`);
  return applyPlan(open, plan, removeIds, input.source);
}
