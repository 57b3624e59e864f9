import type { SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../access/actor';
import { fewShowIds } from '../../access/show-lists';
import { isMine } from '../../access/shows';
import { isOneOf } from '../../store/plans';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';

/** The threads of my shows, to be put in order of activity. */
export async function selectMyThreads(
  db: Db,
  actor: Actor,
): Promise<SelectQueryBuilder<Tables, 'threads', { id: string }>> {
  const few = await fewShowIds(db, actor, 'mine');
  const threads = db
    .selectFrom('threads')
    .select('threads.id')
    .where((eb) =>
      eb(
        eb
          .selectFrom('shows')
          .select('shows.id')
          .whereRef('shows.id', '=', 'threads.showId')
          .where(isMine(actor)),
        'is not',
        null,
      ),
    );
  return few
    ? threads.where(isOneOf(db, 'threads.showId', few))
    : threads.where('threads.orgId', '=', actor.orgId);
}
