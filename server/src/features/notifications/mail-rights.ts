import type { Settings } from '../../settings';
import type { Db } from '../../store/store';

/** Where the operator lets anyone create an organisation, it mails nobody until its owner's address is proven. */
export async function mayOrganisationMail(db: Db, settings: Settings, orgId: string): Promise<boolean> {
  if (settings.newOrganisations !== true || !settings.smtpUrl) return true;
  const provenOwner = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('members.id')
    .where((eb) => eb.and({ orgId, role: 'owner', inherited: 0, emailProven: 1 }))
    .executeTakeFirst();
  return provenOwner !== undefined;
}
