import { invalid } from '@crew/core/refusal';
import type { DayInput, DayKind } from '@crew/core/shows/schemas';
import type { MemberWrite } from '../../access/checked-write';
import type { ShowRow } from '../../access/shows';
import { readVenue } from '../../access/venues';
import type { Db } from '../../store/store';

type Place = Pick<ShowRow, 'venueId' | 'city' | 'timezone'>;
type GivenPlace = Pick<DayInput, 'venueId' | 'city' | 'timezone' | 'tourId' | 'date'>;

/** That of the tour's day before, or else of its first. A tour with no day yet goes by the organisation's latest. */
async function zoneOfDayBefore(db: Db, orgId: string, { tourId = null, date }: GivenPlace): Promise<string> {
  const ours = db.selectFrom('shows').select('timezone').where('orgId', '=', orgId).limit(1);
  const ofTour = ours.where('tourId', '=', tourId).where('status', '!=', 'cancelled');
  for (const candidate of [
    // Of two on one date, the show is where the night is spent.
    ofTour
      .where('date', '<', date)
      .orderBy('date', 'desc')
      .orderBy((eb) => eb('kind', '=', 'show'), 'desc'),
    ofTour.orderBy('date'),
    ours.orderBy('date', 'desc'),
  ]) {
    const day = await candidate.executeTakeFirst();
    if (day) return day.timezone;
  }
  return 'UTC';
}

/** Where a new or changed day is. A new venue brings its own zone and city, unless they are given. */
export async function placeOfDay(
  { tx, actor }: MemberWrite,
  kind: DayKind,
  given: GivenPlace,
  before?: Place,
): Promise<Place> {
  const { venueId = before?.venueId ?? null } = given;
  if (kind === 'show' && !venueId) throw invalid('A show needs a venue');
  const venue = venueId ? await readVenue(tx.db, actor.orgId, venueId) : undefined;
  const kept = venue && venueId !== before?.venueId ? { timezone: venue.timezone, city: null } : before;
  const { city = kept?.city ?? null } = given;
  return {
    venueId,
    city: kind === 'show' || city === venue?.city ? null : city,
    timezone: given.timezone ?? kept?.timezone ?? (await zoneOfDayBefore(tx.db, actor.orgId, given)),
  };
}
