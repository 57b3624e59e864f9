import { randomUUID } from 'node:crypto';
import { forbidden, invalid, notFound } from '@crew/core/refusal';
import type { Actor } from '../../access/actor';
import { rightsWrite } from '../../access/checked-write';
import { readMember, readOrganisation } from '../../access/members';
import type { Context } from '../../context';
import { inTurns } from '../../in-turns';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import { removeBytes } from '../../store/file-bytes';

/** Closes it in one short transaction, so that a crash while erasing leaves nothing half there to be used. */
export async function deleteOrganisation(
  context: Context,
  actor: Actor,
  orgId: string,
  typedName: string,
): Promise<void> {
  if (orgId !== actor.orgId) throw notFound('organisation');
  await rightsWrite(context.store, actor, async (tx) => {
    const { role } = await readMember(tx.db, orgId, actor.memberId);
    if (role !== 'owner') throw forbidden('Only the owner can delete the organisation');
    const other = await tx.db
      .selectFrom('members')
      .select('displayName')
      .where((eb) => eb.and({ orgId, status: 'active' }))
      .where('id', '!=', actor.memberId)
      .where('role', '!=', 'local')
      .executeTakeFirst();
    if (other)
      throw invalid(`${other.displayName} is still a member. Remove everyone else first, or hand it over`);
    const { name } = await readOrganisation(tx.db, orgId);
    if (typedName.toLowerCase() !== name.toLowerCase()) throw invalid(`Type “${name}” to delete it`);
    await tx.db
      .updateTable('members')
      .set({ status: 'removed', inviteCode: null, inviteExpiresAt: null })
      .where('orgId', '=', orgId)
      .execute();
    await tx.db
      .insertInto('organisationDeletions')
      .values({ id: randomUUID(), userId: actor.userId })
      .execute();
    publish(tx, [rooms.user(actor.userId)], { subject: 'me' });
    tx.signal({ type: 'drop', who: rooms.organisation(orgId) });
  });
  await erase(context, orgId);
}

/** Finishes what a stop cut short. Any organisation that is not being deleted has an owner. */
export async function eraseClosedOrganisations(context: Context): Promise<void> {
  const { db } = context.store;
  const owned = db.selectFrom('members').select('orgId as id').where('status', '=', 'active');
  const closed = await db.selectFrom('organisations').select('id').except(owned).execute();
  for (const { id } of closed) await erase(context, id);
}

/** A show at a time, so that other organisations' talkback carries on. Bytes go before the rows that name them. */
async function erase({ store, folder }: Context, orgId: string): Promise<void> {
  const shows = await store.db.selectFrom('shows').select('id').where('orgId', '=', orgId).execute();
  for await (const [{ id }] of inTurns(shows, 1)) {
    const files = await store.db.selectFrom('files').select('storageKey').where('showId', '=', id).execute();
    for (const { storageKey } of files) await removeBytes(folder, storageKey);
    await store.write(async ({ db }) => {
      for (const table of ['files', 'timeEntries'] as const) {
        await db.deleteFrom(table).where('showId', '=', id).execute();
      }
      await db.deleteFrom('shows').where('id', '=', id).execute();
    });
  }
  const otherFiles = await store.db
    .selectFrom('files')
    .select('storageKey')
    .where('orgId', '=', orgId)
    .execute();
  for (const { storageKey } of otherFiles) await removeBytes(folder, storageKey);
  const threads = await store.db.selectFrom('threads').select('id').where('orgId', '=', orgId).execute();
  for await (const [{ id }] of inTurns(threads, 1)) {
    await store.write(async ({ db }) => {
      await db.deleteFrom('files').where('threadId', '=', id).execute();
      await db.deleteFrom('threads').where('id', '=', id).execute();
    });
  }
  await store.write(async ({ db }) => {
    const memberIds = db.selectFrom('members').select('id').where('orgId', '=', orgId);
    await db.deleteFrom('calendarFeeds').where('memberId', 'in', memberIds).execute();
    for (const table of ['files', 'tours', 'venues', 'templates', 'members'] as const) {
      await db.deleteFrom(table).where('orgId', '=', orgId).execute();
    }
    await db.updateTable('users').set({ lastOrgId: null }).where('lastOrgId', '=', orgId).execute();
    await db.deleteFrom('organisations').where('id', '=', orgId).execute();
  });
}
