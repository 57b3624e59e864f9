import { notFound } from '@crew/core/refusal';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Actor } from '../../access/actor';
import { isVisibleTo, type ShowRow } from '../../access/shows';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { lockedIn } from '../../store/dialect';
import type { Tx } from '../../store/store';
import type { Reach } from '../notifications/notify';

/** One member's write, under way. */
export interface Work {
  tx: Tx;
  reach: Reach;
  actor: Actor;
}

/** A show whose schedule and crew nobody else can change until the commit. */
export interface LockedShow extends Work {
  show: ShowRow;
}

export function writeAs<Result>(
  context: Context,
  actor: Actor,
  write: (work: Work) => Promise<Result>,
): Promise<Result> {
  return checkedWrite(context.store, actor, (tx) => write({ tx, reach: context, actor }));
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
export async function lockShow(work: Work, id: string, thing: string = 'show'): Promise<LockedShow> {
  const [show] = await lockShows(work.tx, isVisibleTo(work.actor), sql`shows.id = ${id}`);
  if (!show) throw notFound(thing);
  return { ...work, show };
}

/** Locks the show that a record belongs to. Read the record itself afterwards: it may just have changed. */
export async function lockShowOf(
  work: Work,
  table: 'scheduleItems' | 'scheduleShifts' | 'assignments',
  id: string,
  thing: string,
): Promise<LockedShow> {
  const record = await work.tx.db.selectFrom(table).select('showId').where('id', '=', id).executeTakeFirst();
  if (!record) throw notFound(thing);
  return lockShow(work, record.showId, thing);
}
