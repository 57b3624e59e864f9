import { ARRIVAL_REPLIES } from '@crew/core/talkback/quick-replies';
import type { Arrival } from '@crew/core/talkback/schemas';
import { DAY_TURNS_AT, earliestInstant, startOfDay } from '@crew/core/time/clock';
import { DAY_MINUTES } from '@crew/core/time/dates';
import { sql, type SqlBool } from 'kysely';
import type { ShowRow } from '../../access/shows';
import type { Db } from '../../store/store';

/** The show's day runs from its midnight into the small hours of the next. */
export function listArrivals(db: Db, show: ShowRow): Promise<Arrival[]> {
  const latest = db
    .selectFrom('messages as reply')
    .select('reply.id')
    .where('reply.threadId', '=', show.threadId)
    .where('reply.senderId', '=', sql.ref<string>('assignments.memberId'))
    .where(sql<SqlBool>`reply.kind = 'quick'`)
    .where('reply.body', 'in', ARRIVAL_REPLIES)
    .where('reply.writtenAt', '>=', startOfDay(show))
    .where('reply.writtenAt', '<', earliestInstant(DAY_MINUTES + DAY_TURNS_AT, show))
    .orderBy('reply.writtenAt', 'desc')
    .orderBy('reply.position', 'desc')
    .limit(1);
  return db
    .selectFrom('assignments')
    .innerJoin('messages', (join) => join.on('messages.id', '=', latest))
    .select(['assignments.memberId', 'messages.id as messageId', 'messages.body', 'messages.writtenAt'])
    .where('assignments.showId', '=', show.id)
    .execute();
}
