import type { SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../access/actor';
import { isMine } from '../../access/shows';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';

const FEW_SHOWS = 150;

/**
 * The threads of my shows, to be put in order of activity. A few are quickest to look up and sort.
 * Many are quickest to meet while walking the organisation's threads in that order.
 */
export async function selectMyThreads(
  db: Db,
  actor: Actor,
): Promise<SelectQueryBuilder<Tables, 'threads', { id: string }>> {
  const linked = db
    .selectFrom('assignments')
    .select('showId')
    .where('memberId', '=', actor.memberId)
    .unionAll(db.selectFrom('showFollows').select('showId').where('memberId', '=', actor.memberId));
  const beyondFew = await linked.limit(1).offset(FEW_SHOWS).executeTakeFirst();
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
  return beyondFew
    ? threads.where('threads.orgId', '=', actor.orgId)
    : threads.where('threads.showId', 'in', linked);
}
