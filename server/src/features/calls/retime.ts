import type { RetiedCall } from '@crew/core/crew/retied';
import type { Assignment } from '@crew/core/crew/schemas';
import { groupedBy } from '@crew/core/grouped-by';
import { dayTitle } from '@crew/core/talkback/description';
import { formatDayAndTime } from '@crew/core/time/format';
import { later, minutesBetween } from '@crew/core/time/instants';
import { zoneAbbreviation } from '@crew/core/time/zones';
import { sql } from 'kysely';
import { readDayLabel } from '../../access/day-labels';
import type { LockedShow } from '../../access/show-locks';
import { publish, publishToShow } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import { insertAll } from '../../store/insert-all';
import type { Tx } from '../../store/store';
import { MAIL_HORIZON_HOURS, notify } from '../notifications/notify';

/** A call that moves again within this time has moved once, by the sum. */
const ONE_MOVE_HOURS = 1;

interface CallChange {
  call: Assignment;
  callTime: string | null;
}

/** Crewing or scheduling a whole tour would otherwise raise a notification for every date. */
export function isSoon({ now }: Tx, callTime: string | null): boolean {
  return callTime !== null && callTime >= now && callTime <= later(now, { hours: MAIL_HORIZON_HOURS });
}

/** One notification a show, which the next replaces. So each gives the call in full, and not the step to it. */
export async function tellOfCalls(
  { tx, channels, actor, show }: LockedShow,
  changes: CallChange[],
  wording: (time: string) => string,
): Promise<void> {
  const byTime = groupedBy(
    changes.filter(({ call }) => call.memberId !== actor.memberId),
    ({ callTime }) => callTime,
  );
  if (byTime.size === 0) return;
  const title = dayTitle({ ...show, ...(await readDayLabel(tx.db, show.id)) });
  for (const [time, group] of byTime) {
    const calls = group.map(({ call }) => call);
    const body = wording(
      time ? `${formatDayAndTime(time, show.timezone)} ${zoneAbbreviation(time, show.timezone)}` : 'not set',
    );
    await notify(
      tx,
      channels,
      calls.map((call) => call.memberId),
      [
        {
          notification: {
            id: `call:${show.id}`,
            kind: 'call-change',
            showId: show.id,
            threadId: show.threadId,
            title,
            body,
          },
          affects: [time, ...calls.map((call) => call.callTime)].filter((each) => each !== null),
        },
      ],
    );
  }
}

/** Every change to a call time comes through here, so that its owner is told. */
export async function retimeCalls(locked: LockedShow, changes: CallChange[]): Promise<void> {
  if (changes.length === 0) return;
  const { tx, show } = locked;
  const rows = changes.map(({ call: { id, showId, memberId, role, callTime: before }, callTime }) => ({
    id,
    showId,
    memberId,
    role,
    callTime,
    movedAt: before && callTime ? tx.now : null,
    movedMinutes: before && callTime ? Math.round(minutesBetween(before, callTime)) : 0,
  }));
  const recently = later(tx.now, { hours: -ONE_MOVE_HOURS });
  await insertAll(tx.db, 'assignments', rows)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({
        callTime: eb.ref('excluded.callTime'),
        movedAt: eb.ref('excluded.movedAt'),
        movedMinutes: sql<number>`excluded."movedMinutes" +
          case when assignments."movedAt" > ${recently} then assignments."movedMinutes" else 0 end`,
        version: eb('assignments.version', '+', 1),
      })),
    )
    .execute();
  await publishToShow(tx, show, ['crew']);
  const owners = changes.map(({ call }) => rooms.member(call.memberId));
  publish(tx, owners, { subject: 'shows', showId: show.id });
  const news = changes.filter(({ call, callTime }) => call.callTime !== null || isSoon(tx, callTime));
  await tellOfCalls(locked, news, (time) => `Your call is now ${time}`);
}

/** Ties calls to other items, and moves those whose time changes with that. */
export async function retieCalls(locked: LockedShow, changes: RetiedCall<Assignment>[]): Promise<void> {
  // A tour's call stores its rule's minutes, whichever item it lands on.
  const ties = changes.flatMap(({ call, follows }) =>
    follows ? { id: call.id, ...follows, minutesBefore: (call.tourCall ?? follows).minutesBefore } : [],
  );
  for (const group of groupedBy(ties, (tie) => `${tie.itemId} ${tie.minutesBefore}`).values()) {
    const [follows] = group;
    if (!follows) continue;
    const ids = group.map(({ id }) => id);
    await locked.tx.db
      .updateTable('assignments')
      .set({ followsItemId: follows.itemId, minutesBefore: follows.minutesBefore })
      .where('id', 'in', ids)
      .execute();
  }
  if (changes.length > 0) await publishToShow(locked.tx, locked.show, ['crew']);
  await retimeCalls(
    locked,
    changes.filter(({ call, callTime }) => callTime !== call.callTime),
  );
}
