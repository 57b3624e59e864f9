import { staleEdit } from '@crew/core/edits';
import { listNames } from '@crew/core/list-names';
import { conflictingFields, FIELD_NAMES, itemWithId, unseenFields } from '@crew/core/schedule/items';
import { repositioned, sortedByTime } from '@crew/core/schedule/order';
import type { ScheduleChange } from '@crew/core/schedule/plan';
import {
  scheduleItemSchema,
  type ItemPatch,
  type ItemRemoval,
  type NewItemInput,
  type PositionInput,
  type Schedule,
  type ScheduleItem,
} from '@crew/core/schedule/schemas';
import { createOnce, isRepeat } from '../../store/once';
import { changeSchedule, type OpenSchedule } from './change';
import { scheduleOf } from './rows';

function staleItem(item: ScheduleItem, what: string): Error {
  return staleEdit(what, scheduleItemSchema.parse(item));
}

export function addItem(open: OpenSchedule, input: NewItemInput): Promise<ScheduleItem> {
  let { items } = open;
  const read = (id: string): Promise<ScheduleItem> => Promise.resolve(itemWithId(items, id));
  async function save(change: Pick<ScheduleChange, 'add' | 'edit'>): Promise<void> {
    ({ items } = await changeSchedule(open, { cause: 'edit', ...change }));
  }
  return createOnce(open.tx, open.actor, 'scheduleItems', input, {
    create: (id, values) => save({ add: [{ ...values, id }] }).then(() => read(id)),
    read,
    // The form's end goes with its start, or the item would keep its first length.
    correct: (id, edit) => save({ edit: [{ ...(edit.startsAt && { endsAt: input.endsAt }), ...edit, id }] }),
  });
}

export async function editItem(open: OpenSchedule, id: string, patch: ItemPatch): Promise<ScheduleItem> {
  const item = itemWithId(open.items, id);
  if (await isRepeat(open.tx, open.actor, 'itemEdit', patch)) return item;
  // A version from the future was read before the database was restored.
  if (patch.version > item.version) throw staleItem(item, item.label);
  const fields = conflictingFields(item, patch).map((field) => FIELD_NAMES[field]);
  if (fields.length > 0) throw staleItem(item, `the ${listNames(fields)} of ${item.label}`);
  const { items } = await changeSchedule(open, { cause: 'edit', edit: [{ ...patch, id }] });
  return itemWithId(items, id);
}

export async function removeItem(
  open: OpenSchedule,
  id: string,
  { version, basedOn }: ItemRemoval,
): Promise<void> {
  const item = itemWithId(open.items, id);
  if (
    version !== undefined &&
    (version > item.version || unseenFields(item, { version, basedOn }).length > 0)
  ) {
    throw staleItem(item, item.label);
  }
  await changeSchedule(open, { cause: 'edit', remove: [id] });
}

export async function dragItem(open: OpenSchedule, id: string, position: PositionInput): Promise<Schedule> {
  if (await isRepeat(open.tx, open.actor, 'itemPosition', position)) return scheduleOf(open);
  return scheduleOf(
    await changeSchedule(open, {
      cause: 'reorder',
      draggedId: id,
      arrange: (items) => repositioned(items, id, position),
    }),
  );
}

export async function sortItems(open: OpenSchedule): Promise<Schedule> {
  return scheduleOf(await changeSchedule(open, { cause: 'sort', arrange: sortedByTime }));
}
