import { setTimeout as sleep } from 'node:timers/promises';
import { notFound, Refusal } from '@crew/core/refusal';
import { NUDGE_SECONDS, type Contact, type Nudge } from '@crew/core/talkback/schemas';
import { later } from '@crew/core/time/instants';
import type { Actor } from '../../../access/actor';
import { checkedWrite } from '../../../access/checked-write';
import type { Context, NotifyChannels } from '../../../context';
import type { Tx } from '../../../store/store';
import { notify } from '../../notifications/notify';
import { mailTextOf, notificationOf } from '../sending/message-notifications';
import { lockMessage } from '../thread/lock-message';
import { answersOf, toMessage } from '../thread/rows';
import { listConfirmations, requireAnnouncement } from './counts';

/** With the wait for the mail server, it stays within the 15 seconds for which the app waits. */
const DEVICE_WAIT_MS = 3_000;
const LOOK_EVERY_MS = 100;

const idsOf = (people: { memberId: string }[]): string[] => people.map(({ memberId }) => memberId);

async function notifyOwing(tx: Tx, channels: NotifyChannels, actor: Actor, id: string): Promise<Contact[]> {
  const { thread, message: row } = await lockMessage(tx, actor, id);
  if (row.deleted) throw notFound('message');
  requireAnnouncement(row);
  thread.requireWritable();
  if (row.nudgedAt && later(row.nudgedAt, { seconds: NUDGE_SECONDS }) > tx.now) {
    throw new Refusal(429, 'They were nudged less than a minute ago. Wait before nudging again');
  }
  await tx.db.updateTable('messages').set({ nudgedAt: tx.now }).where('id', '=', id).execute();

  const owing = (await listConfirmations(tx.db, thread.id, id)).filter(
    ({ memberId, confirmedAt }) => !confirmedAt && memberId !== actor.memberId,
  );
  const message = toMessage(row);
  const ask = answersOf(row).length > 0 ? 'Please answer' : 'Please confirm';
  const notification = notificationOf('nudge', thread.audience, message);
  await notify(tx, channels, idsOf(owing), [
    {
      notification: { ...notification, body: `${ask}. ${notification.body}` },
      mailText: mailTextOf(message),
    },
  ]);
  return owing;
}

/** Those whose device has acknowledged the latest nudge, which is the only sending that still matters to them. */
async function acknowledgedBy({ store, now }: Context, id: string): Promise<Set<string>> {
  const rows = await store.db
    .selectFrom('deliveries')
    .select('memberId')
    .where('notificationId', '=', id)
    .where('mattersUntil', '>', now().toISOString())
    .where('receivedAt', 'is not', null)
    .execute();
  return new Set(idsOf(rows));
}

/** An open socket proves nothing, since its line may have gone silent. It only says who is worth waiting for. */
async function waitForDevices(context: Context, id: string, memberIds: string[]): Promise<void> {
  const deadline = AbortSignal.timeout(DEVICE_WAIT_MS);
  let awaited = memberIds.filter((memberId) => context.presence.isConnected(memberId));
  while (awaited.length > 0 && !deadline.aborted) {
    await sleep(LOOK_EVERY_MS);
    const reached = await acknowledgedBy(context, id);
    awaited = awaited.filter((memberId) => !reached.has(memberId));
  }
}

/** Someone counts as notified once their device says so, and as mailed once the mail server has taken their mail. */
export async function nudge(context: Context, actor: Actor, id: string): Promise<Nudge> {
  const owing = await checkedWrite(context.store, actor, (tx) => notifyOwing(tx, context, actor, id));
  await waitForDevices(context, id, idsOf(owing));
  // An acknowledgement takes its member's mail out of the queue.
  const progress = await context.mailSender.sendAtOnce(id, idsOf(owing));
  const reached = await acknowledgedBy(context, id);
  const away = owing.filter(({ memberId }) => !reached.has(memberId));
  return {
    notified: owing.filter(({ memberId }) => reached.has(memberId)),
    mailed: away.filter(({ memberId }) => progress.get(memberId) === 'taken'),
    stillMailing: away.filter(({ memberId }) => progress.get(memberId) === 'sending'),
    unreachable: away.filter(({ memberId }) => !progress.has(memberId)),
  };
}
