import { randomInt } from 'node:crypto';
import type { TokenClaims } from '@crew/core/accounts/schemas';
import {
  INVITE_DAYS,
  inviteLink,
  type Invite,
  type InviteInput,
  type Joined,
  type Member,
} from '@crew/core/members/schemas';
import { invalid } from '@crew/core/refusal';
import { later } from '@crew/core/time/instants';
import type { Actor } from '../../access/actor';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { ORGANISATION_MAIL } from '../../mail/mailer';
import type { RateLimit } from '../../rate-limiter';
import { repeatableId } from '../../repeatable-id';
import type { Tx } from '../../store/store';
import { joinAssignedShows } from '../crew/membership';
import { named } from './names';
import { join } from './organisations';
import { readMember, readOrganisation } from './queries';
import { announceRoster, lockRoster } from './roster';

// No 0, O, 1, I or L, since a code may be read out over a noisy stage.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 10;

const INVITES_BY_ORGANISATION: RateLimit = {
  count: 600,
  seconds: 60 * 60,
  message: 'That is a lot of invites at once. Send the rest in an hour',
};
const INVITE_TRIES_BY_ACCOUNT: RateLimit = {
  count: 20,
  seconds: 10 * 60,
  message: 'Too many invite codes tried. Wait 10 minutes',
};

function newCode(now: string): { inviteCode: string; inviteExpiresAt: string } {
  const letters = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]);
  return { inviteCode: letters.join(''), inviteExpiresAt: later(now, { days: INVITE_DAYS }) };
}

function findOtherWithAddress(
  tx: Tx,
  { id, orgId }: Pick<Member, 'id' | 'orgId'>,
  email: string,
): Promise<Pick<Member, 'status'> | undefined> {
  return tx.db
    .selectFrom('members')
    .select('status')
    .where((eb) => eb.and({ orgId, email }))
    .where('status', '!=', 'removed')
    .where('id', '!=', id)
    .executeTakeFirst();
}

/** Saves an invite with `save`, then mails it. The invite stands whether or not the mail goes. */
async function sendInvite(
  context: Context,
  actor: Actor,
  save: (tx: Tx) => Promise<string>,
): Promise<Invite> {
  const { store, mailer, limiter, settings } = context;
  await limiter.take(INVITES_BY_ORGANISATION, actor.orgId);
  const member = await checkedWrite(store, actor, async (tx) => {
    const id = await save(tx);
    announceRoster(tx, actor.orgId);
    return readMember(tx.db, actor.orgId, id);
  });
  if (!mailer.configured || !member.inviteCode) return { ...member, mailed: false };

  const { name } = await readOrganisation(store.db, actor.orgId);
  const paragraphs = [
    `${actor.displayName} has invited you to join ${name} on Crew Manager.`,
    // The address in a request's headers is the sender's to choose, so only the setting is trusted.
    ...(settings.publicUrl ? [inviteLink(settings.publicUrl, member.inviteCode)] : []),
    `Your invite code is ${member.inviteCode}. It works once, for ${INVITE_DAYS} days.`,
  ];
  const mailed = await limiter
    .take(ORGANISATION_MAIL, actor.orgId)
    .then(() =>
      mailer.send({
        to: member.email,
        subject: `Join ${name} on Crew Manager`,
        text: paragraphs.join('\n\n'),
      }),
    )
    .then(
      () => true,
      () => false,
    );
  return { ...member, mailed };
}

/** A repeated `clientId` replaces its first invite, whose code stops working. */
export function invite(context: Context, actor: Actor, { clientId, ...input }: InviteInput): Promise<Invite> {
  const { orgId } = actor;
  const id = repeatableId(actor, clientId);
  return sendInvite(context, actor, async (tx) => {
    await lockRoster(tx, orgId);
    if (await findOtherWithAddress(tx, { id, orgId }, input.email))
      throw invalid('That address is already on the roster');
    const details = { ...input, ...named(input), ...newCode(tx.now), status: 'invited' as const };
    await tx.db
      .insertInto('members')
      .values({ ...details, id, orgId })
      .onConflict((repeat) => repeat.column('id').doUpdateSet(details).where('members.userId', 'is', null))
      .returning('id')
      .executeTakeFirstOrThrow(() => invalid('That invite has already been accepted'));
    return id;
  });
}

/** The earlier code stops working. */
export function inviteAgain(context: Context, actor: Actor, id: string): Promise<Invite> {
  return sendInvite(context, actor, async (tx) => {
    await lockRoster(tx, actor.orgId);
    const member = await readMember(tx.db, actor.orgId, id);
    if (member.status !== 'invited') throw invalid(`${member.displayName} has already joined`);
    await tx.db.updateTable('members').set(newCode(tx.now)).where('id', '=', id).execute();
    return id;
  });
}

export async function acceptInvite(
  context: Context,
  claims: TokenClaims,
  typedCode: string,
): Promise<Joined> {
  await context.limiter.take(INVITE_TRIES_BY_ACCOUNT, claims.sub);
  const code = typedCode.toUpperCase().replace(/[\s-]/g, '');
  return join(context, claims, async (tx, person) => {
    const invited = await tx.db
      .updateTable('members')
      .set({ inviteCode: null, inviteExpiresAt: null })
      .where('inviteCode', '=', code)
      .where('inviteExpiresAt', '>', tx.now)
      .returning(['id', 'orgId'])
      .executeTakeFirst();
    if (!invited)
      throw invalid('That invite code is wrong, used or expired. Ask your production manager for a new one');

    const other = await findOtherWithAddress(tx, invited, person.email);
    if (other?.status === 'active') throw invalid('You are already a member of that organisation');
    if (other) throw invalid(`That code is someone else's. Use the one made for ${person.email}`);

    await tx.db
      .updateTable('members')
      .set({ ...person, userId: claims.sub, status: 'active' })
      .where('id', '=', invited.id)
      .execute();
    await joinAssignedShows(tx, invited.id);
    announceRoster(tx, invited.orgId);
    return invited;
  });
}
