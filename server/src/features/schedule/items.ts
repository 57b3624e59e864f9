import { listNames, staleEdit } from '@crew/core/edits';
import { conflictingFields, FIELD_NAMES, itemWithId } from '@crew/core/schedule/items';
import { repositioned, sortedByTime } from '@crew/core/schedule/order';
import {
  scheduleItemSchema,
  type ItemPatch,
  type NewItemInput,
  type PositionInput,
  type Schedule,
  type ScheduleItem,
} from '@crew/core/schedule/schemas';
import { repeatableId } from '../../repeatable-id';
import { changeSchedule, type OpenSchedule } from './change';
import { scheduleOf } from './rows';

function staleItem(item: ScheduleItem, what: string): Error {
  return staleEdit(what, scheduleItemSchema.parse(item));
}

export async function addItem(open: OpenSchedule, input: NewItemInput): Promise<ScheduleItem> {
  const clientId = input.clientId && repeatableId(open.actor, input.clientId);
  const repeat = open.items.find((item) => item.clientId === clientId);
  if (repeat) return repeat;
  const { added } = await changeSchedule(open, { cause: 'edit', add: [{ ...input, clientId }] });
  return added[0] as ScheduleItem;
}

export async function editItem(open: OpenSchedule, id: string, patch: ItemPatch): Promise<ScheduleItem> {
  const item = itemWithId(open.items, id);
  // A version from the future was read before the database was restored.
  if (patch.version > item.version) throw staleItem(item, item.label);
  const fields = conflictingFields(item, patch).map((field) => FIELD_NAMES[field]);
  if (fields.length > 0) throw staleItem(item, `the ${listNames(fields)} of ${item.label}`);
  const { items } = await changeSchedule(open, { cause: 'edit', edit: [{ ...patch, id }] });
  return itemWithId(items, id);
}

export async function removeItem(open: OpenSchedule, id: string, version?: number): Promise<void> {
  const item = itemWithId(open.items, id);
  if (version !== undefined && version !== item.version) throw staleItem(item, item.label);
  await changeSchedule(open, { cause: 'edit', remove: [id] });
}

export async function dragItem(open: OpenSchedule, id: string, position: PositionInput): Promise<Schedule> {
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
