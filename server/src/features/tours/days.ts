import { refuseOverwriting } from '@crew/core/edits';
import { notFound } from '@crew/core/refusal';
import { TimeSettler } from '@crew/core/time/settle';
import {
  TOUR_DAY_FIELDS,
  tourDaySchema,
  type NewTourDayInput,
  type TourDay,
  type TourDayPatch,
} from '@crew/core/tours/schemas';
import { sql } from 'kysely';
import type { MemberWrite } from '../../access/checked-write';
import { lockShow, lockShows, type LockedShow } from '../../access/show-locks';
import { publishToOrganisation } from '../../realtime/publish';
import { createOnce } from '../../store/once';
import { requireRoom } from '../../store/record-limits';
import { deleteShow, insertShow, recordsKeeping, reviseShow } from '../shows/service';
import { fitTourAround } from '../shows/tour-span';
import { saveNote } from './day-note';
import { readTourDay } from './queries';

// A tour's days that are not shows, as `/tour-days` presents them. They are rows of `shows` like any other.

export async function lockTourDay(write: MemberWrite, id: string): Promise<LockedShow> {
  const locked = await lockShow(write, id, 'day');
  if (locked.show.kind === 'show' || !locked.show.tourId) throw notFound('day');
  return locked;
}

export function addTourDay(write: MemberWrite, tourId: string, input: NewTourDayInput): Promise<TourDay> {
  const { tx, actor } = write;
  const read = (id: string): Promise<TourDay> => readTourDay(tx.db, actor, id);
  return createOnce(tx, actor, 'shows', input, {
    async create(id, { note, ...day }) {
      await fitTourAround(tx, actor, tourId, [day.date]);
      await requireRoom(tx, 'tourDays', { tourId });
      const locked = await insertShow(write, id, { ...day, tourId, status: 'confirmed' });
      if (note) await saveNote(locked, note);
      return read(id);
    },
    read,
    correct: async (id, patch) => changeTourDay(await lockTourDay(write, id), patch),
  });
}

export async function changeTourDay(locked: LockedShow, patch: TourDayPatch): Promise<TourDay> {
  const { tx, actor, show } = locked;
  refuseOverwriting(TOUR_DAY_FIELDS, tourDaySchema.parse(await readTourDay(tx.db, actor, show.id)), patch);
  const settler = new TimeSettler(patch.settled);
  await reviseShow(locked, patch, settler);
  settler.refuseUnsettled();
  if (patch.note !== undefined) await saveNote(locked, patch.note);
  publishToOrganisation(tx, actor, ['tours']);
  return readTourDay(tx.db, actor, show.id);
}

/** A day with hours, files or messages stays, as a show does. */
export async function deleteUnusedDays(write: MemberWrite, tourId: string): Promise<void> {
  for (const show of await lockShows(write.tx, sql`"tourId" = ${tourId} and kind != 'show'`)) {
    const locked = { ...write, show };
    if ((await recordsKeeping(locked)).length === 0) await deleteShow(locked);
  }
}
