import { invalid } from '@crew/core/refusal';
import { planRows } from '@crew/core/schedule-files/plan';
import { previewRemovals } from '@crew/core/schedule-files/removals';
import { countsOf } from '@crew/core/schedule-files/summary';
import type { TemplatePreview } from '@crew/core/templates/schemas';
import { TimeSettler } from '@crew/core/time/settle';
import { WRITE_BATCH_LIMIT } from '@crew/core/tours/schemas';
import type { Actor } from '../../access/actor';
import { requireShow } from '../../access/shows';
import { inTurns } from '../../in-turns';
import type { Store } from '../../store/store';
import { listAssignments } from '../calls/queries';
import { readItems } from '../schedule/rows';
import { chosenShowIds } from '../tours/chosen-shows';
import { readTemplate } from './service';

/** What applying a template and removing all other items would do to each show, by date. */
export async function previewTemplate(
  store: Store,
  actor: Actor,
  id: string,
  showIds: string[],
): Promise<TemplatePreview[]> {
  const { rows } = await readTemplate(store.db, actor.orgId, id);
  const previews: TemplatePreview[] = [];
  let removed = 0;
  for await (const [showId] of inTurns(await chosenShowIds(store.db, actor, { showIds }, rows.length), 1)) {
    const { show, items, calls } = await store.snapshot(async (db) => ({
      show: await requireShow(db, actor, { id: showId }),
      items: await readItems(db, showId),
      calls: await listAssignments(db, showId),
    }));
    const plan = planRows(rows, items, show, new TimeSettler());
    const removals = previewRemovals(plan, new Set(plan.unmatched.map((item) => item.id)), calls);
    removed += removals.length;
    if (removed > WRITE_BATCH_LIMIT) {
      throw invalid(`That removes too much for one go. Choose at most ${previews.length} shows`);
    }
    previews.push({ showId, ...countsOf(plan, removals.length), removals });
  }
  return previews;
}
