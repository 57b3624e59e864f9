// Edits that the server does not have yet. Each is plain data, and is made from the schedule as its writer sees
// it, with their earlier pending edits applied. So it can name a pending item, and conflicts only with other people.
import { Refusal } from '../refusal';
import { repeatableId } from '../repeatable-id';
import type { Author } from '../repeats';
import { changedFields, itemWithId, pickFields, shiftedTimes } from './items';
import { repositioned } from './order';
import { planChange, type ScheduleChange } from './plan';
import { movesAsSeen, planPush, startsBefore, type Push } from './push';
import {
  ITEM_FIELDS,
  type ItemFields,
  type ItemInput,
  type ItemPatch,
  type ItemRemoval,
  type NewItemInput,
  type PositionInput,
  type ScheduleItem,
  type ShiftInput,
} from './schemas';

interface Pending<Kind, Body> {
  kind: Kind;
  showId: string;
  /** The item that it adds, changes or pushes from. */
  itemId: string;
  /** The request, as it is sent. */
  body: Body;
}

export type PendingEdit =
  | Pending<'add', NewItemInput>
  | Pending<'edit', ItemPatch>
  | Pending<'remove', ItemRemoval>
  | Pending<'place', PositionInput>
  | Pending<'push', ShiftInput>
  /** Its body is the push that it takes back. */
  | (Pending<'undo', ShiftInput> & { shiftId: string });

export type PendingPush = Extract<PendingEdit, { kind: 'push' }>;

const about = ({ id, showId }: ScheduleItem): { itemId: string; showId: string } => ({ itemId: id, showId });

export function pendingAdd(author: Author, showId: string, input: ItemInput, clientId: string): PendingEdit {
  return { kind: 'add', showId, itemId: repeatableId(author, clientId), body: { ...input, clientId } };
}

export function pendingEdit(item: ScheduleItem, fields: Partial<ItemFields>, clientId: string): PendingEdit {
  const basedOn = pickFields(item, changedFields(item, fields));
  return { kind: 'edit', ...about(item), body: { ...fields, version: item.version, basedOn, clientId } };
}

export function pendingRemoval(item: ScheduleItem): PendingEdit {
  return {
    kind: 'remove',
    ...about(item),
    body: { version: item.version, basedOn: pickFields(item, ITEM_FIELDS) },
  };
}

/** Puts an item in the place of another, which gives way. */
export function pendingPlace(
  items: ScheduleItem[],
  item: ScheduleItem,
  other: ScheduleItem,
  clientId: string,
): PendingEdit {
  const placeOf = ({ id }: ScheduleItem): number => items.findIndex((each) => each.id === id);
  const position = placeOf(other) < placeOf(item) ? { beforeId: other.id } : { afterId: other.id };
  return { kind: 'place', ...about(item), body: { ...position, clientId } };
}

export function pendingPush(
  showId: string,
  items: ScheduleItem[],
  push: Push,
  clientId: string,
): PendingPush {
  const basedOn = startsBefore(planPush(items, push).moves);
  return { kind: 'push', showId, itemId: push.fromItemId, body: { ...push, basedOn, clientId } };
}

export function pendingUndo(author: Author, push: PendingPush): PendingEdit {
  return { ...push, kind: 'undo', shiftId: repeatableId(author, push.body.clientId) };
}

/** Whether the item has since been given another value in a field that the edit sets. */
function isOvertaken(item: ScheduleItem, patch: ItemPatch): boolean {
  const moved = changedFields(item, patch.basedOn ?? {});
  return item.version > patch.version && changedFields(item, patch).some((field) => moved.includes(field));
}

function undoing(items: ScheduleItem[], { basedOn = {}, minutes }: ShiftInput): ScheduleChange | undefined {
  const edit = items.flatMap((item) =>
    basedOn[item.id] ? { id: item.id, ...shiftedTimes(item, -minutes) } : [],
  );
  return edit.every(({ id, startsAt }) => startsAt === basedOn[id]) ? { cause: 'undo', edit } : undefined;
}

/**
 * Undefined for an edit that the schedule has already, since its answer may come after the news of it, and for one
 * that will meet a conflict.
 */
function changeOf(
  items: ScheduleItem[],
  { kind, itemId: id, body }: PendingEdit,
): ScheduleChange | undefined {
  switch (kind) {
    case 'add':
      return items.some((item) => item.id === id) ? undefined : { cause: 'edit', add: [{ ...body, id }] };
    case 'edit':
      return isOvertaken(itemWithId(items, id), body)
        ? undefined
        : { cause: 'edit', edit: [{ ...body, id }] };
    case 'remove':
      return { cause: 'edit', remove: [id] };
    case 'place':
      return { cause: 'reorder', arrange: (all) => repositioned(all, id, body) };
    case 'undo':
      return undoing(items, body);
    case 'push': {
      const { moves } = planPush(items, body);
      return movesAsSeen(moves, body) ? { cause: 'push', edit: moves.map(({ after }) => after) } : undefined;
    }
  }
}

/**
 * The schedule as it will be once these edits are saved, but with the saved versions, on which further edits are
 * based. An edit that no longer fits is passed over: the server will say why.
 */
export function withPendingEdits(saved: ScheduleItem[], edits: readonly PendingEdit[]): ScheduleItem[] {
  return edits.reduce((items, edit) => {
    try {
      const change = changeOf(items, edit);
      return change ? planChange(edit.showId, items, change).items : items;
    } catch (error) {
      if (error instanceof Refusal) return items;
      throw error;
    }
  }, saved);
}
