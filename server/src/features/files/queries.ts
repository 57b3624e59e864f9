import type { FileAsset } from '@crew/core/files/schemas';
import type { Page, PageQuery } from '@crew/core/paging';
import { notFound } from '@crew/core/refusal';
import { expressionBuilder, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../access/actor';
import { isFileSinceJoining } from '../../access/group-threads';
import { isHomeVisibleTo, isOnDay } from '../../access/homes';
import { requireShow } from '../../access/shows';
import { mayOpenThread, requireThread } from '../../access/threads';
import { paginate } from '../../store/paginate';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';

type StoredFile = FileAsset & { threadId: string | null };

function isOpenInThread(actor: Actor): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'files'>();
  const thread = eb.selectFrom('threads').select('threads.id').whereRef('threads.id', '=', 'files.threadId');
  return eb.and([eb(thread.where(mayOpenThread(actor)), 'is not', null), isFileSinceJoining(actor.memberId)]);
}

function isFileVisibleTo(actor: Actor): Expression<SqlBool> {
  return expressionBuilder<Tables, 'files'>().or([isHomeVisibleTo(actor, 'files'), isOpenInThread(actor)]);
}

function selectFiles(db: Db): SelectQueryBuilder<Tables, 'files' | 'members', StoredFile> {
  return db
    .selectFrom('files')
    .innerJoin('members', 'members.id', 'files.uploadedBy')
    .selectAll('files')
    .select('members.displayName as uploaderName');
}

/** A file that the actor can see, or a 404. */
export async function readFile(db: Db, actor: Actor, id: string): Promise<StoredFile> {
  const file = await selectFiles(db)
    .where('files.id', '=', id)
    .where(isFileVisibleTo(actor))
    .executeTakeFirst();
  if (!file) throw notFound('file');
  return file;
}

export async function visibleFilesAmong(db: Db, actor: Actor, ids: string[]): Promise<string[]> {
  const files = db.selectFrom('files').select('files.id').where('files.id', 'in', ids);
  return (await files.where(isFileVisibleTo(actor)).execute()).map(({ id }) => id);
}

export async function listThreadFiles(
  db: Db,
  actor: Actor,
  threadId: string,
  page: PageQuery,
): Promise<Page<FileAsset>> {
  const { showId } = await requireThread(db, actor, threadId);
  if (showId) return listFiles(db, actor, showId, page);
  const files = selectFiles(db).where('files.threadId', '=', threadId).where(isOpenInThread(actor));
  return paginate(files, page, ['files.uploadedAt', 'files.id'], 'desc');
}

export async function listFiles(
  db: Db,
  actor: Actor,
  showId: string,
  page: PageQuery,
): Promise<Page<FileAsset>> {
  const day = await requireShow(db, actor, { id: showId });
  return paginate(
    selectFiles(db).where(isOnDay(day, 'files')),
    page,
    ['files.uploadedAt', 'files.id'],
    'desc',
  );
}
