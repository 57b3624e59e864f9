import { randomUUID } from 'node:crypto';
import type { TokenClaims } from '@crew/core/accounts/schemas';
import type { Joined, OrganisationInput } from '@crew/core/members/schemas';
import { forbidden, invalid } from '@crew/core/refusal';
import type { Context } from '../../context';
import type { RateLimit } from '../../rate-limiter';
import { repeatableId } from '../../repeatable-id';
import type { Settings } from '../../settings';
import type { Db, Tx } from '../../store/store';
import { renewSession } from '../accounts/sessions';
import { named } from './names';
import { readMember, readOrganisation } from './queries';

const NEW_ORGANISATIONS_BY_ACCOUNT: RateLimit = {
  count: 10,
  seconds: 24 * 60 * 60,
  message: 'You have created as many organisations as you may today',
};

export async function mayCreateOrganisation(db: Db, settings: Settings): Promise<boolean> {
  return (
    settings.newOrganisations ||
    !(await db.selectFrom('organisations').select('id').limit(1).executeTakeFirst())
  );
}

/** Runs `place`, which gives the user a place in an organisation, and moves their session into it. */
export async function join(
  { store, tokens }: Context,
  claims: TokenClaims,
  place: (tx: Tx, person: ReturnType<typeof named>) => Promise<{ id: string; orgId: string }>,
): Promise<Joined> {
  const { renewed, ...joined } = await store.write(async (tx) => {
    const user = await tx.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', claims.sub)
      .executeTakeFirstOrThrow();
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
    const owner = { orgId, userId: claims.sub, role: 'owner' as const };
    const repeat = await tx.db
      .selectFrom('members')
      .select('id')
      .where((eb) => eb.and(owner))
      .executeTakeFirst();
    if (repeat) {
      await tx.db.updateTable('organisations').set({ name }).where('id', '=', orgId).execute();
      return { id: repeat.id, orgId };
    }
    if (!(await mayCreateOrganisation(tx.db, context.settings))) {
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
      .values({ ...owner, ...person, id, status: 'active' })
      .execute();
    return { id, orgId };
  });
}
