import { counted } from '@crew/core/counted';
import type { Notification } from '@crew/core/talkback/notifications';
import { later } from '@crew/core/time/instants';
import { rooms, type Signal } from '../../realtime/signals';
import type { Tx } from '../../store/store';
import { recordSending } from '../notifications/deliveries';
import { MATTERS_HOURS } from '../notifications/notify';

/** What one member would be told of their call on one day. */
export interface CallNews {
  /** A member's room is named by their id. */
  memberId: string;
  notification: Notification;
}

/** Empty for any other signal. */
export function callNewsIn(signal: Signal): CallNews[] {
  if (signal.type !== 'emit-each' || signal.event !== 'notification') return [];
  if (!signal.each.every(({ payload }) => payload.kind === 'call-change')) return [];
  return signal.each.flatMap(({ payload, except }) =>
    signal.to
      .filter((room) => !except.includes(room))
      .map((room) => ({ memberId: room, notification: payload })),
  );
}

/** Those of one member's notifications that have no mail waiting. One that has is near, and stands alone. */
async function unmailed(tx: Tx, memberId: string, all: Notification[]): Promise<Notification[]> {
  const mail = await tx.db
    .selectFrom('queuedMail')
    .select('sendingId')
    .where('memberId', '=', memberId)
    .execute();
  return all.filter(({ sendingId }) => !mail.some((each) => each.sendingId === sendingId));
}

/** The first day and how many others, in place of them all, also for a device that asks later what it missed. */
async function summarise(tx: Tx, memberId: string, days: Notification[]): Promise<Notification[]> {
  const [first, ...others] = days;
  if (!first || others.length === 0) return days;
  await tx.db
    .updateTable('deliveries')
    .set({ mattersUntil: tx.now })
    .where('memberId', '=', memberId)
    .where(
      'sendingId',
      'in',
      days.map(({ sendingId = '' }) => sendingId),
    )
    .execute();
  const body = `${first.body}. ${counted(others.length, 'other day')} changed too`;
  return [await recordSending(tx, [memberId], { ...first, body }, later(tx.now, { hours: MATTERS_HOURS }))];
}

/** A change to a whole tour would otherwise be a notification for each of its days. */
export async function tellCallNews(tx: Tx, memberId: string, own: CallNews[]): Promise<void> {
  const days = [...new Map(own.map(({ notification }) => [notification.id, notification])).values()];
  const far = await unmailed(tx, memberId, days);
  const near = days.filter((day) => !far.includes(day));
  for (const payload of [...near, ...(await summarise(tx, memberId, far))])
    tx.signal({ type: 'emit', to: [rooms.member(memberId)], event: 'notification', payload });
}
