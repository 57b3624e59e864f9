import {
  expressionBuilder,
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Runner } from '../store/prepared';
import type { Db } from '../store/store';
import type { Tables } from '../store/tables';
import type { Viewer } from './actor';
import type { Rights } from './shows';

export type ThreadIds = SelectQueryBuilder<Tables, never, { threadId: string }>;
export type MemberIds = SelectQueryBuilder<Tables, never, { memberId: string }>;
export type Part = 'confirmers' | 'followers';

/** What the writes to a thread need to know of it. */
export interface Audience {
  orgId: string;
  /** The day that its notifications and change notices name, if it has one. */
  subject: { showId?: string };
  /** Whose files its messages carry: its day's, or else its own. */
  fileHome: { showId: string } | { threadId: string };
  title: string;
  readOnlyReason: string | null;
  /** The rooms of everyone who may open it. */
  readerRooms: string[];
  /** Rooms that hold the production managers among those, and nobody who may not open it. */
  managerRooms: string[];
  /** Who confirms its announcements. */
  confirmerIds: string[];
  /** Who is notified: those who confirm, and those who follow. */
  memberIds: string[];
  mutedIds: string[];
  /** For each who was added to a group later, the last position that they may not read. */
  latecomers?: Map<string, number>;
}

export type ThreadHead = { id: string; revision: number; lastPosition: number; activeAt: string };
export type ThreadWithAudience = { head: ThreadHead; audience: Audience };

/** One kind of thread. Its conditions are for a query that reads `threads`. */
export interface ThreadRules {
  /** What `confirmers` and `followers` are given. They find nobody for a thread of another kind. */
  subjectColumn: 'threads.showId' | 'threads.tourId' | 'threads.id';
  isOpenTo(viewer: Rights): Expression<SqlBool>;
  isInInboxOf(viewer: Viewer): Expression<SqlBool>;
  /** All that could be in the viewer's inbox, unless they are many. It checks no access. */
  selectFewForInbox(db: Db, viewer: Viewer): Promise<ThreadIds | undefined>;
  /** All that the viewer may open, found without reading every thread. */
  selectOpen(db: Db, viewer: Viewer): Promise<ThreadIds>;
  /** Those in which the viewer's inbox still asks for confirmations. */
  selectOwed(db: Db, viewer: Viewer, now: Date): Promise<ThreadIds>;
  confirmers(subjectId: Expression<string | null>): MemberIds;
  /** Who else is notified, and can be mentioned. */
  followers?(subjectId: Expression<string | null>): MemberIds;
  /** Threads of other kinds are left out. */
  readAudiences(tx: Runner, ids: string[]): Promise<ThreadWithAudience[]>;
}

/** Every send reads these lists, and one JSON text is the quickest way to fetch each. */
export function asJson(members: MemberIds): RawBuilder<string | null> {
  return sql`(select '["' || string_agg("memberId", '","') || '"]' from ${members} as listed)`;
}

export const fromJson = (list: string | null): string[] => (list ? (JSON.parse(list) as string[]) : []);

/** Confirmers first, and nobody twice. */
export function withFollowers(confirmerIds: string[], followers: string | null): string[] {
  return confirmerIds.concat(fromJson(followers).filter((id) => !confirmerIds.includes(id)));
}

const muted = expressionBuilder<Tables, 'threads'>()
  .selectFrom('threadMembers')
  .select('memberId')
  .whereRef('threadMembers.threadId', '=', 'threads.id')
  .where('muted', '=', sql.lit(1));

/** What every kind reads for its audiences. */
export function selectHeads(
  db: Db,
  ids: RawBuilder<string>[],
): SelectQueryBuilder<Tables, 'threads', ThreadHead & { orgId: string; muted: string | null }> {
  return db
    .selectFrom('threads')
    .select(['threads.id', 'threads.revision', 'threads.lastPosition', 'threads.activeAt', 'threads.orgId'])
    .select(asJson(muted).as('muted'))
    .where('threads.id', 'in', ids);
}

/** A thread that is not a day's enters the inbox with its first message, or a group when it is started. */
export const hasBegun = sql<SqlBool>`threads."activeAt" != ''`;
