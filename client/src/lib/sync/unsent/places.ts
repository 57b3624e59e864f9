import { nameOfDay } from '@crew/core/shows/names';
import type { Me } from '@crew/core/accounts/schemas';
import type { Show } from '@crew/core/shows/schemas';
import type { ThreadSummary } from '@crew/core/talkback/threads';
import { formatDay } from '@crew/core/time/dates';
import { storageOf } from '@/lib/device/storage';
import { UNSENT_PLACES_KEY } from '@/lib/device/storage/keys';
import { heldShows } from '@/lib/subjects/shows';
import { queryClient } from '@/lib/sync/queries';

/** The names of what unsent work is for, kept because it can outlast the show and the membership. */
export interface Places {
  organisation?: string;
  /** By the id of a show or its thread. */
  shows: Record<string, string | undefined>;
  /** By the id of a tour's or a group's thread. */
  threads?: Record<string, string>;
  /** The account, once removed from this organisation. The app starts offline from it, as the copy is gone. */
  removed?: Me;
}

/** The open organisation's shows that are on this device, by their ids and those of their threads. */
export function showsOnDevice(): Map<string, Show> {
  const shows = new Map<string, Show>();
  for (const show of heldShows()) shows.set(show.id, show).set(show.threadId, show);
  return shows;
}

/** The tours' and groups' threads that are on this device, by their ids. */
export function threadsOnDevice(): Map<string, ThreadSummary> {
  const held = queryClient.getQueriesData<ThreadSummary | ThreadSummary[]>({ queryKey: ['threads'] });
  return new Map(held.flatMap(([, data]) => data ?? []).map((thread) => [thread.id, thread]));
}

export function nameOfShow(show: Show): string {
  return `${formatDay(show.date)} · ${nameOfDay(show)}`;
}

export async function readPlaces(scope: string): Promise<Places> {
  const stored = await storageOf(scope).get(UNSENT_PLACES_KEY);
  return stored ? (JSON.parse(stored) as Places) : { shows: {} };
}

export function keepPlaces(scope: string, places: Places | undefined): Promise<void> {
  const storage = storageOf(scope);
  return places ? storage.set(UNSENT_PLACES_KEY, JSON.stringify(places)) : storage.remove(UNSENT_PLACES_KEY);
}
