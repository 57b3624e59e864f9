import { townOf } from '@crew/core/places/town';
import { invalid } from '@crew/core/refusal';
import type { DayInput, DayKind } from '@crew/core/shows/schemas';
import type { MemberWrite } from '../../access/checked-write';
import type { ShowRow } from '../../access/shows';
import { readVenue } from '../../access/venues';
import type { Db } from '../../store/store';

type Zone = Pick<ShowRow, 'timezone' | 'zoneGuessed'>;
type Place = Zone & Pick<ShowRow, 'venueId' | 'city'>;
type GivenPlace = Pick<DayInput, 'venueId' | 'city' | 'timezone' | 'tourId' | 'date'>;

const known = (timezone: string): Zone => ({ timezone, zoneGuessed: 0 });

/** That of the tour's day before, or else of its first. A zone that was a guess there is one here too. */
async function zoneOfTour(db: Db, { tourId = null, date }: GivenPlace): Promise<Zone | undefined> {
  const days = db
    .selectFrom('shows')
    .select(['timezone', 'zoneGuessed'])
    .where('tourId', '=', tourId)
    .where('status', '!=', 'cancelled')
    .orderBy('zoneGuessed')
    .limit(1);
  // Of two on one date, the show is where the night is spent.
  const before = days
    .where('date', '<', date)
    .orderBy('date', 'desc')
    .orderBy((eb) => eb('kind', '=', 'show'), 'desc');
  return (await before.executeTakeFirst()) ?? days.orderBy('date').executeTakeFirst();
}

/** For a tour with no day yet: the zone of the organisation's venues in that city, its latest day or any venue. */
async function guessZone(db: Db, orgId: string, { city }: GivenPlace): Promise<Zone> {
  const venues = await db
    .selectFrom('venues')
    .select(['city', 'timezone'])
    .where('orgId', '=', orgId)
    .execute();
  const latest = db.selectFrom('shows').select('timezone').where('orgId', '=', orgId).orderBy('date', 'desc');
  const like =
    venues.find((venue) => city && townOf(venue.city) === townOf(city)) ??
    (await latest.limit(1).executeTakeFirst()) ??
    venues[0];
  return { timezone: like?.timezone ?? 'UTC', zoneGuessed: 1 };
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
  const kept = venue && venueId !== before?.venueId ? { ...known(venue.timezone), city: null } : before;
  const { city = kept?.city ?? null } = given;
  const { timezone, zoneGuessed } = given.timezone
    ? known(given.timezone)
    : (kept ?? (await zoneOfTour(tx.db, given)) ?? (await guessZone(tx.db, actor.orgId, given)));
  return {
    venueId,
    city: kind === 'show' || city === venue?.city ? null : city,
    timezone,
    zoneGuessed,
  };
}
