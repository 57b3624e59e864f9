// What a production manager does with links.
import { randomBytes } from 'node:crypto';
import {
  guestLinkInput,
  type GuestChoices,
  type GuestLink,
  type GuestLinkInput,
} from '@crew/core/guests/schemas';
import { invalid, notFound } from '@crew/core/refusal';
import type { Home } from '@crew/core/tours/homes';
import type { Actor } from '../../access/actor';
import { requireShow } from '../../access/shows';
import { createOnce } from '../../store/once';
import { requireRoom } from '../../store/record-limits';
import type { Db, Tx } from '../../store/store';
import { readTour } from '../tours/queries';
import { guestOf, guestPath, previewEnd, publishLinks, readEnd, type LinkRow } from './guest';
import { selectChosen, type Chosen } from './reads';

/** A manager, and the address at which guests reach the server. */
export interface LinkManager {
  actor: Actor;
  origin: string;
}

async function stillThere(db: Db, table: Chosen, home: Home, ids: string[]): Promise<string[]> {
  const found = ids.length > 0 ? await selectChosen(db, table, home, ids).execute() : [];
  return ids.filter((id) => found.some((record) => record.id === id));
}

async function linkOf(db: Db, row: LinkRow, origin: string, endsAt: string): Promise<GuestLink> {
  const link = guestOf(row);
  return {
    ...link,
    url: origin + guestPath(row),
    fileIds: await stillThere(db, 'files', row, link.fileIds),
    plotIds: await stillThere(db, 'plots', row, link.plotIds),
    endsAt,
  };
}

async function requireLink(db: Db, { orgId }: Actor, id: string): Promise<LinkRow> {
  return db
    .selectFrom('guestLinks')
    .selectAll()
    .where((eb) => eb.and({ id, orgId }))
    .executeTakeFirstOrThrow(() => notFound('guest link'));
}

async function readLink(db: Db, { actor, origin }: LinkManager, id: string): Promise<GuestLink> {
  const row = await requireLink(db, actor, id);
  return linkOf(db, row, origin, row.previewerId ? previewEnd(row) : await readEnd(db, row));
}

async function requireVisible(db: Db, actor: Actor, { showId, tourId }: Home): Promise<void> {
  if (showId !== null) await requireShow(db, actor, { id: showId });
  if (tourId !== null) await readTour(db, actor, tourId);
}

async function storedChoices(db: Db, home: Home, choices: GuestChoices): Promise<string> {
  for (const [table, ids] of [
    ['files', choices.fileIds],
    ['plots', choices.plotIds],
  ] as const) {
    if ((await stillThere(db, table, home, ids)).length < ids.length) {
      throw invalid(`One of the chosen ${table} is not on this ${home.showId ? 'day' : 'tour'} any more`);
    }
  }
  return JSON.stringify(choices);
}

export async function listLinks(db: Db, { actor, origin }: LinkManager, home: Home): Promise<GuestLink[]> {
  await requireVisible(db, actor, home);
  const rows = await db
    .selectFrom('guestLinks')
    .selectAll()
    .where(home.showId ? 'showId' : 'tourId', '=', home.showId ?? home.tourId)
    .where('previewerId', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  const endsAt = await readEnd(db, home);
  return Promise.all(rows.map((row) => linkOf(db, row, origin, endsAt)));
}

export async function createLink(
  tx: Tx,
  manager: LinkManager,
  home: Home,
  given: GuestLinkInput | null | undefined,
): Promise<GuestLink> {
  const { actor } = manager;
  const input = given ?? guestLinkInput.parse({});
  await requireVisible(tx.db, actor, home);
  const read = (id: string): Promise<GuestLink> => readLink(tx.db, manager, id);
  return createOnce(tx, actor, 'guestLinks', input, {
    async create(id, { preview, ...choices }) {
      if (preview) await tx.db.deleteFrom('guestLinks').where('previewerId', '=', actor.memberId).execute();
      if (home.showId) await requireRoom(tx, 'dayGuestLinks', { showId: home.showId });
      if (home.tourId) await requireRoom(tx, 'tourGuestLinks', { tourId: home.tourId });
      await tx.db
        .insertInto('guestLinks')
        .values({
          ...home,
          id,
          orgId: actor.orgId,
          secret: randomBytes(18).toString('base64url'),
          choices: await storedChoices(tx.db, home, choices),
          createdAt: tx.now,
          previewerId: preview ? actor.memberId : null,
        })
        .execute();
      publishLinks(tx, actor);
      return read(id);
    },
    read,
    async correct(id, corrected) {
      const { choices } = await requireLink(tx.db, actor, id);
      return changeLink(tx, manager, id, { ...(JSON.parse(choices) as GuestChoices), ...corrected });
    },
  });
}

export async function changeLink(
  tx: Tx,
  manager: LinkManager,
  id: string,
  choices: GuestChoices,
): Promise<GuestLink> {
  const link = await requireLink(tx.db, manager.actor, id);
  await tx.db
    .updateTable('guestLinks')
    .set({ choices: await storedChoices(tx.db, link, choices) })
    .where('id', '=', id)
    .execute();
  publishLinks(tx, link);
  return readLink(tx.db, manager, id);
}

export async function revokeLink(tx: Tx, actor: Actor, id: string): Promise<void> {
  await requireLink(tx.db, actor, id);
  await tx.db.deleteFrom('guestLinks').where('id', '=', id).execute();
  publishLinks(tx, actor);
}
