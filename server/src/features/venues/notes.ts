import type { Page, PageQuery } from '@crew/core/paging';
import { forbidden, invalid, notFound } from '@crew/core/refusal';
import type { VenueNote, VenueNoteInput } from '@crew/core/venues/schemas';
import type { Actor } from '../../access/actor';
import { requireShow } from '../../access/shows';
import { requireVenue } from '../../access/venues';
import { publishToOrganisation } from '../../realtime/publish';
import { createOnce } from '../../store/once';
import { paginate } from '../../store/paginate';
import { requireRoom } from '../../store/record-limits';
import type { Db, Tx } from '../../store/store';

export async function listNotes(
  db: Db,
  actor: Actor,
  venueId: string,
  page: PageQuery,
): Promise<Page<VenueNote>> {
  await requireVenue(db, actor, venueId);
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
    .where('notes.venueId', '=', venueId)
    // Other visits are other days, which a pass does not open.
    .$if(actor.role === 'local', (all) =>
      all.where(
        'notes.showId',
        'in',
        db.selectFrom('passHolders').select('showId').where('memberId', '=', actor.memberId),
      ),
    );
  return paginate(notes, page, ['notes.createdAt', 'notes.id'], 'desc');
}

export async function addNote(
  tx: Tx,
  actor: Actor,
  venueId: string,
  input: VenueNoteInput,
): Promise<VenueNote> {
  await requireVenue(tx.db, actor, venueId);
  const authorId = actor.memberId;
  const note = await createOnce(tx, actor, 'venueNotes', input, {
    async create(id, { showId, body }) {
      const show = await requireShow(tx.db, actor, { id: showId });
      if (show.venueId !== venueId) throw invalid('That show is at another venue');
      await requireRoom(tx, 'venueNotes', { venueId, authorId });
      publishToOrganisation(tx, actor, ['venue-notes']);
      return tx.db
        .insertInto('venueNotes')
        .values({ id, venueId, showId, showDate: show.date, authorId, body, createdAt: tx.now })
        .returningAll()
        .executeTakeFirstOrThrow();
    },
    read: (id) =>
      tx.db
        .selectFrom('venueNotes')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('note')),
    correct(id, { body, showId }) {
      if (showId) throw invalid('That note is already saved for another show');
      publishToOrganisation(tx, actor, ['venue-notes']);
      return tx.db.updateTable('venueNotes').set({ body }).where('id', '=', id).execute();
    },
  });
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
