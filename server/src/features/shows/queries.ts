import type { Page } from '@crew/core/paging';
import { notFound } from '@crew/core/refusal';
import type { Show, ShowQuery } from '@crew/core/shows/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../access/actor';
import { isMine, isVisibleTo } from '../../access/shows';
import { paginate } from '../../store/paginate';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';

type ListedShow = Omit<Show, 'following'> & { followerId: string | null };

function selectShows(db: Db, actor: Actor): SelectQueryBuilder<Tables, 'shows' | 'venues', ListedShow> {
  return db
    .selectFrom('shows')
    .innerJoin('venues', 'venues.id', 'shows.venueId')
    .selectAll('shows')
    .select((eb) => [
      'venues.name as venueName',
      'venues.city',
      eb.selectFrom('tours').select('tours.name').whereRef('tours.id', '=', 'shows.tourId').as('tourName'),
      eb
        .selectFrom('assignments')
        .select('callTime')
        .whereRef('showId', '=', 'shows.id')
        .where('memberId', '=', actor.memberId)
        .as('myCallTime'),
      eb
        .selectFrom('showFollows')
        .select('memberId')
        .whereRef('showId', '=', 'shows.id')
        .where('memberId', '=', actor.memberId)
        .as('followerId'),
    ])
    .where(isVisibleTo(actor));
}

function toShow({ followerId, ...show }: ListedShow): Show {
  return { ...show, following: followerId !== null };
}

export async function readShow(db: Db, actor: Actor, id: string): Promise<Show> {
  const show = await selectShows(db, actor).where('shows.id', '=', id).executeTakeFirst();
  if (!show) throw notFound('show');
  return toShow(show);
}

export async function listShows(db: Db, actor: Actor, query: ShowQuery, now: Date): Promise<Page<Show>> {
  const { when, mine, tourId, from, to } = query;
  let shows = selectShows(db, actor);
  if (when) shows = shows.where('shows.overAt', when === 'upcoming' ? '>' : '<=', now.toISOString());
  if (mine) shows = shows.where(isMine(actor));
  if (tourId) shows = shows.where('shows.tourId', '=', tourId);
  if (from) shows = shows.where('shows.date', '>=', from);
  if (to) shows = shows.where('shows.date', '<=', to);
  const page = await paginate(shows, query, ['shows.date', 'shows.id'], when === 'past' ? 'desc' : 'asc');
  return { ...page, items: page.items.map(toShow) };
}
