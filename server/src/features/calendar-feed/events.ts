import { groupedBy } from '@crew/core/grouped-by';
import { CALL_REMINDER_MINUTES } from '@crew/core/reach/reminders';
import { notFound } from '@crew/core/refusal';
import { eventEnd, eventNotes, eventPlace, eventTitle, type EventItem } from '@crew/core/schedule/calendar';
import { FEED_PAST_DAYS, FEED_SHOW_LIMIT } from '@crew/core/schedule/schemas';
import { nameOfDay } from '@crew/core/shows/names';
import type { DayLabel } from '@crew/core/shows/schemas';
import { later } from '@crew/core/time/instants';
import { ICalAlarmType, ICalEventStatus, type ICalEventData } from 'ical-generator';
import type { SelectQueryBuilder } from 'kysely';
import type { Viewer } from '../../access/actor';
import { dayLabel } from '../../access/day-labels';
import { readOrganisation } from '../../access/members';
import { isListed } from '../../access/show-lists';
import { isVisibleTo, type ShowRow } from '../../access/shows';
import { inTurns } from '../../in-turns';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';
import { isOverAfter } from '../shows/queries';
import type { CalendarContents } from './text';

const REFRESH_SECONDS = 15 * 60;
const SHOWS_A_TURN = 10;
/** The trigger is in seconds before the start. */
const CALL_ALARM = { type: ICalAlarmType.display, trigger: CALL_REMINDER_MINUTES * 60 };

export type PlacedShow = Pick<ShowRow, 'id' | 'date' | 'timezone' | 'status' | 'version'> &
  DayLabel & { addressText: string | null };

interface Entry extends EventItem {
  id: string;
  version: number;
  label: string;
  tbc?: number | boolean;
  isMyCall?: true;
}

type ReadEntries = (showIds: string[]) => Promise<(Entry & { showId: string })[]>;

export function selectPlacedShows(db: Db): SelectQueryBuilder<Tables, 'shows', PlacedShow> {
  return db
    .selectFrom('shows')
    .select(['shows.id', 'shows.date', 'shows.timezone', 'shows.status', 'shows.version', ...dayLabel])
    .select((eb) =>
      eb
        .selectFrom('venues')
        .select('addressText')
        .whereRef('venues.id', '=', 'shows.venueId')
        .as('addressText'),
    );
}

function statusOf(show: PlacedShow, entry: Entry): ICalEventStatus {
  if (show.status === 'cancelled') return ICalEventStatus.CANCELLED;
  return show.status === 'draft' || entry.tbc ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED;
}

/** In UTC, which every calendar reads the same way. */
function eventOf(show: PlacedShow, entry: Entry, now: Date): ICalEventData {
  return {
    id: `${entry.id}@crew-manager`,
    sequence: show.version + entry.version,
    stamp: now,
    start: new Date(entry.startsAt),
    end: new Date(eventEnd(entry)),
    summary: eventTitle(entry.label, Boolean(entry.tbc), show.status),
    location: eventPlace(entry, show),
    description: eventNotes(entry, show, 12) || null,
    status: statusOf(show, entry),
    alarms: entry.isMyCall && show.status !== 'cancelled' ? [CALL_ALARM] : [],
  };
}

/** A travel day, day off or work day that has no times yet still takes its date. */
function wholeDayEvents(day: PlacedShow, now: Date): ICalEventData[] {
  if (day.kind === 'show') return [];
  const entry = { id: day.id, version: 0, label: nameOfDay(day), startsAt: day.date };
  const event = eventOf(day, entry, now);
  return [{ ...event, location: event.location || day.city, allDay: true, end: null }];
}

/** The member's calls and the schedules of their shows. */
export async function readFeed(db: Db, viewer: Viewer, now: Date): Promise<CalendarContents> {
  const shows = await selectPlacedShows(db)
    .where(await isListed(db, viewer, 'mine'))
    .where(isOverAfter(viewer.orgId, later(now, { days: -FEED_PAST_DAYS })))
    .orderBy('shows.date')
    .limit(FEED_SHOW_LIMIT)
    .execute();
  const { name } = await readOrganisation(db, viewer.orgId);
  return feedOf(name, shows, (showIds) => readEntries(db, viewer, showIds), now);
}

/** A calendar to subscribe to. Its entries are read a few days at a time, while it is being sent. */
export function feedOf(name: string, shows: PlacedShow[], read: ReadEntries, now: Date): CalendarContents {
  return { name, ttl: REFRESH_SECONDS, events: readEvents(shows, read, now) };
}

async function* readEvents(
  shows: PlacedShow[],
  read: ReadEntries,
  now: Date,
): AsyncGenerator<ICalEventData[]> {
  for await (const some of inTurns(shows, SHOWS_A_TURN)) {
    const entries = await read(some.map(({ id }) => id));
    const byShow = groupedBy(entries, ({ showId }) => showId);
    yield some.flatMap(
      (show) => byShow.get(show.id)?.map((entry) => eventOf(show, entry, now)) ?? wholeDayEvents(show, now),
    );
  }
}

async function readEntries(
  db: Db,
  viewer: Viewer,
  showIds: string[],
): Promise<(Entry & { showId: string })[]> {
  const calls = await db
    .selectFrom('assignments')
    .selectAll()
    .where('memberId', '=', viewer.memberId)
    .where('showId', 'in', showIds)
    .where('callTime', 'is not', null)
    .$narrowType<{ callTime: string }>()
    .execute();
  const items = await db
    .selectFrom('scheduleItems')
    .selectAll()
    .where('showId', 'in', showIds)
    .orderBy('startsAt')
    .execute();
  return [
    ...calls.map((call) => ({
      ...call,
      label: `Call: ${call.role}`,
      startsAt: call.callTime,
      isMyCall: true as const,
    })),
    ...items,
  ];
}

/** One item, under the UID that it has in the feed. */
export async function readItemEvent(
  db: Db,
  viewer: Viewer,
  id: string,
  now: Date,
): Promise<{ label: string; event: ICalEventData }> {
  const item = await db.selectFrom('scheduleItems').selectAll().where('id', '=', id).executeTakeFirst();
  const show =
    item &&
    (await selectPlacedShows(db)
      .where('shows.id', '=', item.showId)
      .where(isVisibleTo(viewer))
      .executeTakeFirst());
  if (!item || !show) throw notFound('schedule item');
  return {
    label: item.label,
    event: eventOf(show, item, now),
  };
}
