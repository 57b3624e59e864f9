import type { Detail } from '@crew/core/details/schemas';
import { GUEST_LINK_DAYS } from '@crew/core/guests/schemas';
import type { ScheduleItem, UnseenChanges } from '@crew/core/schedule/schemas';
import { netChanges } from '@crew/core/schedule/unseen';
import { isUpcoming } from '@crew/core/shows/over';
import { daysAtHand, todayAndNext } from '@crew/core/shows/today';
import { later } from '@crew/core/time/instants';
import type { Venue } from '@crew/core/venues/schemas';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';
import { revisionsAfter } from '../schedule/history';
import type { Guest } from './guest';
import {
  readCalls,
  readDays,
  readDetails,
  readFiles,
  readPlots,
  readSchedules,
  readTourName,
  readVenue,
  type GuestCall,
  type GuestDay,
} from './reads';

const REVISIONS_COMPARED = 200;

type Moves = Pick<UnseenChanges, 'showMovedFrom' | 'changes'>;

export interface DayView {
  show: GuestDay;
  items: ScheduleItem[];
  moves: Moves;
  calls: GuestCall[];
  details: Detail[];
  venue: Venue | undefined;
  files: Tables['files'][];
  plots: Tables['plots'][];
}

export interface GuestView {
  tourName: string | undefined;
  days: GuestDay[];
  /** Undefined for a tour that has no days yet. */
  day: DayView | undefined;
}

/** The day that the app would open on, or else the next, or else the last. */
async function currentDay(db: Db, guest: Guest, days: GuestDay[], now: Date): Promise<GuestDay | undefined> {
  if (days.length < 2) return days[0];
  const uncalled = days.map((day) => ({ ...day, myCallTime: null, following: false }));
  const atHand = daysAtHand(uncalled, now, false);
  const ids = atHand.map(({ id }) => id);
  const items = await readSchedules(db, guest, ids);
  const plans = atHand.map((day) => ({
    day,
    items: guest.sections.includes('schedule') ? items.filter(({ showId }) => showId === day.id) : undefined,
  }));
  const coming = days.filter((day) => isUpcoming(day, now));
  return (
    todayAndNext(plans, now).today?.day ??
    coming.find(({ status }) => status !== 'cancelled') ??
    coming[0] ??
    days.at(-1)
  );
}

/** What has moved is marked from when the link was made, for a week. */
function markedSince({ createdAt }: Guest, now: Date): string {
  const weekAgo = later(now, { days: -GUEST_LINK_DAYS });
  return createdAt > weekAgo ? createdAt : weekAgo;
}

/** An item that was added since can have moved too. */
async function readMoves(db: Db, day: GuestDay, items: ScheduleItem[], since: string): Promise<Moves> {
  const first = await db
    .selectFrom('scheduleRevisions')
    .select('revision')
    .where('showId', '=', day.id)
    .where('revision', '>', day.scheduleRevision - REVISIONS_COMPARED)
    .where('createdAt', '>=', since)
    .orderBy('revision')
    .limit(1)
    .executeTakeFirst();
  const revisions = first ? await revisionsAfter(db, day.id, first.revision - 1) : [];
  const edits = revisions.map((revision) => ({
    ...revision,
    own: false,
    changes: revision.changes.filter(({ kind }) => kind === 'changed'),
  }));
  const { showMovedFrom, changes } = netChanges(edits, items, day);
  return { showMovedFrom, changes: changes.filter(({ kind }) => kind === 'moved') };
}

export async function readView(
  db: Db,
  guest: Guest,
  dayId: string | undefined,
  now: Date,
): Promise<GuestView> {
  const days = await readDays(db, guest);
  const show = days.find(({ id }) => id === dayId) ?? (await currentDay(db, guest, days, now));
  const tourName = await readTourName(db, guest.tourId ?? show?.tourId);
  if (!show) return { tourName, days, day: undefined };
  const items = await readSchedules(db, guest, [show.id]);
  const since = markedSince(guest, now);
  const day = {
    show,
    items,
    moves: await readMoves(db, show, items, since),
    calls: await readCalls(db, guest, show, since),
    details: await readDetails(db, guest, show),
    venue: await readVenue(db, guest, show),
    files: await readFiles(db, guest, show),
    plots: await readPlots(db, guest, show),
  };
  return { tourName, days, day };
}
