import type { Page } from '@crew/core/paging';
import type { Show, ShowQuery } from '@crew/core/shows/schemas';
import { expressionBuilder, sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../access/actor';
import { dayLabel } from '../../access/day-labels';
import { isListed } from '../../access/show-lists';
import { isVisibleTo, notFoundIn } from '../../access/shows';
import { paginate } from '../../store/paginate';
import { checkedAfter } from '../../store/plans';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';
import type { Flag } from '../../store/tables/flag';

type ListedShow = Omit<Show, 'following' | 'zoneGuessed' | 'awaitsCall'> & {
  assignmentId: string | null;
  followerId: string | null;
  zoneGuessed: Flag;
};

function selectShows(db: Db, actor: Actor): SelectQueryBuilder<Tables, 'shows', ListedShow> {
  const myAssignment = expressionBuilder<Tables, 'shows'>()
    .selectFrom('assignments')
    .whereRef('showId', '=', 'shows.id')
    .where('memberId', '=', actor.memberId);
  return db
    .selectFrom('shows')
    .select(['shows.id', 'shows.orgId', 'shows.tourId', 'shows.venueId', 'shows.threadId'])
    .select([
      'shows.date',
      'shows.timezone',
      'shows.zoneGuessed',
      'shows.status',
      'shows.overAt',
      ...dayLabel,
    ])
    .select((eb) => [
      eb.selectFrom('tours').select('tours.name').whereRef('tours.id', '=', 'shows.tourId').as('tourName'),
      myAssignment.select('assignments.id').as('assignmentId'),
      myAssignment.select('callTime').as('myCallTime'),
      eb
        .selectFrom('showFollows')
        .select('memberId')
        .whereRef('showId', '=', 'shows.id')
        .where('memberId', '=', actor.memberId)
        .as('followerId'),
    ]);
}

function toShow({ assignmentId, followerId, zoneGuessed, ...show }: ListedShow): Show {
  return {
    ...show,
    following: followerId !== null,
    ...(assignmentId !== null && show.myCallTime === null && { awaitsCall: true }),
    ...(zoneGuessed === 1 && { zoneGuessed: true }),
  };
}

export async function readShow(db: Db, actor: Actor, id: string): Promise<Show> {
  const show = await selectShows(db, actor)
    .where('shows.id', '=', id)
    .where(isVisibleTo(actor))
    .executeTakeFirst();
  if (!show) throw await notFoundIn(db, actor, id, 'show');
  return toShow(show);
}

/** A condition on `shows`. It gives their earliest date too, so that a list by date passes over none of the past. */
export function isOverAfter(orgId: string, instant: string): RawBuilder<SqlBool> {
  // The expression keeps either planner from finding that date by walking the past itself.
  const earliest = sql`select min(date || '') from shows where "orgId" = ${orgId} and "overAt" > ${instant}`;
  return sql`shows.date >= (${earliest}) and ${checkedAfter(sql`shows."overAt" > ${instant}`)}`;
}

export async function listShows(db: Db, actor: Actor, query: ShowQuery, now: Date): Promise<Page<Show>> {
  const { when, mine, allDays, tourId, from, to } = query;
  let shows = selectShows(db, actor).where(await isListed(db, actor, mine ? 'mine' : 'visible'));
  if (!allDays) shows = shows.where('shows.kind', '=', 'show');
  if (when === 'upcoming') shows = shows.where(isOverAfter(actor.orgId, now.toISOString()));
  if (when === 'past') shows = shows.where(checkedAfter(sql`shows."overAt" <= ${now.toISOString()}`));
  if (tourId) shows = shows.where('shows.tourId', '=', tourId);
  if (from) shows = shows.where('shows.date', '>=', from);
  if (to) shows = shows.where('shows.date', '<=', to);
  const page = await paginate(shows, query, ['shows.date', 'shows.id'], when === 'past' ? 'desc' : 'asc');
  return { ...page, items: page.items.map(toShow) };
}

/** Those of these shows that the actor can still open. */
export async function visibleAmong(db: Db, actor: Actor, ids: string[]): Promise<string[]> {
  const shows = db.selectFrom('shows').select('id').where('id', 'in', ids);
  return (await shows.where(checkedAfter(isVisibleTo(actor))).execute()).map(({ id }) => id);
}
