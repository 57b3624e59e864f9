import type { Page, PageQuery } from '@crew/core/paging';
import { forbidden, invalid, notFound } from '@crew/core/refusal';
import type { VenueNote, VenueNoteInput } from '@crew/core/venues/schemas';
import type { Actor } from '../../access/actor';
import { requireShow } from '../../access/shows';
import { publishToOrganisation } from '../../realtime/publish';
import { repeatableId } from '../../repeatable-id';
import { paginate } from '../../store/paginate';
import { requireRoom } from '../../store/record-limits';
import type { Db, Tx } from '../../store/store';
import { readVenue } from './queries';

export async function listNotes(
  db: Db,
  actor: Actor,
  venueId: string,
  page: PageQuery,
): Promise<Page<VenueNote>> {
  await readVenue(db, actor.orgId, venueId);
  const notes = db
    .selectFrom('venueNotes as notes')
    .innerJoin('members', 'members.id', 'notes.authorId')
    .leftJoin('shows', (join) =>
      join.onRef('shows.id', '=', 'notes.showId').onRef('shows.venueId', '=', 'notes.venueId'),
    )
    .select(['notes.id', 'notes.venueId', 'notes.showId', 'notes.authorId', 'notes.body', 'notes.createdAt'])
    .select((eb) => [
      'members.displayName as authorName',
      eb.fn.coalesce('shows.date', 'notes.showDate').as('showDate'),
    ])
    .where('notes.venueId', '=', venueId);
  return paginate(notes, page, ['notes.createdAt', 'notes.id'], 'desc');
}

export async function addNote(
  tx: Tx,
  actor: Actor,
  venueId: string,
  { clientId, ...input }: VenueNoteInput,
): Promise<VenueNote> {
  await readVenue(tx.db, actor.orgId, venueId);
  const show = await requireShow(tx.db, actor, { id: input.showId });
  if (show.venueId !== venueId) throw invalid('That show is at another venue');
  const id = repeatableId(actor, clientId);
  await requireRoom(tx, 'venueNotes', { id, venueId, authorId: actor.memberId });
  const written = { ...input, venueId, showDate: show.date };
  const note = await tx.db
    .insertInto('venueNotes')
    .values({ ...written, id, authorId: actor.memberId, createdAt: tx.now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(written))
    .returningAll()
    .executeTakeFirstOrThrow();
  publishToOrganisation(tx, actor, ['venue-notes']);
  return { ...note, authorName: actor.displayName };
}

export async function deleteNote(tx: Tx, actor: Actor, id: string): Promise<void> {
  const note = await tx.db
    .selectFrom('venueNotes')
    .innerJoin('venues', 'venues.id', 'venueNotes.venueId')
    .select('authorId')
    .where('venueNotes.id', '=', id)
    .where('venues.orgId', '=', actor.orgId)
    .executeTakeFirst();
  if (!note) throw notFound('note');
  if (note.authorId !== actor.memberId) throw forbidden('Only its author can delete a note');
  await tx.db.deleteFrom('venueNotes').where('id', '=', id).execute();
  publishToOrganisation(tx, actor, ['venue-notes']);
}
