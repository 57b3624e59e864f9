import { DETAIL_LIMIT } from '@crew/core/details/schemas';
import { GUEST_LINK_LIMIT } from '@crew/core/guests/schemas';
import { HEADCOUNT_LIMIT } from '@crew/core/passes/schemas';
import { invalid } from '@crew/core/refusal';
import { sql } from 'kysely';
import { lockName } from './named-locks';
import type { Tx } from './store';
import type { Tables } from './tables';

type RecordLimit = {
  [Table in keyof Tables]: {
    table: Table;
    /** The columns that say whose records are counted together. An index must start with the first. */
    per: readonly (keyof Tables[Table])[];
    most: number;
    /** `#` stands for `most`. */
    message: string;
  };
}[keyof Tables];

export const RECORD_LIMITS = {
  members: {
    table: 'members',
    per: ['orgId'],
    most: 50_000,
    message: 'An organisation can have at most # people, counting invites, day passes and former members',
  },
  venues: { table: 'venues', per: ['orgId'], most: 10_000, message: 'You can have at most # venues' },
  // By author, so that nobody can use up a venue's room for everyone else.
  venueNotes: {
    table: 'venueNotes',
    per: ['venueId', 'authorId'],
    most: 500,
    message: 'You can have at most # notes on one venue. Delete an old one first',
  },
  tours: {
    table: 'tours',
    per: ['orgId'],
    most: 2_000,
    message: 'You can have at most # tours. Delete an old one first',
  },
  tourDays: {
    table: 'shows',
    per: ['tourId'],
    most: 2_000,
    message: 'A tour can have at most # days',
  },
  shows: { table: 'shows', per: ['orgId'], most: 50_000, message: 'You can have at most # shows' },
  scheduleChanges: {
    table: 'scheduleRevisions',
    per: ['showId'],
    most: 20_000,
    message: "A show's schedule can be changed at most # times. Duplicate the show to carry on",
  },
  templates: {
    table: 'templates',
    per: ['orgId'],
    most: 500,
    message: 'You can have at most # templates. Delete one first',
  },
  plots: {
    table: 'plots',
    per: ['showId'],
    most: 100,
    message: 'A show can have at most # plots. Delete one first',
  },
  tourPlots: {
    table: 'plots',
    per: ['tourId'],
    most: 100,
    message: 'A tour can have at most # plots of its own. Delete one first',
  },
  details: {
    table: 'details',
    per: ['showId'],
    most: DETAIL_LIMIT,
    message: 'A day can have at most # details. Delete one first',
  },
  dayGuestLinks: {
    table: 'guestLinks',
    per: ['showId'],
    most: GUEST_LINK_LIMIT,
    message: 'A day can have at most # guest links. Revoke one first',
  },
  tourGuestLinks: {
    table: 'guestLinks',
    per: ['tourId'],
    most: GUEST_LINK_LIMIT,
    message: 'A tour can have at most # guest links. Revoke one first',
  },
  headcounts: {
    table: 'headcounts',
    per: ['showId'],
    most: HEADCOUNT_LIMIT,
    message: 'A day can have at most # headcount calls. Delete one first',
  },
  tourFiles: {
    table: 'files',
    per: ['tourId'],
    most: 1_000,
    message: 'A tour can have at most # files of its own. Delete some first',
  },
  threadFiles: {
    table: 'files',
    per: ['threadId'],
    most: 5_000,
    message: 'A thread can have at most # files. Delete some first',
  },
  groups: {
    table: 'threads',
    per: ['startedBy'],
    most: 1_000,
    message: 'One person can start at most # private threads',
  },
  showFiles: {
    table: 'files',
    per: ['showId'],
    most: 5_000,
    message: 'A show can have at most # files. Delete some first',
  },
  organisationFiles: {
    table: 'files',
    per: ['orgId'],
    most: 200_000,
    message: 'An organisation can have at most # files. Delete some first',
  },
  timeEntries: {
    table: 'timeEntries',
    per: ['memberId'],
    most: 20_000,
    message: 'One person can have at most # time entries',
  },
} as const satisfies Record<string, RecordLimit>;

type Limits = typeof RECORD_LIMITS;

/**
 * Call it before adding a record. It refuses one more than the limit, and makes others who add to the same
 * count wait for the commit.
 */
export async function requireRoom<Kind extends keyof Limits>(
  tx: Tx,
  kind: Kind,
  record: Record<Limits[Kind]['per'][number], string>,
): Promise<void> {
  const { table, per, most, message } = RECORD_LIMITS[kind];
  const values = per.map((column: Limits[Kind]['per'][number]) => record[column]);
  await lockName(tx, `${kind}/${values.join('/')}`);
  const records = sql`select 1 from ${sql.table(table)}
    where (${sql.join(per.map((column) => sql.ref(column)))}) = (${sql.join(values)})`;
  // Reads an index, and never more of it than the limit.
  const last = await sql`${records} limit 1 offset ${sql.lit(most - 1)}`.execute(tx.db);
  if (last.rows.length === 0) return;
  throw invalid(message.replace('#', most.toLocaleString('en-US')));
}
