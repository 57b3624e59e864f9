import { isManager } from '@crew/core/members/roles';
import type { Subject } from '@crew/core/changes';
import type { FileAsset } from '@crew/core/files/schemas';
import { SHOW_IDS_LIMIT, type Show } from '@crew/core/shows/schemas';
import { describeDayThread } from '@crew/core/talkback/description';
import { addDays, HOUR_MS } from '@crew/core/time/dates';
import { dateIn, deviceZone } from '@crew/core/time/zones';
import { focusManager, hashKey, onlineManager, type QueryKey } from '@tanstack/react-query';
import { remindOfCalls } from '@/lib/device/reminders';
import { getMe } from '@/lib/session';
import { crewQuery, dutiesQuery } from '@/lib/subjects/crew';
import { detailsQuery, tourDetailsQuery } from '@/lib/subjects/details';
import { filesQuery } from '@/lib/subjects/files';
import { fetchFilesAhead, type FilesAhead } from '@/lib/subjects/files/ahead';
import { dropLostCopies } from '@/lib/subjects/files/copies';
import { plotsQuery } from '@/lib/subjects/plots';
import { scheduleQuery, unseenChangesQuery } from '@/lib/subjects/schedule/queries';
import { heldShows, keepShow, showListQuery, showQuery, tourShowsQuery } from '@/lib/subjects/shows';
import { COPY_SUBJECT } from '@/lib/subjects/talkback/live-thread';
import { inboxQuery, threadPeopleQuery, owedQuery } from '@/lib/subjects/talkback/queries';
import { fetchThreadsAhead, prefetchThread } from '@/lib/subjects/talkback/ahead';
import { myThreadsQuery } from '@/lib/subjects/talkback/groups';
import {
  overtimeOutlookQuery,
  recentDaysQuery,
  timeEntriesQuery,
  workedShowsQuery,
} from '@/lib/subjects/timesheets/queries';
import { tourOverviewQuery } from '@/lib/subjects/tours';
import { venueNotesQuery, venueQuery, venuesQuery } from '@/lib/subjects/venues';
import { fetchAll, itemsOf } from '@/lib/sync/api';
import { isOnline, noteBehind, noteCaughtUp, useConnection } from '@/lib/sync/connection';
import { BY_THE_CLOCK, prefetch, prefetchPaged, untilChanged } from '@/lib/sync/prefetch';
import { forgetShow, heldShowIds, queryClient } from '@/lib/sync/queries';
import { onRefetch, refetchWhere } from '@/lib/sync/queries/changes';
import { declareQuery } from '@/lib/sync/queries/declaration';
import { restartSharedReads, shareReadsOnlyWhile } from '@/lib/sync/shared-reads';
import { getSocket, isFirstSync, isFollowingChanges } from '@/lib/sync/socket';

const DAYS_AHEAD = 14;
/** Yesterday, today and tomorrow come before all else. */
const NEAREST_DAYS = 3;
/** Their call leaves this long before that of the other days, which need not wait for its answer. */
const HEAD_START_MS = 150;
/** Lets the screen that is open ask first, and a burst of changes end. */
const SETTLE_MS = 1_000;
/** The socket says what has changed, so it gets this long before copies are judged by their age. */
const SOCKET_WAIT_MS = 3_000;

const keyOfCheck = (name: string): QueryKey => ['shows', { name }];

/** A query only so that it is asked again exactly when the shows, or those other subjects, have changed. */
function whenShowsChange<Data>(
  name: string,
  queryFn: () => Promise<Data>,
  { others = [], staleTime }: { others?: Subject[]; staleTime?: number } = {},
): Promise<Data> {
  const declared = declareQuery(keyOfCheck(name), { subjects: ['shows', 'me', ...others], version: 1 });
  return queryClient.fetchQuery({ ...declared, queryFn, staleTime: staleTime ?? untilChanged(declared) });
}

/** Those that the server no longer has, or no longer lets me see. */
async function lostAmong(route: 'GET /me/show-ids' | 'GET /me/file-ids', held: string[]): Promise<string[]> {
  const visible = new Set<string>();
  for (let start = 0; start < held.length; start += SHOW_IDS_LIMIT) {
    const among = held.slice(start, start + SHOW_IDS_LIMIT).join();
    for (const id of await fetchAll(route, { query: { among } })) visible.add(id);
  }
  return held.filter((id) => !visible.has(id));
}

const forgetLostFiles = (): Promise<null> => dropLostCopies((ids) => lostAmong('GET /me/file-ids', ids));

async function forgetHiddenShows(): Promise<null> {
  for (const id of await lostAmong('GET /me/show-ids', heldShowIds())) {
    forgetShow(id);
    // A screen that has it open asks again, and is told why not. The lists that went with it are fetched afresh.
    void refetchWhere(({ queryHash }) => queryHash === hashKey(showQuery(id).queryKey));
  }
  return null;
}

function comingDates(): { from: string; to: string } {
  const today = dateIn(Date.now(), deviceZone());
  // A day more at each end, for a show in another zone and for last night's load out.
  return { from: addDays(today, -1), to: addDays(today, DAYS_AHEAD + 1) };
}

async function listComingShows(): Promise<Show[]> {
  const shows = await fetchAll('GET /shows', { query: { mine: true, allDays: true, ...comingDates() } });
  return shows.map(keepShow);
}

async function fetchShow(show: Show, staleTime?: number): Promise<void> {
  // Tomorrow too, since the signal may be gone from the night before.
  const mayPushSoon =
    isManager(getMe().member.role) && show.date <= addDays(dateIn(Date.now(), show.timezone), 1);
  await Promise.all([
    prefetch(scheduleQuery(show.id), staleTime),
    prefetch(unseenChangesQuery(show.id), staleTime),
    prefetch(crewQuery(show.id), staleTime),
    mayPushSoon && prefetch(dutiesQuery(show.id), staleTime),
    mayPushSoon && prefetch(overtimeOutlookQuery(show.id), staleTime),
    prefetchThread(describeDayThread(show), staleTime),
    prefetch(threadPeopleQuery(describeDayThread(show)), staleTime),
    show.venueId && prefetch(venueQuery(show.venueId), staleTime),
    prefetchPaged(filesQuery(show.id), staleTime),
    prefetchPaged(plotsQuery(show.id), staleTime),
    show.venueId && prefetchPaged(venueNotesQuery(show.venueId), staleTime),
  ]);
}

/** A manager's tour, so that it opens offline. It is long, so a copy of under an hour is kept even when stale. */
async function fetchTour(tourId: string): Promise<void> {
  const overview = tourOverviewQuery(tourId);
  if (Date.now() - (queryClient.getQueryState(overview.queryKey)?.dataUpdatedAt ?? 0) < HOUR_MS) return;
  await Promise.all([
    prefetch(tourShowsQuery(tourId)),
    prefetch(tourDetailsQuery(tourId)),
    prefetch(overview),
  ]);
}

/** A thread kept from outside the window may hold a message that has since been deleted. */
function showsWithKeptThreads(): Show[] {
  const copies = queryClient.getQueryCache().findAll({ queryKey: [COPY_SUBJECT] });
  const showIds = new Set(copies.map(({ meta }) => meta?.showId));
  return heldShows().filter(({ id }) => showIds.has(id));
}

const listedFiles = ({ id }: Show): FileAsset[] => itemsOf(queryClient.getQueryData(filesQuery(id).queryKey));

/** Every day's details too, since one read has them all. */
function fetchNearestOf(coming: Show[]): Promise<unknown> {
  return Promise.all([
    ...coming.slice(0, NEAREST_DAYS).map((show) => fetchShow(show)),
    ...coming.map(({ id }) => prefetch(detailsQuery(id))),
  ]);
}

/** Two calls, or none if nothing is stale. The nearest days go first, in case the signal is lost. */
async function fetchDays(coming: Show[], wanted: () => boolean): Promise<void> {
  const nearest = fetchNearestOf(coming);
  await Promise.race([nearest, new Promise((resolve) => setTimeout(resolve, HEAD_START_MS))]);
  if (!wanted()) return;
  await Promise.all([
    nearest,
    ...coming.slice(NEAREST_DAYS).map((show) => fetchShow(show)),
    prefetch(workedShowsQuery()),
    prefetch(recentDaysQuery(), BY_THE_CLOCK),
    prefetchPaged(venuesQuery()),
    prefetchPaged(timeEntriesQuery({ mine: true })),
    ...showsWithKeptThreads().map((show) => prefetchThread(describeDayThread(show))),
  ]);
}

/** Starts on the days that are probably coming, without waiting for their list. */
async function fetchLikelyDays(wanted: () => boolean): Promise<unknown> {
  const earlier = queryClient.getQueryData<Show[]>(keyOfCheck('coming'));
  if (earlier) return fetchNearestOf(earlier);
  if (isManager(getMe().member.role)) return;
  // The first screen has asked for this list already, and for crew it has only their own days.
  const upcoming = showListQuery('upcoming');
  await prefetchPaged(upcoming, BY_THE_CLOCK);
  const { to } = comingDates();
  const listed = itemsOf<Show>(queryClient.getQueryData(upcoming.queryKey));
  return fetchDays(
    listed.filter(({ date }) => date <= to),
    wanted,
  );
}

async function fetchAhead(wanted: () => boolean, files: FilesAhead): Promise<void> {
  // The schedules do not wait for it. If it fails it stays stale, and is asked again.
  whenShowsChange('lost-files', forgetLostFiles, { others: ['files', 'threads'] }).catch(() => undefined);
  const likely = fetchLikelyDays(wanted).catch(() => undefined);
  const [coming] = await Promise.all([
    whenShowsChange('coming', listComingShows, { staleTime: BY_THE_CLOCK }),
    whenShowsChange('hidden', forgetHiddenShows),
    prefetchPaged(showListQuery('upcoming'), BY_THE_CLOCK),
    prefetch(myThreadsQuery, BY_THE_CLOCK),
    prefetch(owedQuery, BY_THE_CLOCK),
    prefetchPaged(inboxQuery),
  ]);
  if (!wanted()) return;
  void remindOfCalls(coming);
  await Promise.all([likely, fetchDays(coming, wanted), fetchThreadsAhead()]);
  for (const tourId of new Set(coming.map((show) => show.tourId))) {
    if (tourId && isManager(getMe().member.role) && wanted()) await fetchTour(tourId);
  }
  if (wanted()) files.want(coming.flatMap(listedFiles));
}

/** For the moments that a phone gives a closed app: my calls first, then the nearest days. */
export async function fetchNearest(): Promise<void> {
  const coming = await listComingShows();
  await remindOfCalls(coming);
  for (const show of coming.slice(0, NEAREST_DAYS)) {
    // No socket has said what changed meanwhile.
    if (isOnline()) await fetchShow(show, 0);
  }
}

/** Keeps the device's copy of my coming shows current, opened or not. Returns a function that stops. */
export function keepFetchingAhead(): () => void {
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve();
  let unfinished = 0;
  /** False from losing the signal or the socket until the next run that has both. */
  let isCaughtUp = false;
  const files = fetchFilesAhead();
  const socket = getSocket();
  const wanted = (): boolean => !stopped && isOnline();

  async function run(): Promise<void> {
    timer = undefined;
    isCaughtUp = isFollowingChanges();
    unfinished += 1;
    try {
      if (wanted()) await fetchAhead(wanted, files);
      if (wanted() && isCaughtUp) noteCaughtUp();
    } catch {
      // Whatever failed is still stale, so the next change or reconnection asks for it again.
    }
    unfinished -= 1;
  }

  function runIn(delayMs: number): void {
    timer ??= setTimeout(() => (running = running.then(run)), delayMs);
  }
  const runSoon = (): void => runIn(SETTLE_MS);

  function runNow(): void {
    clearTimeout(timer);
    timer = undefined;
    runIn(0);
  }

  function fallBehind(): void {
    isCaughtUp = false;
    noteBehind();
    restartSharedReads();
  }

  const runUnlessConnecting = (): void => runIn(socket.connected ? SETTLE_MS : SOCKET_WAIT_MS);

  runUnlessConnecting();
  void isFirstSync().then((isFirst) => isFirst && runNow());
  socket.on('missed', runNow).on('disconnect', fallBehind);
  const hourly = setInterval(runSoon, HOUR_MS);
  const stops = [
    shareReadsOnlyWhile(() => !isCaughtUp || unfinished > 0),
    focusManager.subscribe(runUnlessConnecting),
    onlineManager.subscribe(runUnlessConnecting),
    useConnection.subscribe(({ online }) => (isCaughtUp &&= online)),
    onRefetch(runSoon),
    files.stop,
  ];
  return () => {
    stopped = true;
    clearTimeout(timer);
    clearInterval(hourly);
    socket.off('missed', runNow).off('disconnect', fallBehind);
    stops.forEach((stop) => stop());
  };
}
