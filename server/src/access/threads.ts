import { notFound } from '@crew/core/refusal';
import {
  expressionBuilder,
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Db } from '../store/store';
import type { Tables } from '../store/tables';
import type { ThreadKind } from '../store/tables/talkback';
import type { Viewer } from './actor';
import { dayThreads, subjects, type SubjectRow } from './day-threads';
import type { Rights } from './shows';

// Who a thread is for. Talkback asks here, and each kind of thread gives its own answers.

export { labelOf, subjects } from './day-threads';

type ThreadIds = SelectQueryBuilder<Tables, never, { threadId: string }>;
type MemberIds = SelectQueryBuilder<Tables, never, { memberId: string }>;

/** What the writes to a thread need to know of it. */
export interface Audience {
  orgId: string;
  /** What it is about, as its files, notifications and change notices name that. */
  subject: { showId: string };
  title: string;
  readOnlyReason: string | null;
  /** The rooms of everyone who may open it. */
  readerRooms: string[];
  /** Who confirms its announcements. */
  confirmerIds: string[];
  /** Who is notified: those who confirm, and those who follow. */
  memberIds: string[];
  mutedIds: string[];
}

interface AudienceRow extends Pick<
  SubjectRow,
  'showId' | 'dayKind' | 'title' | 'venueName' | 'date' | 'status'
> {
  kind: ThreadKind;
  orgId: string;
  confirmers: string | null;
  followers: string | null;
  muted: string | null;
}

/** One kind of thread. Its conditions are for a query that reads `threads`. */
export interface ThreadRules {
  /** Holds the id of the subject in a thread of this kind, and null in any other. */
  subjectColumn: 'threads.showId';
  isOpenTo(viewer: Rights): Expression<SqlBool>;
  isInInboxOf(db: Db, viewer: Viewer): Promise<Expression<SqlBool>>;
  /** All that the viewer may open, found without reading every thread. */
  selectOpen(db: Db, viewer: Viewer): Promise<ThreadIds>;
  /** Those in which the viewer's inbox still asks for confirmations. */
  selectOwed(db: Db, viewer: Viewer, now: Date): Promise<ThreadIds>;
  confirmers(subjectId: Expression<string>): MemberIds;
  /** Who else is notified, and can be mentioned. */
  followers(subjectId: Expression<string>): MemberIds;
  describe(
    row: AudienceRow,
    confirmerIds: string[],
  ): Pick<Audience, 'subject' | 'title' | 'readOnlyReason' | 'readerRooms'>;
}

const RULES: Record<ThreadKind, ThreadRules> = { day: dayThreads };
const KINDS = Object.values(RULES);

const eb = expressionBuilder<Tables, 'threads'>();

function unionOf<Row>(
  queries: SelectQueryBuilder<Tables, never, Row>[],
): SelectQueryBuilder<Tables, never, Row> {
  return queries.reduce((all, more) => all.unionAll(more));
}

/** The one rule of who may read and write a thread, as a condition for a query that reads `threads`. */
export function mayOpenThread(viewer: Rights): Expression<SqlBool> {
  return eb.or(KINDS.map((kind) => kind.isOpenTo(viewer)));
}

/** The thread, or a 404 that does not say whether it exists. */
export async function requireThread(
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<{ revision: number; lastPosition: number }> {
  const thread = await db
    .selectFrom('threads')
    .select(['revision', 'lastPosition'])
    .where('id', '=', id)
    .where(mayOpenThread(viewer))
    .executeTakeFirst();
  if (!thread) throw notFound('thread');
  return thread;
}

/** The threads of the viewer's inbox, to be put in order of activity. */
export async function selectMyThreads(
  db: Db,
  viewer: Viewer,
): Promise<SelectQueryBuilder<Tables, 'threads', { id: string }>> {
  const conditions = await Promise.all(KINDS.map((kind) => kind.isInInboxOf(db, viewer)));
  return db.selectFrom('threads').select('threads.id').where(eb.or(conditions));
}

export async function selectOpenThreads(db: Db, viewer: Viewer): Promise<ThreadIds> {
  return unionOf(await Promise.all(KINDS.map((kind) => kind.selectOpen(db, viewer))));
}

export async function selectOwedThreads(db: Db, viewer: Viewer, now: Date): Promise<ThreadIds> {
  return unionOf(await Promise.all(KINDS.map((kind) => kind.selectOwed(db, viewer, now))));
}

/** A subquery for the ids of the members who play this part in a thread. */
export function selectThreadMembers(threadId: string, part: 'confirmers' | 'followers'): MemberIds {
  const thread = expressionBuilder<Tables>().selectFrom('threads').where('threads.id', '=', threadId);
  return unionOf(KINDS.map((kind) => kind[part](thread.select(kind.subjectColumn).$asScalar())));
}

/** Every send reads these lists, and one JSON text is the quickest way to fetch each. */
function asJson(members: MemberIds): RawBuilder<string | null> {
  return sql`(select '["' || string_agg("memberId", '","') || '"]' from ${members} as listed)`;
}

const fromJson = (list: string | null): string[] => (list ? (JSON.parse(list) as string[]) : []);

/** Threads, each with what `audienceOf` needs. It checks no access. */
export function selectAudiences(db: Db): SelectQueryBuilder<Tables, 'threads', AudienceRow> {
  const listOf = (part: 'confirmers' | 'followers'): RawBuilder<string | null> =>
    asJson(unionOf(KINDS.map((kind) => kind[part](eb.ref(kind.subjectColumn)))));
  const muted = eb
    .selectFrom('threadMembers')
    .select('memberId')
    .whereRef('threadMembers.threadId', '=', 'threads.id')
    .where('muted', '=', sql.lit(1));
  return db
    .selectFrom('threads')
    .innerJoin(subjects, 'subjects.threadId', 'threads.id')
    .select(['subjects.showId', 'subjects.venueName', 'subjects.date', 'subjects.status'])
    .select(['subjects.dayKind', 'subjects.title'])
    .select(['threads.kind', 'threads.orgId'])
    .select([
      listOf('confirmers').as('confirmers'),
      listOf('followers').as('followers'),
      asJson(muted).as('muted'),
    ]);
}

export function audienceOf(row: AudienceRow): Audience {
  const confirmerIds = fromJson(row.confirmers);
  return Object.assign(RULES[row.kind].describe(row, confirmerIds), {
    orgId: row.orgId,
    confirmerIds,
    memberIds: confirmerIds.concat(fromJson(row.followers).filter((id) => !confirmerIds.includes(id))),
    mutedIds: fromJson(row.muted),
  });
}
