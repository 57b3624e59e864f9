import type { Page, PageQuery } from '@crew/core/paging';
import type { ItemChange, Revision, RevisionCause } from '@crew/core/schedule/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import type { LockedShow } from '../../access/show-locks';
import { numberOfCursor } from '../../store/paginate';
import { requireRoom } from '../../store/record-limits';
import type { Db } from '../../store/store';

type Details = Pick<Revision, 'day' | 'movedFrom' | 'changes'>;

const dayOf = ({ date, timezone }: ShowDay): ShowDay => ({ date, timezone });

export async function recordRevision(
  { tx, actor, show }: LockedShow,
  cause: RevisionCause,
  changes: ItemChange[],
  movedFrom?: ShowDay,
): Promise<void> {
  await requireRoom(tx, 'scheduleChanges', { showId: show.id });
  const details: Details = { day: dayOf(show), movedFrom: movedFrom ? dayOf(movedFrom) : null, changes };
  await tx.db
    .insertInto('scheduleRevisions')
    .values({
      showId: show.id,
      revision: show.scheduleRevision,
      authorId: actor.memberId,
      cause,
      createdAt: tx.now,
      details: JSON.stringify(details),
    })
    .execute();
}

export type AuthoredRevision = Details & { revision: number; authorId: string };

/** Oldest first. */
export async function revisionsAfter(db: Db, showId: string, revision: number): Promise<AuthoredRevision[]> {
  const rows = await db
    .selectFrom('scheduleRevisions')
    .select(['revision', 'authorId', 'details'])
    .where('showId', '=', showId)
    .where('revision', '>', revision)
    .orderBy('revision')
    .execute();
  return rows.map(({ details, ...row }) => ({ ...row, ...(JSON.parse(details) as Details) }));
}

/** Newest first. The cursor is the last revision of the page before. */
export async function listRevisions(
  db: Db,
  showId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Revision>> {
  const before = numberOfCursor(cursor);
  const rows = await db
    .selectFrom('scheduleRevisions')
    .innerJoin('members', 'members.id', 'authorId')
    .select(['revision', 'cause', 'createdAt', 'details', 'displayName as authorName'])
    .where('showId', '=', showId)
    .$if(before !== undefined, (revisions) => revisions.where('revision', '<', Number(before)))
    .orderBy('revision', 'desc')
    .limit(limit)
    .execute();
  const oldest = rows.at(-1)?.revision ?? 1;
  return {
    items: rows.map(({ details, ...row }) => ({ ...row, ...(JSON.parse(details) as Details) })),
    nextCursor: oldest > 1 ? String(oldest) : null,
  };
}
