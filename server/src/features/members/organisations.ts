import { randomUUID } from 'node:crypto';
import type { TokenClaims } from '@crew/core/accounts/schemas';
import type { Joined, OrganisationInput } from '@crew/core/members/schemas';
import { forbidden, invalid } from '@crew/core/refusal';
import { accountWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import type { RateLimit } from '../../rate-limiter';
import { repeatableId } from '../../repeatable-id';
import { isOpenToAnyone, type Settings } from '../../settings';
import { lockName } from '../../store/named-locks';
import type { Db, Tx } from '../../store/store';
import { listMemberships, readUser, renewSession } from '../accounts/sessions';
import { named } from './names';
import { readMember, readOrganisation } from './queries';

const NEW_ORGANISATIONS_BY_ACCOUNT: RateLimit = {
  count: 10,
  seconds: 24 * 60 * 60,
  message: 'You have created as many organisations as you may today',
};

/** Anyone may create the first. On a server that is not open, only an owner creates more. */
export async function mayCreateOrganisation(
  db: Db,
  settings: Settings,
  userId: string = '',
): Promise<boolean> {
  if (isOpenToAnyone(settings)) return true;
  if (!(await db.selectFrom('organisations').select('id').limit(1).executeTakeFirst())) return true;
  return (await listMemberships(db, userId)).some(({ role }) => role === 'owner');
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
  { name, clientId }: OrganisationInput,
): Promise<Joined> {
  await context.limiter.take(NEW_ORGANISATIONS_BY_ACCOUNT, claims.sub);
  const orgId = repeatableId({ userId: claims.sub }, clientId);
  return join(context, claims, async (tx, person) => {
    const owner = { orgId, userId: claims.sub, role: 'owner', status: 'active' } as const;
    const repeat = await tx.db
      .selectFrom('members')
      .select('id')
      .where((eb) => eb.and(owner))
      .executeTakeFirst();
    if (repeat) {
      await tx.db.updateTable('organisations').set({ name }).where('id', '=', orgId).execute();
      return { id: repeat.id, orgId };
    }
    // Two strangers at once must not both be first.
    await lockName(tx, 'new organisation');
    if (!(await mayCreateOrganisation(tx.db, context.settings, claims.sub))) {
      throw forbidden('This server takes no new organisations. Ask your production manager for an invite');
    }
    await tx.db
      .insertInto('organisations')
      .values({ id: orgId, name, createdAt: tx.now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => invalid('That organisation has already been created'));
    const id = randomUUID();
    await tx.db
      .insertInto('members')
      .values({ ...owner, ...person, id })
      .execute();
    return { id, orgId };
  });
}
