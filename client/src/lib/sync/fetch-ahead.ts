import { isManager } from '@crew/core/members/roles';
import type { Subject } from '@crew/core/changes';
import type { FileAsset } from '@crew/core/files/schemas';
import { SHOW_IDS_LIMIT, type Show } from '@crew/core/shows/schemas';
import { describeDayThread } from '@crew/core/talkback/description';
import { addDays, HOUR_MS } from '@crew/core/time/dates';
import { dateIn, deviceZone } from '@crew/core/time/zones';
import { focusManager, onlineManager, type FetchQueryOptions, type QueryKey } from '@tanstack/react-query';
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
import { fetchThreadsAhead } from '@/lib/subjects/talkback/ahead';
import { myThreadsQuery } from '@/lib/subjects/talkback/groups';
import { threadCopyQuery } from '@/lib/subjects/talkback/threads';
import {
  overtimeOutlookQuery,
  recentDaysQuery,
  timeEntriesQuery,
  workedShowsQuery,
} from '@/lib/subjects/timesheets/queries';
import { tourOverviewQuery } from '@/lib/subjects/tours';
import { venueNotesQuery, venueQuery, venuesQuery } from '@/lib/subjects/venues';
import { fetchAll, itemsOf } from '@/lib/sync/api';
import { isOnline } from '@/lib/sync/connection';
import { forgetShow, heldShowIds, queryClient } from '@/lib/sync/queries';
import { onRefetch } from '@/lib/sync/queries/changes';
import { declareQuery } from '@/lib/sync/queries/declaration';
import { restartSharedReads, shareReadsOnlyWhile } from '@/lib/sync/shared-reads';
import { getSocket } from '@/lib/sync/socket';

const DAYS_AHEAD = 14;
/** Yesterday, today and tomorrow come before all else. */
const NEAREST_DAYS = 3;
/** Lets the screen that is open ask first, and a burst of changes end. */
const SETTLE_MS = 1_000;
/** Connecting starts everything again, so the socket gets this long first. */
const SOCKET_WAIT_MS = 3_000;
/** A change marks its query stale whatever its age, so little else needs asking for again. */
const RARELY = { staleTime: HOUR_MS };

function prefetch<Data, Key extends QueryKey>(
  options: FetchQueryOptions<Data, Error, Data, Key>,
): Promise<void> {
  return queryClient.prefetchQuery({ ...options, ...RARELY });
}

const keyOfCheck = (name: string): QueryKey => ['shows', { name }];

/** A query only so that it is asked again exactly when the shows, or those other subjects, have changed. */
function whenShowsChange<Data>(
  name: string,
  queryFn: () => Promise<Data>,
  others: Subject[] = [],
): Promise<Data> {
  return queryClient.fetchQuery({
    ...declareQuery(keyOfCheck(name), { subjects: ['shows', 'me', ...others], version: null }),
    queryFn,
    ...RARELY,
  });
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
    // A screen that has it open asks again, and is told why not.
    void queryClient.invalidateQueries({ queryKey: showQuery(id).queryKey, exact: true });
  }
  return null;
}

async function listComingShows(): Promise<Show[]> {
  const today = dateIn(Date.now(), deviceZone());
  // A day more at each end, for a show in another zone and for last night's load out.
  const shows = await fetchAll('GET /shows', {
    query: {
      mine: true,
      allDays: true,
      from: addDays(today, -1),
      to: addDays(today, DAYS_AHEAD + 1),
    },
  });
  return shows.map(keepShow);
}

async function fetchShow(show: Show): Promise<void> {
  // Tomorrow too, since the signal may be gone from the night before.
  const mayPushSoon =
    isManager(getMe().member.role) && show.date <= addDays(dateIn(Date.now(), show.timezone), 1);
  await Promise.all([
    prefetch(scheduleQuery(show.id)),
    prefetch(unseenChangesQuery(show.id)),
    prefetch(crewQuery(show.id)),
    mayPushSoon && prefetch(dutiesQuery(show.id)),
    mayPushSoon && prefetch(overtimeOutlookQuery(show.id)),
    prefetch(threadCopyQuery(describeDayThread(show))),
    prefetch(threadPeopleQuery(describeDayThread(show))),
    show.venueId && prefetch(venueQuery(show.venueId)),
    queryClient.prefetchInfiniteQuery({ ...filesQuery(show.id), ...RARELY }),
    queryClient.prefetchInfiniteQuery({ ...plotsQuery(show.id), ...RARELY }),
    show.venueId && queryClient.prefetchInfiniteQuery({ ...venueNotesQuery(show.venueId), ...RARELY }),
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
    ...coming.slice(0, NEAREST_DAYS).map(fetchShow),
    ...coming.map(({ id }) => prefetch(detailsQuery(id))),
  ]);
}

/** Each step is one call, or none if nothing in it is stale. The nearest days go first, in case the signal is lost. */
async function fetchAhead(wanted: () => boolean, files: FilesAhead): Promise<void> {
  // The schedules do not wait for it. If it fails it stays stale, and is asked again.
  whenShowsChange('lost-files', forgetLostFiles, ['files', 'threads']).catch(() => undefined);
  const [coming] = await Promise.all([
    whenShowsChange('coming', listComingShows),
    whenShowsChange('hidden', forgetHiddenShows),
    queryClient.prefetchInfiniteQuery({ ...showListQuery('upcoming'), ...RARELY }),
    prefetch(myThreadsQuery),
    // They are seldom others than last time, so they need not wait for the list.
    fetchNearestOf(queryClient.getQueryData<Show[]>(keyOfCheck('coming')) ?? []),
  ]);
  if (!wanted()) return;
  void remindOfCalls(coming);
  await fetchNearestOf(coming);
  if (!wanted()) return;
  await Promise.all([
    fetchThreadsAhead(prefetch),
    ...coming.slice(NEAREST_DAYS).map(fetchShow),
    prefetch(workedShowsQuery()),
    prefetch(recentDaysQuery()),
    prefetch(owedQuery),
    queryClient.prefetchInfiniteQuery({ ...inboxQuery, ...RARELY }),
    queryClient.prefetchInfiniteQuery({ ...venuesQuery(), ...RARELY }),
    queryClient.prefetchInfiniteQuery({ ...timeEntriesQuery({ mine: true }), ...RARELY }),
    ...showsWithKeptThreads().map((show) => prefetch(threadCopyQuery(describeDayThread(show)))),
  ]);
  for (const tourId of new Set(coming.map((show) => show.tourId))) {
    if (tourId && isManager(getMe().member.role) && wanted()) await fetchTour(tourId);
  }
  if (wanted()) files.want(coming.flatMap(listedFiles));
}

/** For the moments that a phone gives a closed app: my calls first, then the nearest days. */
export async function fetchNearest(): Promise<void> {
  // No socket has said what changed meanwhile.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  const coming = await listComingShows();
  await remindOfCalls(coming);
  for (const show of coming.slice(0, NEAREST_DAYS)) {
    if (isOnline()) await fetchShow(show);
  }
}

/** Keeps the device's copy of my coming shows current, opened or not. Returns a function that stops. */
export function keepFetchingAhead(): () => void {
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve();
  let unfinished = 0;
  /** False from losing the socket until the first run with the next. */
  let isCaughtUp = false;
  const files = fetchFilesAhead();
  const socket = getSocket();
  const wanted = (): boolean => !stopped && isOnline();

  async function run(): Promise<void> {
    timer = undefined;
    isCaughtUp = socket.connected;
    unfinished += 1;
    // Whatever failed is still stale, so the next change or reconnection asks for it again.
    if (wanted()) await fetchAhead(wanted, files).catch(() => undefined);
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
    restartSharedReads();
  }

  const runUnlessConnecting = (): void => runIn(socket.connected ? SETTLE_MS : SOCKET_WAIT_MS);

  runUnlessConnecting();
  socket.on('connect', runNow).on('disconnect', fallBehind);
  const hourly = setInterval(runSoon, HOUR_MS);
  const stops = [
    shareReadsOnlyWhile(() => !isCaughtUp || unfinished > 0),
    focusManager.subscribe(runUnlessConnecting),
    onlineManager.subscribe(runUnlessConnecting),
    onRefetch(runSoon),
    files.stop,
  ];
  return () => {
    stopped = true;
    clearTimeout(timer);
    clearInterval(hourly);
    socket.off('connect', runNow).off('disconnect', fallBehind);
    stops.forEach((stop) => stop());
  };
}
