// Version 0.1 used the rules of whichever runtime a time was entered on, and kept no note of which.
import { periodsOfPackage } from '@crew/core/time/built-in-rules';
import type { ShowDay } from '@crew/core/time/clock';
import { carriedTime } from '@crew/core/time/rule-change';
import { zoneRulesFrom, type ZoneRules } from '@crew/core/time/zone-rules';
import { isKnownZone } from '@crew/core/time/zones';
import moment from 'moment-timezone';
import iana2025 from 'moment-timezone-2025/data/packed/latest.json' with { type: 'json' };
import type { ShowRow } from '../../access/shows';
import { ianaNameOf } from '../../store/runtime-zones';
import type { Db, Tx } from '../../store/store';
import { listAssignments } from '../calls/queries';
import { readItems } from '../schedule/rows';
import { saveShowEnd } from './carry';
import { addDoubts, openTimes } from './checks';

/** Those of Node 20 in its day. They are shipped, since Node may have been upgraded along with the product. */
export function firstReleaseRules(): ZoneRules {
  const zones = new Map(iana2025.zones.map((zone) => [zone.slice(0, zone.indexOf('|')), zone]));
  for (const [name = '', alias = ''] of iana2025.links.map((link) => link.split('|'))) {
    zones.set(alias, zones.get(name) ?? '');
  }
  return zoneRulesFrom(iana2025.version, [...zones.keys()], (name) =>
    periodsOfPackage(moment.tz.unpack(zones.get(name) ?? '')),
  );
}

/** A time from a newer browser is right and one from the server is not, so nothing is moved without asking. */
export async function doubtTimes({ db }: Tx, show: ShowRow, former: ZoneRules): Promise<void> {
  const times = openTimes(await readItems(db, show.id), await listAssignments(db, show.id))
    .map((time) => ({ ...time, alternative: carriedTime(time.instant, show.timezone, former).instant }))
    .filter(({ instant, alternative }) => instant !== alternative);
  await addDoubts(db, show, times);
  await saveShowEnd(db, show, show.scheduleEndsAt);
}

const ZONED_TABLES = ['venues', 'shows', 'timeEntries'] as const;

async function storedZoneNames(db: Db): Promise<Set<string>> {
  const moves = await db
    .selectFrom('scheduleRevisions')
    .select('details')
    .where('cause', '=', 'move')
    .execute();
  const days: { timezone: string }[] = moves.map(
    ({ details }) => (JSON.parse(details) as { movedFrom: ShowDay }).movedFrom,
  );
  for (const table of ZONED_TABLES)
    days.push(...(await db.selectFrom(table).select('timezone').distinct().execute()));
  return new Set(days.map(({ timezone }) => timezone));
}

export async function renameUnknownZones({ db, now }: Tx): Promise<void> {
  for (const name of await storedZoneNames(db)) {
    if (isKnownZone(name)) continue;
    const timezone = ianaNameOf(name, now);
    for (const table of ZONED_TABLES) {
      await db.updateTable(table).set({ timezone }).where('timezone', '=', name).execute();
    }
    const fields = [name, timezone].map((zone) => `"timezone":"${zone}"`);
    await db
      .updateTable('scheduleRevisions')
      .set((eb) => ({ details: eb.fn('replace', ['details', ...fields.map((field) => eb.val(field))]) }))
      .execute();
  }
}
