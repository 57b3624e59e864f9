import { callsMovedBy, isFixed } from '@crew/core/crew/calls';
import { zonesBefore } from '@crew/core/schedule/history';
import { scheduleEnd, shiftedTimes, type Timed } from '@crew/core/schedule/items';
import type { ItemZones } from '@crew/core/schedule/journeys';
import type { Revision, ScheduleItem } from '@crew/core/schedule/schemas';
import { showOverAt } from '@crew/core/shows/over';
import { minutesBetween } from '@crew/core/time/instants';
import { carriedTime } from '@crew/core/time/rule-change';
import type { ZoneRules } from '@crew/core/time/zone-rules';
import type { ShowRow } from '../../access/shows';
import type { Db, Tx } from '../../store/store';
import { carryFixedHeadcounts } from '../calls/headcounts';
import { listAssignments } from '../calls/queries';
import { readItems, saveItems } from '../schedule/rows';
import { addDoubts, openTimes } from './checks';

type Carry = (instant: string, zone: string) => string;

function carriedItem<Item extends ScheduleItem>(item: Item, zone: string, carry: Carry): Item {
  const startsAt = carry(item.startsAt, item.startTimezone ?? zone);
  const endsAt = item.endsAt && carry(item.endsAt, item.endTimezone ?? zone);
  // Around a clock change the end can read earlier than the start; the length is then what is kept.
  const crossed = endsAt !== null && endsAt <= startsAt;
  return {
    ...item,
    ...(crossed ? shiftedTimes(item, minutesBetween(item.startsAt, startsAt)) : { startsAt, endsAt }),
  };
}

/** The history and "Since you looked" must go on reading as they did. */
async function carryHistory(db: Db, showId: string, carry: Carry): Promise<void> {
  const times = <Fields extends Partial<Timed>>(
    fields: Fields,
    zone: string,
    { startTimezone, endTimezone }: ItemZones,
  ): Fields => ({
    ...fields,
    startsAt: fields.startsAt && carry(fields.startsAt, startTimezone ?? zone),
    endsAt: fields.endsAt && carry(fields.endsAt, endTimezone ?? zone),
  });
  const rows = await db.selectFrom('scheduleRevisions').selectAll().where('showId', '=', showId).execute();
  for (const { revision, details } of rows) {
    const stored = JSON.parse(details) as Pick<Revision, 'day' | 'movedFrom' | 'changes'>;
    const { day, movedFrom } = stored;
    const changes = stored.changes.map((change) => ({
      ...times(change, day.timezone, change),
      before: times(change.before, (movedFrom ?? day).timezone, zonesBefore(change)),
      after: times(change.after, day.timezone, change),
    }));
    await db
      .updateTable('scheduleRevisions')
      .set({ details: JSON.stringify({ ...stored, changes }) })
      .where((eb) => eb.and({ showId, revision }))
      .execute();
  }
}

/** A push can be undone only while its items are where it left them. */
async function carryPushes(
  db: Db,
  show: ShowRow,
  carry: Carry,
  zoneOf: (itemId: string) => string,
): Promise<void> {
  const rows = await db.selectFrom('scheduleShifts').selectAll().where('showId', '=', show.id).execute();
  for (const { id, details } of rows) {
    const stored = JSON.parse(details) as { starts: Record<string, string> };
    const starts = Object.fromEntries(
      Object.entries(stored.starts).map(([itemId, start]) => [itemId, carry(start, zoneOf(itemId))]),
    );
    await db
      .updateTable('scheduleShifts')
      .set({ details: JSON.stringify({ ...stored, starts }) })
      .where('id', '=', id)
      .execute();
  }
}

/** Raising the version makes calendars fetch the show's events again. */
export async function saveShowEnd(db: Db, show: ShowRow, scheduleEndsAt: string | null): Promise<void> {
  await db
    .updateTable('shows')
    .set({ scheduleEndsAt, overAt: showOverAt(show, scheduleEndsAt), version: show.version + 1 })
    .where('id', '=', show.id)
    .execute();
}

/** Nothing reads differently afterwards, so there is no post, revision or notification. */
export async function keepClockTimes({ db }: Tx, show: ShowRow, former: ZoneRules): Promise<void> {
  const { id: showId, timezone } = show;
  const carry: Carry = (instant, zone) => carriedTime(instant, zone, former).instant;
  const [itemsBefore, calls] = [await readItems(db, showId), await listAssignments(db, showId)];

  const startZones = new Map(itemsBefore.map(({ id, startTimezone }) => [id, startTimezone]));
  const zoneOf = (id: string): string => startZones.get(id) ?? timezone;

  const items = itemsBefore.map((item) => carriedItem(item, timezone, carry));
  await saveItems(db, items);
  const fixedCalls = calls
    .filter(isFixed)
    .map((call) => ({ call, callTime: carry(call.callTime, timezone) }));
  for (const { call, callTime } of [...fixedCalls, ...callsMovedBy(calls, items)]) {
    await db.updateTable('assignments').set({ callTime }).where('id', '=', call.id).execute();
  }
  await carryFixedHeadcounts(db, showId, ({ callTime }) => carry(callTime, timezone));
  await saveShowEnd(db, show, scheduleEnd(items));
  await carryHistory(db, showId, carry);
  await carryPushes(db, show, carry, zoneOf);
  await db.deleteFrom('scheduleBursts').where('showId', '=', showId).execute();

  const inClockChange = openTimes(itemsBefore, calls).flatMap(({ id, instant: before }) => {
    const { instant, alternative } = carriedTime(before, zoneOf(id), former);
    return alternative ? { id, instant, alternative } : [];
  });
  await addDoubts(db, show, inClockChange);
}
