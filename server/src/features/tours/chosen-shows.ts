import { invalid, notFound } from '@crew/core/refusal';
import { SHOW_BATCH_LIMIT, WRITE_BATCH_LIMIT } from '@crew/core/tours/schemas';
import type { Actor } from '../../access/actor';
import { isVisibleTo } from '../../access/shows';
import { checkedAfter } from '../../store/plans';
import type { Db } from '../../store/store';

/** `showIds` may name days of any kind. Without it, every show of the tour that is not cancelled. */
type Choice = { showIds: string[]; tourId?: string } | { showIds?: string[]; tourId: string };

/** The shows that one request works on, by date. It refuses if any is missing, or if they are too many. */
export async function chosenShowIds(
  db: Db,
  actor: Actor,
  { showIds, tourId }: Choice,
  writesPerShow: number,
): Promise<string[]> {
  let chosen = db
    .selectFrom('shows')
    .select('id')
    .where(checkedAfter(isVisibleTo(actor)));
  chosen = showIds
    ? chosen.where('id', 'in', showIds)
    : chosen.where('kind', '=', 'show').where('status', '!=', 'cancelled');
  if (tourId) chosen = chosen.where('tourId', '=', tourId);
  const shows = await chosen.orderBy('date').execute();
  if (shows.length < new Set(showIds).size) throw notFound('show');

  const most = Math.min(SHOW_BATCH_LIMIT, Math.floor(WRITE_BATCH_LIMIT / writesPerShow));
  if (shows.length > most) throw invalid(`That is too much for one go. Choose at most ${most} shows`);
  return shows.map(({ id }) => id);
}
