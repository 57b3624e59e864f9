import type { DetailLabel } from '@crew/core/details/schemas';
import type { Page, PageQuery } from '@crew/core/paging';
import { invalid, notFound } from '@crew/core/refusal';
import { nounOfDay } from '@crew/core/shows/names';
import { rowOfItem } from '@crew/core/schedule-files/match';
import { planRows } from '@crew/core/schedule-files/plan';
import type { DayRow, ImportResult } from '@crew/core/schedule-files/schemas';
import type { FullTemplate, Template, TemplateInput, TemplateUseInput } from '@crew/core/templates/schemas';
import { formatDay } from '@crew/core/time/dates';
import { TimeSettler } from '@crew/core/time/settle';
import type { Actor } from '../../access/actor';
import type { MemberWrite } from '../../access/checked-write';
import { lockShow } from '../../access/show-locks';
import type { Context } from '../../context';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import { createOnce, isRepeat } from '../../store/once';
import { paginate } from '../../store/paginate';
import { requireRoom } from '../../store/record-limits';
import { sortKeyOf } from '../../store/sort-key';
import type { Db } from '../../store/store';
import { addBlankDetails, readDetailLabels } from '../details/service';
import { openSchedule } from '../schedule/change';
import { readItems } from '../schedule/rows';
import { applyChange, changeOf } from '../schedule-files/apply';
import { chosenShowIds } from '../tours/chosen-shows';
import { writeDayByDay } from '../tours/day-by-day';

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
  return {
    ...template,
    rows: JSON.parse(template.rows) as DayRow[],
    detailLabels: JSON.parse(template.detailLabels) as DetailLabel[],
  };
}

async function writeTemplate(
  memberWrite: MemberWrite,
  id: string,
  { name, showId }: TemplateInput,
): Promise<Template> {
  const { tx, actor } = memberWrite;
  const { show } = await lockShow(memberWrite, showId);
  const rows = (await readItems(tx.db, show.id)).map((item) => rowOfItem(item, show));
  if (rows.length === 0) throw invalid('This show has no schedule to save yet');
  publish(tx, [rooms.managers(actor.orgId)], { subject: 'templates' });
  await requireRoom(tx, 'templates', actor);
  return tx.db
    .insertInto('templates')
    .values({
      id,
      orgId: actor.orgId,
      name,
      sortName: sortKeyOf(name),
      itemCount: rows.length,
      rows: JSON.stringify(rows),
      detailLabels: JSON.stringify(await readDetailLabels({ ...memberWrite, show })),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'name', 'itemCount'])
    .executeTakeFirstOrThrow(() =>
      invalid(`There is already a template called ${name}. Choose another name`),
    );
}

export function saveTemplate(memberWrite: MemberWrite, input: TemplateInput): Promise<Template> {
  const { tx, actor } = memberWrite;
  return createOnce(tx, actor, 'templates', input, {
    create: (id) => writeTemplate(memberWrite, id, input),
    read: (id) => readTemplate(tx.db, actor.orgId, id),
    correct: (id) => deleteTemplate(memberWrite, id).then(() => writeTemplate(memberWrite, id, input)),
  });
}

export async function deleteTemplate({ tx, actor: { orgId } }: MemberWrite, id: string): Promise<void> {
  publish(tx, [rooms.managers(orgId)], { subject: 'templates' });
  await tx.db
    .deleteFrom('templates')
    .where((eb) => eb.and({ id, orgId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('template'));
}

/** Fills every show in its own zone. One refusal lists the times to settle in all of them. */
export async function applyTemplate(
  context: Context,
  actor: Actor,
  id: string,
  { showIds, removeOthers, removeIds, settled, clientId }: TemplateUseInput,
): Promise<ImportResult> {
  const { rows, detailLabels } = await readTemplate(context.store.db, actor.orgId, id);
  const listed = new Set(removeIds);
  const settler = new TimeSettler(settled);
  const results = await writeDayByDay(context, actor, {
    days: await chosenShowIds(context.store.db, actor, { showIds }, rows.length),
    refuseTogether: () => settler.refuseUnsettled(),
    async write(memberWrite, showId) {
      const open = await openSchedule(await lockShow(memberWrite, showId));
      if (await isRepeat(memberWrite.tx, actor, 'templateUse', { clientId }, showId)) return undefined;
      if (open.show.status === 'cancelled') {
        throw invalid(
          `The ${nounOfDay(open.show)} on ${formatDay(open.show.date)} is cancelled. Leave it out`,
        );
      }
      const plan = planRows(rows, open.items, open.show, settler);
      if (settler.unsettled.length > 0) return undefined;
      await addBlankDetails(open, detailLabels);
      const remove = plan.unmatched
        .map((item) => item.id)
        .filter((itemId) => removeOthers || listed.has(itemId));
      return applyChange(open, changeOf(plan, remove, 'template'));
    },
  });
  const total = (count: keyof ImportResult): number =>
    results.reduce((sum, result) => sum + (result?.[count] ?? 0), 0);
  return { added: total('added'), changed: total('changed'), removed: total('removed') };
}
