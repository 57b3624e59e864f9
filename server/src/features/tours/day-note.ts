import { randomUUID } from 'node:crypto';
import { expressionBuilder, type AliasedExpression } from 'kysely';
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

/** For a query that reads `shows`. */
export const noteColumn: AliasedExpression<string | null, 'note'> = itsNote
  .select('details.text')
  .$asScalar()
  .as('note');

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
