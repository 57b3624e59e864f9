import type { Known } from '@crew/core/routings/check';
import type { RoutingDayInput, RoutingImportInput } from '@crew/core/routings/schemas';
import type { Show } from '@crew/core/shows/schemas';
import type { Actor } from '../../access/actor';
import { writeAs, type MemberWrite } from '../../access/checked-write';
import { dayLabel } from '../../access/day-labels';
import { readVenue } from '../../access/venues';
import type { Context } from '../../context';
import { lockName } from '../../store/named-locks';
import { isRepeat } from '../../store/once';
import type { Db } from '../../store/store';
import { addTourDates } from '../tours/dates';
import { readTour } from '../tours/queries';
import { createVenue } from '../venues/service';

export async function readKnown(db: Db, actor: Actor, tourId: string): Promise<Known> {
  return {
    tour: await readTour(db, actor, tourId),
    venues: await db
      .selectFrom('venues')
      .select(['id', 'name', 'city', 'timezone'])
      .where('orgId', '=', actor.orgId)
      .orderBy('id')
      .execute(),
    booked: await db
      .selectFrom('shows')
      .select(['date', 'timezone', 'status', 'venueId', ...dayLabel])
      .where('tourId', '=', tourId)
      .execute(),
  };
}

/** The id of each show's venue, with the new ones added. A late repeat does not bring back a deleted one. */
async function addVenues(
  write: MemberWrite,
  shows: RoutingDayInput[],
  clientId: string | undefined,
): Promise<(string | undefined)[]> {
  const { tx, actor } = write;
  const { orgId } = actor;
  const repeated = await isRepeat(tx, actor, 'tourDate', { clientId }, 'venues');
  await lockName(tx, `venues/${orgId}`);
  const saved = await tx.db
    .selectFrom('venues')
    .select(['id', 'name', 'city'])
    .where('orgId', '=', orgId)
    .where('name', 'in', ['', ...shows.map(({ venueName }) => venueName ?? '')])
    .execute();
  const ids: (string | undefined)[] = [];
  for (const { venueId, venueName: name, city, timezone } of shows) {
    const find = (): string | undefined =>
      saved.find((venue) => venue.name === name && venue.city === city)?.id;
    if (venueId) await readVenue(tx.db, orgId, venueId);
    else if (!find() && !repeated && name && city && timezone)
      saved.push(await createVenue(write, { name, city, timezone }));
    ids.push(venueId ?? find());
  }
  return ids;
}

/** Returns the shows that were added. */
export async function importRouting(
  context: Context,
  actor: Actor,
  tourId: string,
  { days, status, clientId }: RoutingImportInput,
): Promise<Show[]> {
  await readTour(context.store.db, actor, tourId);
  const shows = days.filter(({ kind }) => kind === 'show');
  const venueIds = await writeAs(context, actor, (write) => addVenues(write, shows, clientId));
  return addTourDates(context, actor, tourId, {
    clientId,
    shows: shows.flatMap(({ date, title, note }, index) => {
      const venueId = venueIds[index];
      return venueId ? { date, venueId, status, title, note } : [];
    }),
    days: days.flatMap(({ kind, date, city, timezone, title, note }) =>
      kind === 'show' ? [] : { kind, date, city, timezone: timezone ?? undefined, title, note },
    ),
  });
}
