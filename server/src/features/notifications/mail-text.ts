import type { Selectable } from 'kysely';
import { mayOpenThread, selectThreadMembers } from '../../access/threads';
import type { Rights } from '../../access/shows';
import type { Context } from '../../context';
import type { Mail } from '../../mail/mailer';
import type { Tables } from '../../store/tables';
import { confirmSecret } from './confirm-links';

export type QueuedMail = Selectable<Tables['queuedMail']>;

const FOOTER =
  'You got this because Crew Manager did not reach any of your devices. You can turn these off in its Settings.';

/** The mail as it goes out. There is none for someone who has lost the thread, or has since seen to it. */
export async function composeMail(
  { store: { db }, tokens, settings: { publicUrl } }: Pick<Context, 'store' | 'tokens' | 'settings'>,
  queued: QueuedMail,
  member: Rights,
): Promise<Omit<Mail, 'to'> | undefined> {
  const { id, queuedAt, subject, text, threadId, sendingId, notificationId, memberId } = queued;
  const found = await db
    .selectFrom('threads')
    .leftJoin('sendings', (join) => join.on('sendings.id', '=', sendingId ?? ''))
    .leftJoin('confirmations', (join) =>
      join.on('confirmations.messageId', '=', notificationId).on('confirmations.memberId', '=', memberId),
    )
    .select(['threads.showId', 'sendings.kind', 'confirmations.readAt', 'confirmations.confirmedAt'])
    .where('threads.id', '=', threadId)
    .where(mayOpenThread(member))
    .executeTakeFirst();
  if (!found || (found.kind === 'nudge' ? found.confirmedAt : found.readAt)) return undefined;

  const asks = found.kind === 'announcement' || found.kind === 'nudge';
  const confirms =
    asks &&
    (await db
      .selectFrom('members')
      .select('id')
      .where('id', '=', memberId)
      .where('id', 'in', selectThreadMembers(threadId, 'confirmers'))
      .executeTakeFirst());
  const place = found.showId
    ? `show: ${publicUrl}/shows/${found.showId}/talkback`
    : `thread: ${publicUrl}/threads/${threadId}`;
  const confirming =
    publicUrl && sendingId
      ? `Confirm, with no sign-in: ${publicUrl}/api/confirm/${confirmSecret(tokens, { sendingId, memberId })}`
      : 'Open Crew Manager to confirm it.';
  const parts = [text, confirms && confirming, publicUrl && `Open the ${place}`, FOOTER];
  return { subject, text: parts.filter(Boolean).join('\n\n'), queued: { id, at: queuedAt } };
}
