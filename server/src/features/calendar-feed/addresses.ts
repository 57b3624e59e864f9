import { createHash, randomBytes } from 'node:crypto';
import { notFound } from '@crew/core/refusal';
import type { CalendarFeedStatus } from '@crew/core/schedule/schemas';
import type { Viewer } from '../../access/actor';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import type { Db, Tx } from '../../store/store';

// Only the digest is stored, so a copy of the database opens nobody's feed.
const digestOf = (secret: string): string => createHash('sha256').update(secret).digest('hex');

function publishFeed(tx: Tx, room: string): void {
  publish(tx, [room], { subject: 'calendar-feed' });
}

/** Answers with the new secret. The earlier one stops working. */
export async function replaceSecret(tx: Tx, memberId: string): Promise<string> {
  const secret = randomBytes(24).toString('base64url');
  const feed = { digest: digestOf(secret), createdAt: tx.now };
  await tx.db
    .insertInto('calendarFeeds')
    .values({ memberId, ...feed })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet(feed))
    .execute();
  publishFeed(tx, rooms.member(memberId));
  return secret;
}

export async function endFeed(tx: Tx, memberId: string): Promise<void> {
  await tx.db.deleteFrom('calendarFeeds').where('memberId', '=', memberId).execute();
  publishFeed(tx, rooms.member(memberId));
}

/** Ends an account's feeds, in all its organisations. */
export async function endFeedsOf(tx: Tx, userId: string): Promise<void> {
  const memberIds = tx.db.selectFrom('members').select('id').where('userId', '=', userId);
  await tx.db.deleteFrom('calendarFeeds').where('memberId', 'in', memberIds).execute();
  publishFeed(tx, rooms.user(userId));
}

export async function readFeedStatus(db: Db, memberId: string): Promise<CalendarFeedStatus> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('createdAt')
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return feed ?? { createdAt: null };
}

/** The active member whose feed this is, with the rights they have now. */
export async function requireSubscriber(db: Db, secret: string): Promise<Viewer> {
  const member = await db
    .selectFrom('calendarFeeds')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['memberId', 'userId', 'orgId', 'role', 'displayName'])
    .where('digest', '=', digestOf(secret))
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!member?.userId) throw notFound('calendar');
  return { ...member, userId: member.userId };
}
