// The link in an announcement's mail. It is signed and never stored, so a copy of the database confirms nothing.
import { timingSafeEqual } from 'node:crypto';
import { Refusal } from '@crew/core/refusal';
import { later } from '@crew/core/time/instants';
import type { Viewer } from '../../access/actor';
import type { Tokens } from '../../access/tokens';
import type { Db } from '../../store/store';

const CONFIRM_LINK_DAYS = 7;
const SIGNATURE_LENGTH = 32;

interface Delivery {
  sendingId: string;
  memberId: string;
}

export function confirmSecret(tokens: Tokens, { sendingId, memberId }: Delivery): string {
  const named = `${sendingId}_${memberId}`;
  return `${named}_${tokens.digest(`confirm:${named}`).slice(0, SIGNATURE_LENGTH)}`;
}

export const deadLink = (): Refusal =>
  new Refusal(
    404,
    'The announcement was withdrawn, or the link is too old. Open Crew Manager for the latest',
  );

export interface ConfirmLink {
  sendingId: string;
  messageId: string;
  viewer: Viewer;
}

/** The active member whose link this is, with the rights they have now. */
export async function requireConfirmLink(
  db: Db,
  tokens: Tokens,
  secret: string,
  now: Date,
): Promise<ConfirmLink> {
  const [sendingId = '', memberId = ''] = secret.split('_');
  const [given, wanted] = [Buffer.from(secret), Buffer.from(confirmSecret(tokens, { sendingId, memberId }))];
  if (given.length !== wanted.length || !timingSafeEqual(given, wanted)) throw deadLink();
  const found = await db
    .selectFrom('deliveries')
    .innerJoin('sendings', 'sendings.id', 'deliveries.sendingId')
    .innerJoin('members', 'members.id', 'deliveries.memberId')
    .select(['sendings.notificationId', 'members.userId', 'members.orgId', 'members.role', 'displayName'])
    .where((eb) => eb.and({ sendingId, memberId }))
    .where('members.status', '=', 'active')
    .where('sentAt', '>', later(now, { days: -CONFIRM_LINK_DAYS }))
    .executeTakeFirst();
  if (!found?.userId) throw deadLink();
  const { notificationId: messageId, userId, ...member } = found;
  return { sendingId, messageId, viewer: { ...member, userId, memberId } };
}
