import type { FileAsset } from '@crew/core/files/schemas';
import type { Page, PageQuery } from '@crew/core/paging';
import { notFound } from '@crew/core/refusal';
import type { SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../access/actor';
import { isHomeVisibleTo, isOnDay } from '../../access/homes';
import { requireShow } from '../../access/shows';
import { paginate } from '../../store/paginate';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';

function selectFiles(db: Db): SelectQueryBuilder<Tables, 'files' | 'members', FileAsset> {
  return db
    .selectFrom('files')
    .innerJoin('members', 'members.id', 'files.uploadedBy')
    .selectAll('files')
    .select('members.displayName as uploaderName');
}

/** A file on a day that the actor can see, or a 404. */
export async function readFile(db: Db, actor: Actor, id: string): Promise<FileAsset> {
  const file = await selectFiles(db)
    .where('files.id', '=', id)
    .where(isHomeVisibleTo(actor, 'files'))
    .executeTakeFirst();
  if (!file) throw notFound('file');
  return file;
}

export async function visibleFilesAmong(db: Db, actor: Actor, ids: string[]): Promise<string[]> {
  const files = db.selectFrom('files').select('files.id').where('files.id', 'in', ids);
  return (await files.where(isHomeVisibleTo(actor, 'files')).execute()).map(({ id }) => id);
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
