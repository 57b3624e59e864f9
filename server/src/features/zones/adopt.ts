import { packRules, unpackRules } from '@crew/core/time/packed-rules';
import type { PackedRules } from '@crew/core/time/packed-rules-schema';
import { rulesDiffer, type ZoneRules } from '@crew/core/time/zone-rules';
import { zoneRules } from '@crew/core/time/zones';
import { sql } from 'kysely';
import { lockShows } from '../../access/show-locks';
import type { ShowRow } from '../../access/shows';
import { lockedIn } from '../../store/dialect';
import type { Store, Tx } from '../../store/store';
import { keepClockTimes } from './carry';
import { doubtTimes, firstReleaseRules, renameUnknownZones } from './first-release';

const packed = new WeakMap<ZoneRules, string>();

function packedText(rules: ZoneRules): string {
  const text = packed.get(rules) ?? JSON.stringify(packRules(rules));
  packed.set(rules, text);
  return text;
}

async function comingShowsAffected(tx: Tx, former: ZoneRules): Promise<ShowRow[]> {
  const shows = await lockShows(tx, sql`"overAt" > ${tx.now}`);
  const journeys = await tx.db
    .selectFrom('scheduleItems')
    .innerJoin('shows', 'shows.id', 'scheduleItems.showId')
    .select(['shows.id', 'startTimezone', 'endTimezone'])
    .where('overAt', '>', tx.now)
    .where((eb) => eb('startTimezone', 'is not', null).or('endTimezone', 'is not', null))
    .execute();
  const ends = journeys.flatMap(({ id, startTimezone, endTimezone }) =>
    [startTimezone, endTimezone].flatMap((timezone) => (timezone ? { id, timezone } : [])),
  );
  const uses = [...shows, ...ends];
  const changed = [...new Set(uses.map(({ timezone }) => timezone))].filter((zone) =>
    rulesDiffer(former, zoneRules(), zone, Date.parse(tx.now)),
  );
  const affected = new Set(uses.filter(({ timezone }) => changed.includes(timezone)).map(({ id }) => id));
  return shows.filter(({ id }) => affected.has(id));
}

/** At start-up, brings stored times into line with this release's rules. Of two processes, the first does it. */
export async function adoptZoneRules(store: Store): Promise<void> {
  const rules = zoneRules();
  const known = await store.db.selectFrom('zoneRules').select('version').executeTakeFirst();
  if (known?.version === rules.version) return;
  const row = { version: rules.version, packed: packedText(rules) };

  await store.write(async (tx) => {
    const isFirst = await tx.db
      .insertInto('zoneRules')
      .values({ id: 1, ...row })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (isFirst) {
      await renameUnknownZones(tx);
      const former = firstReleaseRules();
      for (const show of await comingShowsAffected(tx, former)) await doubtTimes(tx, show, former);
      return;
    }
    const stored = await tx.db
      .selectFrom('zoneRules')
      .selectAll()
      .$call(lockedIn(tx))
      .executeTakeFirstOrThrow();
    if (stored.version === rules.version) return;
    const former = unpackRules(JSON.parse(stored.packed) as PackedRules);
    for (const show of await comingShowsAffected(tx, former)) await keepClockTimes(tx, show, former);
    await tx.db.updateTable('zoneRules').set(row).execute();
  });
}
