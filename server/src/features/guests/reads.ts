// All that a guest may read. What their link leaves out is left out here, so no page or calendar can show it.
import type { Assignment } from '@crew/core/crew/schemas';
import { isFor } from '@crew/core/details/audience';
import { detailsOn, isBlank } from '@crew/core/details/day';
import type { Detail } from '@crew/core/details/schemas';
import { withoutPhones } from '@crew/core/details/text';
import type { FileAsset } from '@crew/core/files/schemas';
import type { StagePlot } from '@crew/core/plots/schemas';
import { notFound } from '@crew/core/refusal';
import { stageKey } from '@crew/core/schedule/items';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { DayLabel } from '@crew/core/shows/schemas';
import { addMinutes } from '@crew/core/time/instants';
import type { Home } from '@crew/core/tours/homes';
import { inDayOrder } from '@crew/core/tours/itinerary';
import type { Venue } from '@crew/core/venues/schemas';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { dayLabel } from '../../access/day-labels';
import { isOnDay } from '../../access/homes';
import type { ShowRow } from '../../access/shows';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';
import { selectPlacedShows, type PlacedShow } from '../calendar-feed/events';
import { listAssignments } from '../calls/queries';
import { readOwnDetails, readStays } from '../details/queries';
import { isPlotOfDay, plotOf } from '../plots/queries';
import { readItemsByDay } from '../schedule/rows';
import { isDayOf, type Guest } from './guest';

const DAY_COLUMNS = [
  'id',
  'tourId',
  'venueId',
  'date',
  'timezone',
  'status',
  'overAt',
  'scheduleRevision',
] as const;

export type GuestDay = Pick<ShowRow, (typeof DAY_COLUMNS)[number]> & DayLabel;
export type GuestCall = Assignment & { earlierTime: string | undefined };
export type Chosen = 'files' | 'plots';

/** A number is a number wherever it was typed. */
function shown<Text extends string | null | undefined>(guest: Guest, text: Text, label = ''): Text | string {
  return text && !guest.phones ? withoutPhones({ label, text }) : text;
}

export async function readDays(db: Db, guest: Guest): Promise<GuestDay[]> {
  const days = db.selectFrom('shows').where(isDayOf(guest));
  return inDayOrder(await days.select(DAY_COLUMNS).select(dayLabel).execute());
}

export async function readPlacedDays(db: Db, guest: Guest): Promise<PlacedShow[]> {
  const days = await selectPlacedShows(db).where(isDayOf(guest)).orderBy('shows.date').execute();
  return guest.sections.includes('venue') ? days : days.map((day) => ({ ...day, addressText: null }));
}

export async function readTourName(db: Db, tourId: string | null | undefined): Promise<string | undefined> {
  if (!tourId) return undefined;
  return (await db.selectFrom('tours').select('name').where('id', '=', tourId).executeTakeFirst())?.name;
}

export async function readSchedules(db: Db, guest: Guest, showIds: string[]): Promise<ScheduleItem[]> {
  if (!guest.sections.includes('schedule')) return [];
  return [...(await readItemsByDay(db, showIds)).values()]
    .flat()
    .filter((item) => !guest.stage || stageKey(item) === stageKey(guest))
    .map((item) => ({
      ...item,
      label: shown(guest, item.label),
      note: shown(guest, item.note),
      from: shown(guest, item.from),
      to: shown(guest, item.to),
    }));
}

/** Those that last moved after `since` say where from. */
export async function readCalls(db: Db, guest: Guest, day: GuestDay, since: string): Promise<GuestCall[]> {
  if (!guest.sections.includes('calls')) return [];
  const moved = await db
    .selectFrom('assignments')
    .select(['id', 'callTime', 'movedMinutes'])
    .where('showId', '=', day.id)
    .where('movedAt', '>=', since)
    .where('movedMinutes', '!=', 0)
    .execute();
  const earlier = new Map(
    moved.map(({ id, callTime, movedMinutes }) => [
      id,
      callTime ? addMinutes(callTime, -movedMinutes) : undefined,
    ]),
  );
  return (await listAssignments(db, day.id)).map((call) => ({
    ...call,
    earlierTime: earlier.get(call.id),
    // Someone who has not joined yet may go by their mail address.
    displayName:
      !call.pass && call.displayName.includes('@') ? 'Crew member' : shown(guest, call.displayName),
    role: shown(guest, call.role),
    phone: guest.phones ? call.phone : null,
  }));
}

export async function readDetails(db: Db, guest: Guest, day: GuestDay): Promise<Detail[]> {
  if (!guest.sections.includes('details')) return [];
  const own = await readOwnDetails(db, day.id);
  const stays = await readStays(db, day.tourId ? [day.tourId] : []);
  return detailsOn(day.date, own, stays)
    .filter((detail) => !isBlank(detail) && isFor('guests', detail))
    .map((detail) => ({
      ...detail,
      label: shown(guest, detail.label),
      text: shown(guest, detail.text, detail.label),
    }));
}

export async function readVenue(db: Db, guest: Guest, { venueId }: GuestDay): Promise<Venue | undefined> {
  if (!guest.sections.includes('venue') || !venueId) return undefined;
  const venue = await db.selectFrom('venues').selectAll().where('id', '=', venueId).executeTakeFirstOrThrow();
  return {
    ...venue,
    contacts: guest.phones ? venue.contacts : null,
    loadingInfo: shown(guest, venue.loadingInfo),
    powerInfo: shown(guest, venue.powerInfo),
  };
}

/** Those of `ids` that are still on one of a link's days, or on its tour. */
export function selectChosen(
  db: Db,
  table: Chosen,
  home: Home,
  ids: string[],
): SelectQueryBuilder<Tables, Chosen, { id: string }> {
  const days = db.selectFrom('shows').where(isDayOf(home));
  return db
    .selectFrom(table)
    .select('id')
    .where(ids.length > 0 ? sql<SqlBool>`id in (${sql.join(ids)})` : sql.lit(false))
    .where((eb) =>
      eb.or([
        eb('showId', 'in', days.select('shows.id')),
        eb('tourId', 'in', days.select('shows.tourId')),
        ...(home.tourId ? [eb('tourId', '=', home.tourId)] : []),
      ]),
    );
}

function selectFiles(db: Db, guest: Guest): SelectQueryBuilder<Tables, 'files', Tables['files']> {
  const ids = selectChosen(db, 'files', guest, guest.fileIds);
  return db.selectFrom('files').selectAll().where('id', 'in', ids).where('status', '=', 'ready');
}

/** A day's own copy of a chosen plot goes with it, or the venue would be sent the wrong one. */
function selectPlots(db: Db, guest: Guest): SelectQueryBuilder<Tables, 'plots', Tables['plots']> {
  const ids = selectChosen(db, 'plots', guest, guest.plotIds);
  const days = db.selectFrom('shows').select('shows.id').where(isDayOf(guest));
  return db
    .selectFrom('plots')
    .selectAll()
    .where((eb) => eb('id', 'in', ids).or(eb('showId', 'in', days).and('replacesId', 'in', ids)));
}

export async function readFiles(db: Db, guest: Guest, day: GuestDay): Promise<Tables['files'][]> {
  if (guest.fileIds.length === 0) return [];
  return selectFiles(db, guest).where(isOnDay(day, 'files')).orderBy('uploadedAt').orderBy('id').execute();
}

export async function readPlots(db: Db, guest: Guest, day: GuestDay): Promise<Tables['plots'][]> {
  if (guest.plotIds.length === 0) return [];
  return selectPlots(db, guest).where(isPlotOfDay(day)).orderBy('createdAt').orderBy('id').execute();
}

export async function requireFile(db: Db, guest: Guest, id: string): Promise<FileAsset> {
  const file = selectFiles(db, guest).where('id', '=', id);
  return { ...(await file.executeTakeFirstOrThrow(() => notFound('file'))), uploaderName: '' };
}

export async function requirePlot(db: Db, guest: Guest, id: string): Promise<StagePlot> {
  const row = selectPlots(db, guest).where('id', '=', id);
  const plot = plotOf(await row.executeTakeFirstOrThrow(() => notFound('plot')));
  const withNote = <Noted extends { note: string }>(line: Noted): Noted => ({
    ...line,
    note: shown(guest, line.note),
  });
  return {
    ...plot,
    contact: shown(guest, plot.contact),
    inputs: plot.inputs.map(withNote),
    mixes: plot.mixes.map(withNote),
  };
}
