import { randomUUID } from 'node:crypto';
import { isManager } from '@crew/core/members/roles';
import { expressionBuilder, sql, type AliasedExpression, type SqlBool } from 'kysely';
import type { Actor } from '../../access/actor';
import { isInParty } from '../../access/party';
import type { LockedShow } from '../../access/show-locks';
import { publishToShow } from '../../realtime/publish';
import type { Tables } from '../../store/tables';

// The `note` of a tour day is the text of its first detail with this label.
const LABEL = 'Note';

const itsNote = expressionBuilder<Tables, 'shows'>()
  .selectFrom('details')
  .whereRef('details.showId', '=', 'shows.id')
  .where('details.label', '=', LABEL)
  .orderBy('details.sortIndex')
  .limit(1);

/** For a query that reads `shows`. A note holds booking references, so a day's local crew get only a widened one. */
export function noteFor(actor: Actor): AliasedExpression<string | null, 'note'> {
  const forCrew = sql<SqlBool>`(details.audience != 'party' or ${isInParty(actor, sql.ref('shows.tourId'))})`;
  const note = (isManager(actor.role) ? itsNote : itsNote.where(forCrew)).select('details.text');
  return sql<string | null>`nullif(${note}, '')`.as('note');
}

export async function saveNote({ tx, show }: LockedShow, text: string | null): Promise<void> {
  const { id } = await tx.db
    .selectFrom('shows')
    .select(itsNote.select('details.id').as('id'))
    .where('shows.id', '=', show.id)
    .executeTakeFirstOrThrow();
  if (id && text) await tx.db.updateTable('details').set({ text }).where('id', '=', id).execute();
  else if (id) await tx.db.deleteFrom('details').where('id', '=', id).execute();
  else if (text) {
    const note = { id: randomUUID(), showId: show.id, label: LABEL, text, sortIndex: 0 };
    await tx.db
      .insertInto('details')
      .values({ ...note, audience: 'party' })
      .execute();
  }
  await publishToShow(tx, show, ['shows', 'details']);
}
