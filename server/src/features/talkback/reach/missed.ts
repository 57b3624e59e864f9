// What a device that was away should raise. It leaves out for itself those that it has already had.
import { groupedBy } from '@crew/core/grouped-by';
import { MISSED_LIMIT } from '@crew/core/reach/limits';
import { isMentioned } from '@crew/core/talkback/mentions';
import type { Notification } from '@crew/core/talkback/notifications';
import { later } from '@crew/core/time/instants';
import type { Actor } from '../../../access/actor';
import { isSinceJoining } from '../../../access/group-threads';
import { readMember } from '../../../access/members';
import { mayOpenThread, readAudiences } from '../../../access/threads';
import { outsideWrite } from '../../../store/prepared';
import type { Db } from '../../../store/store';
import { MATTERS_HOURS } from '../../notifications/notify';
import { listUnread } from '../inbox/unread';
import { notificationOf } from '../sending/message-notifications';
import { toMessage } from '../thread/rows';

const THREADS_LIMIT = 10;
/** How far back in each thread to look for mentions. */
const MESSAGES_LIMIT = 100;

interface Missed {
  at: string;
  notification: Notification;
}

/** Announcements and changes that no device has had, or that are still unread. */
async function missedSendings(db: Db, actor: Actor, now: Date): Promise<Missed[]> {
  const { memberId } = actor;
  const rows = await db
    .selectFrom('deliveries')
    .innerJoin('sendings', 'sendings.id', 'deliveries.sendingId')
    .innerJoin('threads', 'threads.id', 'sendings.threadId')
    .leftJoin('messages', 'messages.id', 'sendings.notificationId')
    .leftJoin('threadMembers', (join) =>
      join.onRef('threadMembers.threadId', '=', 'threads.id').on('threadMembers.memberId', '=', memberId),
    )
    .leftJoin('confirmations', (join) =>
      join.onRef('confirmations.messageId', '=', 'messages.id').on('confirmations.memberId', '=', memberId),
    )
    .select(['sendings.sentAt', 'sendings.notification'])
    .where('deliveries.memberId', '=', memberId)
    .where('mattersUntil', '>', now.toISOString())
    .where(mayOpenThread(actor))
    .where((eb) => eb.or([eb('messages.id', 'is', null), isSinceJoining(memberId)]))
    .where('confirmations.confirmedAt', 'is', null)
    .where((eb) =>
      eb.or([
        eb('receivedAt', 'is', null),
        eb('messages.position', '>', eb.fn.coalesce('threadMembers.readPosition', eb.lit(0))),
      ]),
    )
    .orderBy('sendings.sentAt', 'desc')
    .orderBy('messages.position', 'desc')
    .limit(MISSED_LIMIT)
    .execute();
  return rows
    .reverse()
    .map((row) => ({ at: row.sentAt, notification: JSON.parse(row.notification) as Notification }));
}

/** Of the threads last written in: each unread mention, and the latest unread message unless it is muted. */
async function missedChatter(db: Db, actor: Actor, now: Date): Promise<Missed[]> {
  const unread = await listUnread(db, actor);
  if (unread.length === 0) return [];
  const since = later(now, { hours: -MATTERS_HOURS });
  const statuses = groupedBy(unread, ({ threadId }) => threadId);
  const latest = await db
    .selectFrom('threads')
    .select('threads.id')
    .where('threads.id', 'in', [...statuses.keys()])
    .where('threads.activeAt', '>', since)
    .orderBy('threads.activeAt', 'desc')
    .limit(THREADS_LIMIT)
    .execute();
  const threads = await readAudiences(
    outsideWrite(db),
    latest.map(({ id }) => id),
  );
  const me = { ...(await readMember(db, actor.orgId, actor.memberId)), memberId: actor.memberId };

  const missed: Missed[] = [];
  for (const { head: thread, audience } of threads) {
    const status = statuses.get(thread.id)?.[0];
    if (!status || !audience.memberIds.includes(actor.memberId)) continue;
    const rows = await db
      .selectFrom('messages')
      .selectAll()
      .where('threadId', '=', thread.id)
      .where('position', '>', status.readPosition)
      .orderBy('position', 'desc')
      .limit(MESSAGES_LIMIT)
      .execute();
    const chatter = rows
      .map(toMessage)
      .filter(({ kind, deleted }) => kind !== 'system' && kind !== 'announcement' && !deleted)
      .filter(({ senderId, createdAt }) => senderId !== actor.memberId && createdAt > since);
    const latestPlain = status.muted ? undefined : chatter.find(({ mentions }) => !isMentioned(mentions, me));
    for (const message of chatter.reverse()) {
      const kind = message === latestPlain ? 'message' : isMentioned(message.mentions, me) && 'mention';
      if (kind) missed.push({ at: message.createdAt, notification: notificationOf(kind, audience, message) });
    }
  }
  return missed;
}

/** Oldest first. Where there are too many, chatter gives way. */
export async function listMissed(db: Db, actor: Actor, now: Date): Promise<Notification[]> {
  return [...(await missedChatter(db, actor, now)), ...(await missedSendings(db, actor, now))]
    .slice(-MISSED_LIMIT)
    .sort((first, second) => first.at.localeCompare(second.at))
    .map(({ notification }) => notification);
}
