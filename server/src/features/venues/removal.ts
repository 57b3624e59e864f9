import { counted } from '@crew/core/counted';
import { invalid } from '@crew/core/refusal';
import { mergedFacts } from '@crew/core/venues/merge';
import { venueInput, type Venue, type VenueMergeInput } from '@crew/core/venues/schemas';
import type { MemberWrite } from '../../access/checked-write';
import { readVenue } from '../../access/venues';
import { parseInput } from '../../parse-input';
import { publishToOrganisation } from '../../realtime/publish';
import { isPostgres } from '../../store/dialect';
import type { Db } from '../../store/store';
import { followVenue } from '../shows/venue-changes';

/** A row of `writes` of this kind leads from a merged venue to the one that stayed. */
const MERGE = 'venueMerge';

/** The usual lock would let a show or a note be added to a venue that is about to go. */
async function lockWhole({ tx, actor }: MemberWrite, ids: string[]): Promise<void> {
  if (!isPostgres(tx.db)) return;
  const venues = tx.db.selectFrom('venues').select('id').where('orgId', '=', actor.orgId);
  await venues.where('id', 'in', ids).orderBy('id').forUpdate().execute();
}

/** A note that waited on a device while its venue was merged still names the old one. */
export async function idAfterMerges(db: Db, orgId: string, id: string): Promise<string> {
  const merge = await db
    .selectFrom('writes')
    .select('recordId')
    .where((eb) => eb.and({ kind: MERGE, id, orgId }))
    .executeTakeFirst();
  return merge?.recordId ?? id;
}

/** Its days, notes and real timings pass to the other venue. Sending it again changes nothing. */
export async function mergeVenue(
  write: MemberWrite,
  id: string,
  { intoId, settled }: VenueMergeInput,
): Promise<Venue> {
  const { tx, actor } = write;
  const { db } = tx;
  const { orgId } = actor;
  await lockWhole(write, [id, intoId]);
  const kept = await readVenue(db, orgId, intoId);
  if (id === intoId) throw invalid('Choose another venue to merge it into');
  if ((await idAfterMerges(db, orgId, id)) === intoId) return kept;
  const other = await readVenue(db, orgId, id);

  const facts = mergedFacts(kept, other);
  parseInput(venueInput, { ...kept, ...facts });
  await followVenue(write, other, { ...kept, id }, settled);
  await db.updateTable('venues').set(facts).where('id', '=', intoId).execute();
  for (const table of ['shows', 'venueNotes'] as const)
    await db.updateTable(table).set({ venueId: intoId }).where('venueId', '=', id).execute();
  await db
    .updateTable('scheduleItems')
    .set({ stampedVenueId: intoId })
    .where('stampedVenueId', '=', id)
    .execute();
  await db
    .updateTable('writes')
    .set({ recordId: intoId })
    .where((eb) => eb.and({ kind: MERGE, orgId, recordId: id }))
    .execute();
  await db.insertInto('writes').values({ kind: MERGE, id, orgId, recordId: intoId, correction: 0 }).execute();
  await db.deleteFrom('venues').where('id', '=', id).execute();
  publishToOrganisation(tx, actor, ['venues', 'venue-notes', 'shows', 'tours', 'inbox', 'schedule']);
  return { ...kept, ...facts };
}

export async function deleteVenue(write: MemberWrite, id: string): Promise<void> {
  const { tx, actor } = write;
  await lockWhole(write, [id]);
  const { name } = await readVenue(tx.db, actor.orgId, id);
  for (const [table, column, noun] of [
    ['shows', 'venueId', 'day'],
    ['venueNotes', 'venueId', 'note'],
    ['scheduleItems', 'stampedVenueId', 'real time'],
  ] as const) {
    const { count } = await tx.db
      .selectFrom(table)
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .where(column, '=', id)
      .executeTakeFirstOrThrow();
    if (Number(count) > 0) {
      const records = counted(Number(count), noun);
      throw invalid(`${name} has ${records}, so it cannot be deleted. Merge it into another venue instead`);
    }
  }
  await tx.db.deleteFrom('venues').where('id', '=', id).execute();
  publishToOrganisation(tx, actor, ['venues']);
}
