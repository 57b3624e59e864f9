import { isUpcoming } from '@crew/core/shows/over';
import { TimeSettler, type SettledTimes } from '@crew/core/time/settle';
import type { Venue } from '@crew/core/venues/schemas';
import { sql } from 'kysely';
import type { MemberWrite } from '../../access/checked-write';
import { lockShows } from '../../access/show-locks';
import { reviseShow } from './service';

const placeOf = ({ name, city, addressText, timezone }: Venue): string =>
  JSON.stringify([name, city, addressText, timezone]);

/**
 * Upcoming shows take their venue's new zone and keep their clock times. Past ones stay as they were worked,
 * and so does one that was given a zone of its own.
 */
export async function followVenue(
  write: MemberWrite,
  before: Venue,
  after: Venue,
  settled?: SettledTimes,
): Promise<void> {
  if (placeOf(before) === placeOf(after)) return;
  const settler = new TimeSettler(settled);
  for (const show of await lockShows(write.tx, sql`"venueId" = ${after.id}`)) {
    if (
      show.timezone === before.timezone &&
      show.timezone !== after.timezone &&
      isUpcoming(show, write.tx.now)
    ) {
      await reviseShow({ ...write, show }, { timezone: after.timezone }, settler);
    }
  }
  settler.refuseUnsettled();
  await write.tx.db
    .updateTable('shows')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('venueId', '=', after.id)
    .execute();
}
