import { randomInt } from 'node:crypto';
import type { TokenClaims } from '@crew/core/accounts/schemas';
import {
  INVITE_DAYS,
  inviteLink,
  plainInviteCode,
  type Invite,
  type InviteInput,
  type InvitePreview,
  type Joined,
  type Member,
} from '@crew/core/members/schemas';
import { invalid, type Refusal } from '@crew/core/refusal';
import { gone } from '@crew/core/repeats';
import { later } from '@crew/core/time/instants';
import pLimit from 'p-limit';
import type { Actor } from '../../access/actor';
import { checkedWrite, lockRights } from '../../access/checked-write';
import { readMember, readOrganisation } from '../../access/members';
import type { Context } from '../../context';
import { ORGANISATION_MAIL } from '../../mail/mailer';
import type { RateLimit } from '../../rate-limiter';
import { createOnce } from '../../store/once';
import { requireRoom } from '../../store/record-limits';
import type { Db, Tx } from '../../store/store';
import { joinAssignedShows } from '../crew/membership';
import { mayOrganisationMail } from '../notifications/mail-rights';
import { hasName, named } from './names';
import { join } from './organisations';
import { takeOverPasses } from './pass-records';
import { publishRoster, lockRoster } from './roster';

// No 0, O, 1, I or L, since a code may be read out over a noisy stage.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 10;
const MAILS_AT_ONCE = 4;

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
const WRONG_INVITES_BY_NETWORK: RateLimit = { ...INVITE_TRIES_BY_ACCOUNT, count: 300 };

type Place = Pick<Member, 'id' | 'orgId' | 'department'>;

const deadCode = (): Refusal =>
  invalid('That invite code is wrong, used or expired. Ask your production manager for a new one');

export function newCode(now: string): { inviteCode: string; inviteExpiresAt: string } {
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

export async function refuseTakenAddress(
  tx: Tx,
  member: Pick<Member, 'id' | 'orgId'>,
  email: string,
): Promise<void> {
  if (await findOtherWithAddress(tx, member, email)) throw invalid('That address is already on the roster');
}

/** The invite stands whether or not the mail goes. */
async function mailInvite(
  { store, mailer, limiter, settings }: Context,
  actor: Actor,
  member: Member,
): Promise<Invite> {
  const mayMail = mailer.configured && (await mayOrganisationMail(store.db, settings, actor.orgId));
  if (!mayMail || !member.inviteCode) return { ...member, mailed: false };

  const { name } = await readOrganisation(store.db, actor.orgId);
  const paragraphs = [
    `${actor.displayName} has invited you to join ${name} on Crew Manager.`,
    // The address in a request's headers is the sender's to choose, so only the setting is trusted.
    settings.publicUrl
      ? inviteLink(settings.publicUrl, member.inviteCode)
      : `Ask ${actor.displayName} for the address to open.`,
    `Your invite code is ${member.inviteCode}. It works once, for ${INVITE_DAYS} days.`,
  ];
  const mailed = await limiter
    .take(ORGANISATION_MAIL, actor.orgId)
    .then(() =>
      mailer.send({
        to: member.email,
        orgId: actor.orgId,
        subject: `Join ${name} on Crew Manager`,
        text: paragraphs.join('\n\n'),
      }),
    )
    .catch(() => false);
  return { ...member, mailed };
}

/** Saves up to `count` invites together with `save`, then mails each. */
export async function sendInvites(
  context: Context,
  actor: Actor,
  count: number,
  save: (tx: Tx) => Promise<string[]>,
): Promise<Invite[]> {
  for (let taken = 0; taken < count; taken++)
    await context.limiter.take(INVITES_BY_ORGANISATION, actor.orgId);
  const members = await checkedWrite(context.store, actor, async (tx) => {
    const ids = await save(tx);
    publishRoster(tx, actor.orgId);
    return Promise.all(ids.map((id) => readMember(tx.db, actor.orgId, id)));
  });
  return pLimit(MAILS_AT_ONCE).map(members, (member) => mailInvite(context, actor, member));
}

export async function sendInvite(
  context: Context,
  actor: Actor,
  save: (tx: Tx) => Promise<string>,
): Promise<Invite> {
  const [sent] = await sendInvites(context, actor, 1, async (tx) => [await save(tx)]);
  if (!sent) throw gone('invite');
  return sent;
}

/** Returns the invite's id. A correction makes a new code, since the first may have gone to a stranger. */
export async function addInvite(tx: Tx, actor: Actor, input: InviteInput): Promise<string> {
  const { orgId } = actor;
  await lockRoster(tx, orgId);
  const statusOf = async (id: string): Promise<Member['status'] | 'removed'> =>
    (await tx.db.selectFrom('members').select('status').where('id', '=', id).executeTakeFirstOrThrow())
      .status;
  return createOnce(tx, actor, 'members', input, {
    async create(id, { phone, ...values }) {
      await refuseTakenAddress(tx, { id, orgId }, input.email);
      await requireRoom(tx, 'members', actor);
      const details = { ...values, ...named(values), listedPhone: phone, ...newCode(tx.now) };
      await tx.db
        .insertInto('members')
        .values({ ...details, id, orgId, status: 'invited' })
        .execute();
      return id;
    },
    async read(id) {
      // The row of a revoked invite stays.
      if ((await statusOf(id)) === 'removed') throw gone('invite');
      return id;
    },
    async correct(id, { phone, ...patch }) {
      if ((await statusOf(id)) !== 'invited') throw invalid('That invite has already been accepted');
      await refuseTakenAddress(tx, { id, orgId }, input.email);
      const details = { ...patch, ...named(input), listedPhone: phone, ...newCode(tx.now) };
      await tx.db.updateTable('members').set(details).where('id', '=', id).execute();
    },
  });
}

/** A repeat mails the same code again. */
export function invite(context: Context, actor: Actor, input: InviteInput): Promise<Invite> {
  return sendInvite(context, actor, (tx) => addInvite(tx, actor, input));
}

/** The earlier code stops working. */
export function inviteAgain(context: Context, actor: Actor, id: string): Promise<Invite> {
  return sendInvite(context, actor, async (tx) => {
    await lockRoster(tx, actor.orgId);
    const member = await readMember(tx.db, actor.orgId, id);
    if (!member.email) throw invalid(`Add an address for ${member.displayName} first`);
    if (member.status !== 'invited') throw invalid(`${member.displayName} has already joined`);
    await tx.db.updateTable('members').set(newCode(tx.now)).where('id', '=', id).execute();
    return id;
  });
}

async function readPendingInvite(
  db: Db,
  typedCode: string,
  now: string,
): Promise<InvitePreview & { orgId: string }> {
  return db
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'members.orgId')
    .select(['orgId', 'email', 'role', 'organisations.name as organisationName'])
    .where('inviteCode', '=', plainInviteCode(typedCode))
    .where('inviteExpiresAt', '>', now)
    .executeTakeFirstOrThrow(deadCode);
}

export async function previewInvite(
  { store, limiter, now }: Context,
  typedCode: string,
  network: string,
): Promise<InvitePreview> {
  await limiter.take(WRONG_INVITES_BY_NETWORK, network);
  const preview = await readPendingInvite(store.db, typedCode, now().toISOString());
  await limiter.refund(WRONG_INVITES_BY_NETWORK, network);
  return preview;
}

export async function acceptInvite(
  context: Context,
  claims: TokenClaims,
  typedCode: string,
): Promise<Joined> {
  await context.limiter.take(INVITE_TRIES_BY_ACCOUNT, claims.sub);
  const code = plainInviteCode(typedCode);
  return join(context, claims, async (tx, person) => {
    const { orgId } = await readPendingInvite(tx.db, code, tx.now);
    // Alone, since it may end a day pass.
    await lockRights(tx, orgId);
    await lockRoster(tx, orgId);
    const invited = await tx.db
      .updateTable('members')
      .set({ inviteCode: null, inviteExpiresAt: null })
      .where('inviteCode', '=', code)
      .where('inviteExpiresAt', '>', tx.now)
      .returning(['id', 'orgId', 'role', 'department', 'displayName', 'email', 'listedPhone'])
      .executeTakeFirstOrThrow(deadCode);

    const other = await findOtherWithAddress(tx, invited, person.email);
    if (other?.status === 'active') throw invalid('You are already a member of that organisation');
    if (other) throw invalid(`That code is someone else's. Use the one made for ${person.email}`);

    const { id, department } = await placeFor(tx, claims.sub, invited);
    await tx.db
      .updateTable('members')
      .set({
        ...person,
        // Someone who signed up by code may not have given a name yet.
        ...(!hasName(person) && hasName(invited) && named({ ...invited, email: person.email })),
        listedPhone: invited.listedPhone,
        userId: claims.sub,
        status: 'active',
        role: invited.role,
        department,
        usedInviteCode: code,
      })
      .where('id', '=', id)
      .execute();
    await joinAssignedShows(tx, id, invited.id);
    await takeOverPasses(tx, invited.id, id);
    publishRoster(tx, orgId);
    return { id, orgId };
  });
}

/** Someone invited back takes up their earlier record, with its hours and messages, in place of the invite's. */
async function placeFor(tx: Tx, userId: string, invited: Place): Promise<Place> {
  const earlier = await tx.db
    .selectFrom('members')
    .select(['id', 'orgId', 'department'])
    .where((eb) => eb.and({ userId, orgId: invited.orgId }))
    .executeTakeFirst();
  if (!earlier) return invited;
  await tx.db
    .updateTable('members')
    .set({ status: 'removed', email: '' })
    .where('id', '=', invited.id)
    .execute();
  return { ...earlier, department: invited.department ?? earlier.department };
}
