import { randomUUID } from 'node:crypto';
import type { Notification } from '@crew/core/talkback/notifications';
import { quoteOf } from '@crew/core/talkback/rules';
import type { Message } from '@crew/core/talkback/schemas';
import type { Audience } from '../../../access/threads';
import type { NotifyChannels } from '../../../context';
import type { Tx } from '../../../store/store';
import { forgetNotification, listReceivers, retireNotification } from '../../notifications/deliveries';
import { notify, type Notice } from '../../notifications/notify';
import { eraseMessage } from '../changing/erase';
import { lockThread } from '../thread/locked-thread';
import { toMessage, wordsColumn } from '../thread/rows';
import { mailTextOf, notificationOf, publishUnread } from './message-notifications';
import { writePostAnnouncement, type PostAnnouncement } from './post-announcement';

interface SystemPost {
  kind: 'time-change' | 'cancellation';
  /** Null writes no post, as when every time is back where it began. */
  body: string | null;
  /** The notification's text, where it says more than the post. */
  notice?: string;
  /** The post that this one merges with, or null when the change that it merges with left none. */
  replacesId?: string | null;
  /** Who made the change, to whom it is no news. */
  byMemberId: string;
  /** The old and new times, which decide whether a time change is near enough to mail. */
  affects?: string[];
  /** Follows the post, and shares its notification. */
  announcement?: PostAnnouncement;
}

/** The announcement's notification, followed by what the post's would have said. */
function sharedAlert(audience: Audience, announcement: Message, ofPost: Notification): Notice {
  const body = `${mailTextOf(announcement)}\n${ofPost.body}`;
  const { kind: alsoKind, replacesId } = ofPost;
  return {
    notification: { ...notificationOf('announcement', audience, announcement), body, alsoKind, replacesId },
  };
}

/** Answers with the new post's id. */
export async function writeSystemPost(
  tx: Tx,
  channels: NotifyChannels,
  { threadId }: { threadId: string },
  { kind, body, notice, replacesId, byMemberId, affects, announcement }: SystemPost,
): Promise<string | null> {
  const thread = await lockThread(tx, threadId);
  const replaced = replacesId
    ? await tx.db
        .selectFrom('messages')
        .select(['pinnedAt', 'pinnedBy', 'causedBy'])
        .where('id', '=', replacesId)
        .executeTakeFirst()
    : undefined;
  const post = body
    ? thread.add({
        ...replaced,
        causedBy: !replaced || replaced.causedBy === byMemberId ? byMemberId : null,
        id: randomUUID(),
        kind: 'system',
        body,
        words: wordsColumn(body),
        writtenAt: tx.now,
      })
    : undefined;
  // What the present run of changes has sent so far.
  const mergedId = `merged:${threadId}`;
  if (kind === 'time-change' && replacesId === undefined) await forgetNotification(tx, mergedId);
  if (replacesId) {
    await retireNotification(tx, replacesId, mergedId);
    await eraseMessage(tx, thread, replacesId, post && { id: post.id, quote: quoteOf(toMessage(post)) });
  }
  await thread.publish('system-post');

  const announced = announcement && (await writePostAnnouncement(tx, threadId, announcement));

  const text = notice ?? body;
  if (text) {
    const postlessId = `unchanged:${thread.id}`;
    const notification: Notification = {
      id: post?.id ?? postlessId,
      kind,
      threadId,
      ...thread.audience.subject,
      title: thread.audience.title,
      body: text,
      message: post && { id: post.id, threadId: thread.id, position: post.position },
      replacesId: replacesId ?? (replacesId === null && post ? postlessId : undefined),
    };
    const others = thread.audience.memberIds.filter((memberId) => memberId !== byMemberId);
    const alert = announced
      ? sharedAlert(thread.audience, announced, notification)
      : // A run of changes that came to nothing is news only to those who heard of it.
        { notification, affects, mailOnlyIds: post ? undefined : await listReceivers(tx, mergedId) };
    await notify(tx, channels, others, [alert]);
  }
  // The others learn of a new post from its notification.
  publishUnread(tx, thread.id, post ? [byMemberId] : thread.audience.memberIds);
  return post?.id ?? null;
}
