import { invalid, notFound } from '../refusal';
import type { ShowDay } from '../time/clock';
import { itemChange } from './history';
import { changedFields, editedItem, newItemFields } from './items';
import { placedByTime } from './order';
import {
  ITEM_LIMIT,
  type ItemChange,
  type ItemFields,
  type ItemInput,
  type RevisionCause,
  type ScheduleItem,
} from './schemas';

export interface ScheduleChange {
  cause: RevisionCause;
  add?: (ItemInput & { id: string })[];
  /** Fields left out stay as they are, but a new start without an end keeps the length. */
  edit?: (Partial<ItemFields> & { id: string })[];
  remove?: string[];
  /** The order afterwards. Without it, new and re-timed items take their place by time. */
  arrange?: (items: ScheduleItem[]) => ScheduleItem[];
  /** The item that was dragged, for the history. */
  draggedId?: string;
  /** Set when the show itself has moved, which has a post of its own. */
  movedFrom?: ShowDay;
  /** Follows the automatic post. */
  announcement?: { id: string; body: string };
}

export interface SchedulePlan {
  /** The whole schedule afterwards. An untouched item is the same object as before. */
  items: ScheduleItem[];
  added: ScheduleItem[];
  changes: ItemChange[];
}

function revised(item: ScheduleItem, edit: Partial<ItemFields>): ScheduleItem {
  const edited = editedItem(item, edit);
  return changedFields(item, edited).length === 0 ? item : edited;
}

function created(showId: string, input: ItemInput & { id: string }): ScheduleItem {
  return {
    ...newItemFields(input),
    id: input.id,
    showId,
    sortIndex: 0,
    version: 1,
    happenedAt: null,
    endedAt: null,
  };
}

/** An import asks for every item, so they are not searched for one by one. */
function finderOf(items: ScheduleItem[]): (id: string) => ScheduleItem {
  const byId = new Map(items.map((item) => [item.id, item]));
  return (id) => {
    const item = byId.get(id);
    if (!item) throw notFound('schedule item');
    return item;
  };
}

/** Works out a change without saving it or raising a version, and refuses one that breaks a rule. */
export function planChange(showId: string, before: ScheduleItem[], change: ScheduleChange): SchedulePlan {
  const { add = [], edit = [], remove = [], draggedId } = change;
  const itemBefore = finderOf(before);
  const removed = new Set(remove.map(itemBefore));
  const edits = new Map(edit.map((fields) => [itemBefore(fields.id), fields]));
  if (before.length - removed.size + add.length > ITEM_LIMIT) {
    throw invalid(`A show can have at most ${ITEM_LIMIT} schedule items`);
  }

  const changes = [...removed].map((item) => itemChange('removed', item));
  const kept: ScheduleItem[] = [];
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
