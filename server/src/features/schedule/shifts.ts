import { randomUUID } from 'node:crypto';
import { wholePage } from '@crew/core/paging';
import { conflict, invalid, notFound } from '@crew/core/refusal';
import { itemWithId, shiftedTimes } from '@crew/core/schedule/items';
import { movesAsSeen, planPush } from '@crew/core/schedule/push';
import { reasonAnnouncement } from '@crew/core/schedule/push-reason';
import { scheduleItemSchema, type Shift, type ShiftInput } from '@crew/core/schedule/schemas';
import { createOnce } from '../../store/once';
import { changeSchedule, type OpenSchedule } from './change';
import { scheduleOf, type StoredItem } from './rows';

interface Details {
  /** Where the push left each item that it moved. */
  starts: Record<string, string>;
  /** Every item's id, in the order before the push. */
  order: string[];
}

function shiftOf(shiftId: string, { starts }: Details, items: StoredItem[]): Shift {
  return { ...wholePage(items.filter(({ id }) => starts[id])), shiftId };
}

async function savePush(open: OpenSchedule, id: string, input: ShiftInput): Promise<Shift> {
  const { tx, actor, show } = open;
  const stale = (): Error =>
    conflict('Nothing was pushed, because the schedule has just changed', scheduleOf(open));
  if (input.revision !== undefined && input.revision !== show.scheduleRevision) throw stale();
  const { moves } = planPush(open.items, input);
  if (!movesAsSeen(moves, input)) throw stale();
  const moved = moves.map(({ after }) => after);
  const first = moved.find((item) => item.id === input.fromItemId) ?? moved[0];
  if (!first) {
    throw invalid(`${itemWithId(open.items, input.fromItemId).label} is locked. Unlock it, or edit its time`);
  }
  const announcement = input.reason
    ? { id: randomUUID(), body: reasonAnnouncement(first.label, input.minutes, input.reason) }
    : undefined;
  const after = await changeSchedule(open, { cause: 'push', edit: moved, announcement });
  const details: Details = {
    starts: Object.fromEntries(moved.map((item) => [item.id, item.startsAt])),
    order: open.items.map((item) => item.id),
  };
  await tx.db
    .insertInto('scheduleShifts')
    .values({
      id,
      showId: show.id,
      memberId: actor.memberId,
      clientId: input.clientId,
      minutes: input.minutes,
      announcementId: announcement?.id,
      revision: after.show.scheduleRevision,
      details: JSON.stringify(details),
    })
    .execute();
  return shiftOf(id, details, after.items);
}

export function pushItems(open: OpenSchedule, input: ShiftInput): Promise<Shift> {
  return createOnce(open.tx, open.actor, 'scheduleShifts', input, {
    create: (id) => savePush(open, id, input),
    async read(id) {
      const { details } = await open.tx.db
        .selectFrom('scheduleShifts')
        .select('details')
        .where((eb) => eb.and({ id, showId: open.show.id }))
        .executeTakeFirstOrThrow(() => notFound('push'));
      return shiftOf(id, JSON.parse(details) as Details, open.items);
    },
  });
}

/** Puts back exactly what the push moved, once. It refuses to overwrite a time that has been changed since. */
export async function undoPush(open: OpenSchedule, id: string): Promise<Shift> {
  const { db } = open.tx;
  const shift = await db
    .selectFrom('scheduleShifts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const details = JSON.parse(shift.details) as Details;
  if (shift.undone) return shiftOf(id, details, open.items);

  const moved = open.items.filter((item) => details.starts[item.id]);
  const retimed = moved.find((item) => item.startsAt !== details.starts[item.id]);
  if (retimed) {
    const message = `${retimed.label} has moved again since that push, so it cannot be undone`;
    throw conflict(message, scheduleItemSchema.parse(retimed));
  }
  const nothingSince = shift.revision === open.show.scheduleRevision;
  const after = await changeSchedule(open, {
    cause: 'undo',
    edit: moved.map((item) => ({ id: item.id, ...shiftedTimes(item, -shift.minutes) })),
    arrange: nothingSince ? (items) => details.order.map((itemId) => itemWithId(items, itemId)) : undefined,
  });
  await db.updateTable('scheduleShifts').set({ undone: 1 }).where('id', '=', id).execute();
  return shiftOf(id, details, after.items);
}
