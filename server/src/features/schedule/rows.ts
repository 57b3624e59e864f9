import { groupedBy } from '@crew/core/grouped-by';
import { wholePage } from '@crew/core/paging';
import type { FieldVersions } from '@crew/core/schedule/items';
import type { SchedulePlan } from '@crew/core/schedule/plan';
import { ITEM_FIELDS, type Schedule, type ScheduleItem } from '@crew/core/schedule/schemas';
import type { ShowRow } from '../../access/shows';
import { insertAll } from '../../store/insert-all';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';
import { toFlag } from '../../store/tables/flag';

export type StoredItem = ScheduleItem & { fieldVersions: FieldVersions };

function toItem(row: Tables['scheduleItems']): StoredItem {
  const fieldVersions = JSON.parse(row.fieldVersions) as FieldVersions;
  return {
    ...row,
    locked: row.locked === 1,
    tbc: row.tbc === 1,
    departments: JSON.parse(row.departments) as string[],
    memberIds: JSON.parse(row.memberIds) as string[],
    fieldVersions,
  };
}

export async function readItems(db: Db, showId: string): Promise<StoredItem[]> {
  const items = db.selectFrom('scheduleItems').selectAll().where('showId', '=', showId).orderBy('sortIndex');
  return (await items.execute()).map(toItem);
}

export async function readItemsByDay(db: Db, showIds: string[]): Promise<Map<string, StoredItem[]>> {
  if (showIds.length === 0) return new Map();
  const items = db
    .selectFrom('scheduleItems')
    .selectAll()
    .where('showId', 'in', showIds)
    .orderBy('sortIndex');
  return groupedBy((await items.execute()).map(toItem), ({ showId }) => showId);
}

export function scheduleOf({ show, items }: { show: ShowRow; items: ScheduleItem[] }): Schedule {
  return { ...wholePage(items), revision: show.scheduleRevision, revisedAt: show.scheduleRevisedAt };
}

/** A plan's items as they are stored: an edit raises its item's version. An untouched item stays the same object. */
export function withVersions(before: StoredItem[], { items, changes }: SchedulePlan): StoredItem[] {
  const stored = new Map(before.map((item) => [item.id, item]));
  const edits = new Map(
    changes.filter(({ kind }) => kind === 'changed').map((each) => [each.itemId, each.after]),
  );
  return items.map((item) => {
    const old = stored.get(item.id);
    if (old === item) return old;
    const fields = Object.keys(edits.get(item.id) ?? {});
    const version = item.version + (fields.length > 0 ? 1 : 0);
    const raised = Object.fromEntries(fields.map((name) => [name, version]));
    return { ...item, version, fieldVersions: { ...old?.fieldVersions, ...raised } };
  });
}

const CHANGING_COLUMNS = [...ITEM_FIELDS, 'sortIndex', 'version', 'fieldVersions'] as const;

/** New and changed items alike, in one statement. */
export async function saveItems(db: Db, items: StoredItem[]): Promise<void> {
  if (items.length === 0) return;
  const rows = items.map((item) => ({
    ...item,
    locked: toFlag(item.locked),
    tbc: toFlag(item.tbc),
    departments: JSON.stringify(item.departments ?? []),
    memberIds: JSON.stringify(item.memberIds ?? []),
    fieldVersions: JSON.stringify(item.fieldVersions),
  }));
  await insertAll(db, 'scheduleItems', rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) =>
          Object.fromEntries(CHANGING_COLUMNS.map((name) => [name, eb.ref(`excluded.${name}`)])),
        ),
    )
    .execute();
}
