import { PROFILE_FIELDS, type Me, type ProfilePatch, type TokenClaims } from '@crew/core/accounts/schemas';
import { refuseOverwriting } from '@crew/core/edits';
import { findActor } from '../../access/actor';
import { accountWrite } from '../../access/checked-write';
import { readMember, readOrganisation } from '../../access/members';
import { listMemberships, readUser } from '../../access/sessions';
import type { Context } from '../../context';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import type { Db } from '../../store/store';
import { toFlag } from '../../store/tables/flag';
import { named } from '../members/names';
import { mayCreateOrganisation } from '../members/organisations';
import { publishRoster } from '../members/roster';
import { mayOrganisationMail } from '../notifications/mail-rights';
import { needsCurrentPassword } from './passwords';

async function readProfile(db: Db, claims: TokenClaims, now: Date): Promise<Me['user']> {
  const user = await readUser(db, claims);
  return {
    id: user.id,
    email: claims.role === 'local' ? '' : user.email,
    displayName: user.displayName,
    phone: user.phone,
    mailWhenAway: Boolean(user.mailWhenAway),
    passwordCleared: Boolean(user.passwordCleared),
    needsCurrentPassword: await needsCurrentPassword(db, claims, now),
  };
}

export function readMe({ store, settings, now }: Context, claims: TokenClaims): Promise<Me> {
  return store.snapshot(async (db) => {
    const actor = await findActor(db, claims, now());
    return {
      user: await readProfile(db, claims, now()),
      member: actor && (await readMember(db, actor.orgId, actor.memberId)),
      organisation: actor && (await readOrganisation(db, actor.orgId)),
      memberships: await listMemberships(db, claims.sub),
      mayCreateOrganisation:
        claims.role !== 'local' && (await mayCreateOrganisation(db, settings, claims.sub)),
      mailHeld: actor !== null && !(await mayOrganisationMail(db, settings, actor.orgId)),
    };
  });
}

export function changeProfile({ store }: Context, claims: TokenClaims, patch: ProfilePatch): Promise<void> {
  const userId = claims.sub;
  return accountWrite(store, claims, async (tx) => {
    const { mailWhenAway, basedOn, ...details } = patch;
    refuseOverwriting(PROFILE_FIELDS, await readProfile(tx.db, claims, new Date(tx.now)), {
      ...details,
      basedOn,
    });
    const user = await tx.db
      .updateTable('users')
      .set((eb) => ({
        ...details,
        mailWhenAway: mailWhenAway === undefined ? eb.ref('mailWhenAway') : toFlag(mailWhenAway),
      }))
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    const memberships = await tx.db
      .updateTable('members')
      .set({ ...named(user), listedPhone: details.phone === undefined ? undefined : null })
      .where('userId', '=', userId)
      .where('status', '=', 'active')
      .returning('orgId')
      .execute();
    for (const { orgId } of memberships) publishRoster(tx, orgId);
    publish(tx, [rooms.user(userId)], { subject: 'me' });
  });
}
