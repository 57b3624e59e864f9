import { setImmediate } from 'node:timers/promises';
import { invalid, notFound } from '@crew/core/refusal';
import { SHOW_BATCH_LIMIT, WRITE_BATCH_LIMIT } from '@crew/core/tours/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isVisibleTo, type ShowRow } from '../../access/shows';
import { openSchedule, type OpenSchedule } from '../schedule/change';
import { lockShows, type Work } from '../shows/lock';

/** Locks the shows that one request works on, and refuses if any is missing. */
export async function lockChosenShows(
  { tx, actor }: Work,
  ids: string[],
  ...conditions: Expression<SqlBool>[]
): Promise<ShowRow[]> {
  const shows = await lockShows(tx, isVisibleTo(actor), sql`shows.id in (${sql.join(ids)})`, ...conditions);
  if (shows.length < new Set(ids).size) throw notFound('show');
  return shows;
}

/** Works through shows in the order they were locked, and lets the process breathe between them. */
export async function forEachSchedule(
  work: Work,
  shows: ShowRow[],
  writesPerShow: number,
  change: (open: OpenSchedule) => Promise<void>,
): Promise<void> {
  const most = Math.min(SHOW_BATCH_LIMIT, Math.floor(WRITE_BATCH_LIMIT / writesPerShow));
  if (shows.length > most) throw invalid(`That is too much for one go. Choose at most ${most} shows`);
  for (const show of shows) {
    await change(await openSchedule({ ...work, show }));
    await setImmediate();
  }
}
