import type { ShowStatus } from '@crew/core/shows/schemas';
import type { Person } from '@crew/core/talkback/schemas';
import { formatDay } from '@crew/core/time/dates';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../store/store';

/** A show, and the members for whom it is one of "my shows". */
export interface Audience {
  showId: string;
  orgId: string;
  status: ShowStatus;
  title: string;
  crewIds: string[];
  /** Crew and following production managers. */
  memberIds: string[];
  mutedIds: string[];
}

function memberIdsIn(table: string, condition: RawBuilder<unknown>): RawBuilder<string | null> {
  return sql`(select '["' || string_agg("memberId", '","') || '"]' from ${sql.table(table)} where ${condition})`;
}

const idsIn = (list: string | null): string[] => (list ? (JSON.parse(list) as string[]) : []);

/** What `audienceOf` needs from a query that reads `shows` and `venues`. Each list is one JSON text, for speed. */
export const audienceColumns = [
  'shows.id as showId',
  'shows.orgId',
  'shows.status',
  'shows.date',
  'venues.name as venueName',
  memberIdsIn('assignments', sql`"showId" = shows.id`).as('crew'),
  memberIdsIn('showFollows', sql`"showId" = shows.id`).as('followers'),
  memberIdsIn('threadMembers', sql`"threadId" = shows."threadId" and muted = 1`).as('muted'),
] as const;

type AudienceRow = Pick<Audience, 'showId' | 'orgId' | 'status'> &
  Record<'date' | 'venueName', string> &
  Record<'crew' | 'followers' | 'muted', string | null>;

export function audienceOf(row: AudienceRow): Audience {
  const crewIds = idsIn(row.crew);
  const followerIds = idsIn(row.followers);
  return {
    showId: row.showId,
    orgId: row.orgId,
    status: row.status,
    title: titleOf(row.venueName, row.date),
    crewIds,
    memberIds: crewIds.concat(followerIds.filter((id) => !crewIds.includes(id))),
    mutedIds: idsIn(row.muted),
  };
}

function titleOf(venueName: string, date: string): string {
  return `${venueName}, ${formatDay(date)}`;
}

/** What a notification calls the show. */
export async function showTitle(db: Db, show: { venueId: string; date: string }): Promise<string> {
  const venue = db.selectFrom('venues').select('name').where('id', '=', show.venueId);
  return titleOf((await venue.executeTakeFirstOrThrow()).name, show.date);
}

export const personColumns = ['members.id as memberId', 'members.displayName', 'members.department'] as const;

/** The active members who are on the show or follow it, by name. */
export function listPeople(db: Db, showId: string): Promise<Person[]> {
  const linked = db.selectFrom('assignments').select('memberId').where('showId', '=', showId);
  const following = db.selectFrom('showFollows').select('memberId').where('showId', '=', showId);
  return db
    .selectFrom('members')
    .select(personColumns)
    .where('members.id', 'in', linked.union(following))
    .where('members.status', '=', 'active')
    .orderBy('members.sortName')
    .execute();
}
