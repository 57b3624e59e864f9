import { notFound } from '@crew/core/refusal';
import { sql, type Expression, type SqlBool } from 'kysely';
import { lockedIn } from '../store/dialect';
import type { Tx } from '../store/store';
import type { MemberWrite } from './checked-write';
import { isVisibleTo, type ShowRow } from './shows';

/** A show whose schedule and crew nobody else can change until the commit. */
export interface LockedShow extends MemberWrite {
  show: ShowRow;
}

/**
 * Lock shows before their threads. They come in the order of their threads, which is the order in which
 * everything locks several, so two writes never wait on each other.
 */
export function lockShows(tx: Tx, ...conditions: Expression<SqlBool>[]): Promise<ShowRow[]> {
  return tx.db
    .selectFrom('shows')
    .selectAll()
    .where((eb) => eb.and(conditions))
    .orderBy('threadId')
    .$call(lockedIn(tx))
    .execute();
}

/** A show the actor can see, or a 404 that names `thing`. */
export async function lockShow(write: MemberWrite, id: string, thing: string = 'show'): Promise<LockedShow> {
  const [show] = await lockShows(write.tx, isVisibleTo(write.actor), sql`shows.id = ${id}`);
  if (!show) throw notFound(thing);
  return { ...write, show };
}

/** Locks the show that a record belongs to. Read the record itself afterwards: it may just have changed. */
export async function lockShowOf(
  write: MemberWrite,
  table: 'scheduleItems' | 'scheduleShifts' | 'assignments' | 'details' | 'dayPasses' | 'headcounts',
  id: string,
  thing: string,
): Promise<LockedShow> {
  const record = await write.tx.db.selectFrom(table).select('showId').where('id', '=', id).executeTakeFirst();
  if (!record) throw notFound(thing);
  return lockShow(write, record.showId, thing);
}
