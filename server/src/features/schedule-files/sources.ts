import { readFile as readFromDisk } from 'node:fs/promises';
import { join } from 'node:path';
import { invalid, Refusal } from '@crew/core/refusal';
import { SCHEDULE_FILE_BYTE_LIMIT, SCHEDULE_FILE_TOO_LARGE } from '@crew/core/schedule-files/schemas';
import type { Actor } from '../../access/actor';
import { requireShow } from '../../access/shows';
import type { Context } from '../../context';
import { readFile } from '../files/queries';
import type { DateSpan } from './calendar';

export async function readStoredFile({ store, folder }: Context, actor: Actor, id: string): Promise<Buffer> {
  const { status, sizeBytes, storageKey } = await readFile(store.db, actor, id);
  if (status !== 'ready') throw invalid('That file has not finished uploading');
  if (sizeBytes > SCHEDULE_FILE_BYTE_LIMIT) throw new Refusal(413, SCHEDULE_FILE_TOO_LARGE);
  return readFromDisk(join(folder.files, storageKey));
}

/** The dates that a file opened on this show can fill: its tour's, or its own alone. */
export async function spanOfTour({ store }: Context, actor: Actor, id: string): Promise<DateSpan> {
  const { date, tourId } = await requireShow(store.db, actor, { id });
  if (!tourId) return { from: date, until: date };
  return store.db
    .selectFrom('shows')
    .select((eb) => [eb.fn.min<string>('date').as('from'), eb.fn.max<string>('date').as('until')])
    .where('tourId', '=', tourId)
    .executeTakeFirstOrThrow();
}
