import type { Page, PageQuery } from '@crew/core/paging';
import { invalid, notFound } from '@crew/core/refusal';
import { rowOfItem } from '@crew/core/sheets/match';
import { planRows } from '@crew/core/sheets/plan';
import type { DayRow, ImportResult } from '@crew/core/sheets/schemas';
import type { FullTemplate, Template, TemplateInput, TemplateUseInput } from '@crew/core/templates/schemas';
import { formatDay } from '@crew/core/time/dates';
import { TimeSettler } from '@crew/core/time/settle';
import { requireShow } from '../../access/shows';
import { announce } from '../../realtime/announce';
import { rooms } from '../../realtime/signals';
import { repeatableId } from '../../repeatable-id';
import { paginate } from '../../store/paginate';
import { sortKeyOf } from '../../store/sort-key';
import type { Db } from '../../store/store';
import { readItems } from '../schedule/rows';
import { applyPlan } from '../sheets/apply';
import type { Work } from '../shows/lock';
import { forEachSchedule, lockChosenShows } from '../tours/batches';

export function listTemplates(db: Db, orgId: string, query: PageQuery): Promise<Page<Template>> {
  const templates = db.selectFrom('templates').select(['id', 'name', 'itemCount']).where('orgId', '=', orgId);
  return paginate(templates, query, ['sortName']);
}

export async function readTemplate(db: Db, orgId: string, id: string): Promise<FullTemplate> {
  const template = await db
    .selectFrom('templates')
    .selectAll()
    .where((eb) => eb.and({ id, orgId }))
    .executeTakeFirstOrThrow(() => notFound('template'));
  return { ...template, rows: JSON.parse(template.rows) as DayRow[] };
}

export async function saveTemplate(
  { tx, actor }: Work,
  { name, showId, clientId }: TemplateInput,
): Promise<Template> {
  const show = await requireShow(tx.db, actor, { id: showId });
  const rows = (await readItems(tx.db, show.id)).map((item) => rowOfItem(item, show));
  if (rows.length === 0) throw invalid('This show has no schedule to save yet');
  announce(tx, [rooms.managers(actor.orgId)], { subject: 'templates' });
  const id = repeatableId(actor, clientId);
  await tx.db.deleteFrom('templates').where('id', '=', id).execute();
  return tx.db
    .insertInto('templates')
    .values({
      id,
      orgId: actor.orgId,
      name,
      sortName: sortKeyOf(name),
      itemCount: rows.length,
      rows: JSON.stringify(rows),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'name', 'itemCount'])
    .executeTakeFirstOrThrow(() =>
      invalid(`There is already a template called ${name}. Choose another name`),
    );
}

export async function deleteTemplate({ tx, actor: { orgId } }: Work, id: string): Promise<void> {
  announce(tx, [rooms.managers(orgId)], { subject: 'templates' });
  await tx.db
    .deleteFrom('templates')
    .where((eb) => eb.and({ id, orgId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('template'));
}

/** Fills every show in its own zone, or none: one refusal lists the times to settle in all of them. */
export async function applyTemplate(work: Work, id: string, input: TemplateUseInput): Promise<ImportResult> {
  const { rows } = await readTemplate(work.tx.db, work.actor.orgId, id);
  const shows = await lockChosenShows(work, input.showIds);
  const cancelled = shows.find(({ status }) => status === 'cancelled');
  if (cancelled) throw invalid(`The show on ${formatDay(cancelled.date)} is cancelled. Leave it out`);

  const settler = new TimeSettler(input.settled);
  const total: ImportResult = { added: 0, changed: 0, removed: 0 };
  await forEachSchedule(work, shows, rows.length, async (open) => {
    const plan = planRows(rows, open.items, open.show, settler);
    if (settler.unsettled.length > 0) return;
    const removeIds = input.removeOthers ? plan.unmatched.map((item) => item.id) : [];
    const { added, changed, removed } = await applyPlan(open, plan, removeIds, 'template');
    total.added += added;
    total.changed += changed;
    total.removed += removed;
  });
  settler.refuseUnsettled();
  return total;
}
