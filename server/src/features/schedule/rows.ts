import { wholePage } from '@crew/core/paging';
import type { FieldVersions } from '@crew/core/schedule/items';
import { ITEM_FIELDS, type Schedule, type ScheduleItem } from '@crew/core/schedule/schemas';
import type { ShowRow } from '../../access/shows';
import { insertAll } from '../../store/insert-all';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';
import { toFlag } from '../../store/tables/flag';

export type StoredItem = ScheduleItem & { fieldVersions: FieldVersions; clientId: string | null };

function toItem(row: Tables['scheduleItems']): StoredItem {
  const fieldVersions = JSON.parse(row.fieldVersions) as FieldVersions;
  return { ...row, locked: row.locked === 1, tbc: row.tbc === 1, fieldVersions };
}

export async function readItems(db: Db, showId: string): Promise<StoredItem[]> {
  const items = db.selectFrom('scheduleItems').selectAll().where('showId', '=', showId).orderBy('sortIndex');
  return (await items.execute()).map(toItem);
}

export function scheduleOf({ show, items }: { show: ShowRow; items: ScheduleItem[] }): Schedule {
  return { ...wholePage(items), revision: show.scheduleRevision, revisedAt: show.scheduleRevisedAt };
}

const CHANGING_COLUMNS = [...ITEM_FIELDS, 'sortIndex', 'version', 'fieldVersions'] as const;

/** New and changed items alike, in one statement. */
export async function saveItems(db: Db, items: StoredItem[]): Promise<void> {
  if (items.length === 0) return;
  const rows = items.map((item) => ({
    ...item,
    locked: toFlag(item.locked),
    tbc: toFlag(item.tbc),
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
