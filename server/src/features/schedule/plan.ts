import { randomUUID } from 'node:crypto';
import { invalid, notFound } from '@crew/core/refusal';
import { itemChange } from '@crew/core/schedule/history';
import { changedFields, editedItem, newItemFields } from '@crew/core/schedule/items';
import { placedByTime } from '@crew/core/schedule/order';
import {
  ITEM_LIMIT,
  type ItemChange,
  type ItemFields,
  type NewItemInput,
  type RevisionCause,
} from '@crew/core/schedule/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import type { StoredItem } from './rows';

export interface ScheduleChange {
  cause: RevisionCause;
  add?: NewItemInput[];
  /** Fields left out stay as they are, but a new start without an end keeps the length. */
  edit?: (Partial<ItemFields> & { id: string })[];
  remove?: string[];
  /** The order afterwards. Without it, new and re-timed items take their place by time. */
  arrange?: (items: StoredItem[]) => StoredItem[];
  /** The item that was dragged, for the history. */
  draggedId?: string;
  /** Set when the show itself has moved, which has a post of its own. */
  movedFrom?: ShowDay;
}

export interface SchedulePlan {
  /** The whole schedule afterwards. An untouched item is the same object as before. */
  items: StoredItem[];
  added: StoredItem[];
  changes: ItemChange[];
}

function revised(item: StoredItem, edit: Partial<ItemFields>): StoredItem {
  const edited = editedItem(item, edit);
  const fields = changedFields(item, edited);
  if (fields.length === 0) return item;
  const version = item.version + 1;
  const fieldVersions = {
    ...item.fieldVersions,
    ...Object.fromEntries(fields.map((name) => [name, version])),
  };
  return { ...edited, version, fieldVersions };
}

function created(showId: string, input: NewItemInput): StoredItem {
  const identity = { id: randomUUID(), showId, clientId: input.clientId ?? null };
  return { ...newItemFields(input), ...identity, sortIndex: 0, version: 1, fieldVersions: {} };
}

/** An import asks for every item, so they are not searched for one by one. */
function finderOf(items: StoredItem[]): (id: string) => StoredItem {
  const byId = new Map(items.map((item) => [item.id, item]));
  return (id) => {
    const item = byId.get(id);
    if (!item) throw notFound('schedule item');
    return item;
  };
}

/** Works out a change without saving it, and refuses one that breaks a rule. */
export function planChange(showId: string, before: StoredItem[], change: ScheduleChange): SchedulePlan {
  const { add = [], edit = [], remove = [], draggedId } = change;
  const itemBefore = finderOf(before);
  const removed = new Set(remove.map(itemBefore));
  const edits = new Map(edit.map((fields) => [itemBefore(fields.id), fields]));
  if (before.length - removed.size + add.length > ITEM_LIMIT) {
    throw invalid(`A show can have at most ${ITEM_LIMIT} schedule items`);
  }

  const changes = [...removed].map((item) => itemChange('removed', item));
  const kept: StoredItem[] = [];
  for (const item of before.filter((each) => !removed.has(each))) {
    const fields = edits.get(item);
    const after = fields ? revised(item, fields) : item;
    if (after !== item) changes.push(itemChange('changed', after, item));
    kept.push(after);
  }
  const additions = add.map((input) => created(showId, input));
  changes.push(...additions.map((item) => itemChange('added', item)));

  const unplaced = changes.filter(({ kind, after }) => kind === 'added' || after.startsAt);
  const all = [...kept, ...additions];
  const ordered = change.arrange?.(all) ?? placedByTime(all, new Set(unplaced.map(({ itemId }) => itemId)));
  const items = ordered.map((item, sortIndex) =>
    item.sortIndex === sortIndex ? item : { ...item, sortIndex },
  );

  const itemAfter = finderOf(items);
  if (draggedId) changes.push(itemChange('reordered', itemAfter(draggedId)));
  return { items, added: additions.map(({ id }) => itemAfter(id)), changes };
}
