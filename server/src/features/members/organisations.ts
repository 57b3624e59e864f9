import { randomUUID } from 'node:crypto';
import type { TokenClaims } from '@crew/core/accounts/schemas';
import type { Joined, OrganisationInput } from '@crew/core/members/schemas';
import { forbidden, notFound } from '@crew/core/refusal';
import { accountWrite } from '../../access/checked-write';
import { readMember, readOrganisation } from '../../access/members';
import { listMemberships, readUser, renewSession } from '../../access/sessions';
import type { Context } from '../../context';
import type { RateLimit } from '../../rate-limiter';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import { isOpenToAnyone, type Settings } from '../../settings';
import { lockName } from '../../store/named-locks';
import { createOnce } from '../../store/once';
import type { Db, Tx } from '../../store/store';
import { named } from './names';

const NEW_ORGANISATIONS_BY_ACCOUNT: RateLimit = {
  count: 10,
  seconds: 24 * 60 * 60,
  message: 'You have created as many organisations as you may today',
};

/** Anyone may create the first. On a server that is not open, only an owner creates more, or starts afresh. */
export async function mayCreateOrganisation(
  db: Db,
  settings: Settings,
  userId: string = '',
): Promise<boolean> {
  if (isOpenToAnyone(settings)) return true;
  if (await db.selectFrom('organisations').select('id').limit(1).executeTakeFirst()) {
    return (await listMemberships(db, userId)).some(({ role }) => role === 'owner');
  }
  const deletions = await db.selectFrom('organisationDeletions').select('userId').execute();
  return deletions.length === 0 || deletions.some((deletion) => deletion.userId === userId);
}

/** Runs `place`, which gives the user a place in an organisation, and moves their session into it. */
export async function join(
  { store, tokens }: Context,
  claims: TokenClaims,
  place: (tx: Tx, person: ReturnType<typeof named>) => Promise<{ id: string; orgId: string }>,
): Promise<Joined> {
  const { renewed, ...joined } = await accountWrite(store, claims, async (tx) => {
    const user = await readUser(tx.db, claims);
    const { id, orgId } = await place(tx, named(user));
    publish(tx, [rooms.user(claims.sub)], { subject: 'me' });
    return {
      renewed: await renewSession(tx, claims, orgId),
      organisation: await readOrganisation(tx.db, orgId),
      member: await readMember(tx.db, orgId, id),
    };
  });
  return { ...joined, token: await tokens.sign(renewed) };
}

export async function createOrganisation(
  context: Context,
  claims: TokenClaims,
  input: OrganisationInput,
): Promise<Joined> {
  await context.limiter.take(NEW_ORGANISATIONS_BY_ACCOUNT, claims.sub);
  const userId = claims.sub;
  return join(context, claims, (tx, person) => {
    const ownPlace = (orgId: string): Promise<{ id: string; orgId: string; role: string }> =>
      tx.db
        .selectFrom('members')
        .select(['id', 'orgId', 'role'])
        .where((eb) => eb.and({ orgId, userId, status: 'active' }))
        .executeTakeFirstOrThrow(() => notFound('organisation'));
    return createOnce(tx, { userId }, 'organisations', input, {
      async create(orgId, { name }) {
        // Two strangers at once must not both be first.
        await lockName(tx, 'new organisation');
        if (!(await mayCreateOrganisation(tx.db, context.settings, userId))) {
          throw forbidden(
            'This server takes no new organisations. Ask your production manager for an invite',
          );
        }
        await tx.db.insertInto('organisations').values({ id: orgId, name, createdAt: tx.now }).execute();
        await tx.db
          .insertInto('members')
          .values({ ...person, id: randomUUID(), orgId, userId, role: 'owner', status: 'active' })
          .execute();
        return ownPlace(orgId);
      },
      read: ownPlace,
      async correct(orgId, { name }) {
        if ((await ownPlace(orgId)).role !== 'owner')
          throw forbidden('Only the owner can name the organisation');
        await tx.db.updateTable('organisations').set({ name }).where('id', '=', orgId).execute();
      },
    });
  });
}
