// Version 0.1 used the rules of whichever runtime a time was entered on, and kept no note of which.
import { periodsOfPackage } from '@crew/core/time/built-in-rules';
import { carriedTime } from '@crew/core/time/rule-change';
import { zoneRulesFrom, type ZoneRules } from '@crew/core/time/zone-rules';
import { isKnownZone, zoneAtOffset } from '@crew/core/time/zones';
import moment from 'moment-timezone';
import iana2025 from 'moment-timezone-2025/data/packed/latest.json' with { type: 'json' };
import type { ShowRow } from '../../access/shows';
import type { Tx } from '../../store/store';
import { listAssignments } from '../crew/queries';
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

function ianaNameOf(runtimeName: string, now: string): string {
  // eslint-disable-next-line no-restricted-syntax -- Only the runtime knows what its own names mean.
  const format = new Intl.DateTimeFormat('en-US', { timeZone: runtimeName, timeZoneName: 'longOffset' });
  const resolved = format.resolvedOptions().timeZone.replace('SystemV/', '');
  if (isKnownZone(resolved)) return resolved;
  return zoneAtOffset(
    now,
    moment()
      .utcOffset(format.format(new Date(now)))
      .utcOffset(),
  );
}

/** Its API also took names that only the runtime has, such as "PST". */
export async function renameUnknownZones({ db, now }: Tx): Promise<void> {
  for (const table of ['venues', 'shows'] as const) {
    const zones = await db.selectFrom(table).select('timezone').distinct().execute();
    for (const { timezone: name } of zones.filter(({ timezone }) => !isKnownZone(timezone))) {
      const timezone = ianaNameOf(name, now);
      await db.updateTable(table).set({ timezone }).where('timezone', '=', name).execute();
      await db
        .updateTable('scheduleRevisions')
        .set((eb) => ({
          details: eb.fn('replace', [
            'details',
            eb.val(`"timezone":"${name}"`),
            eb.val(`"timezone":"${timezone}"`),
          ]),
        }))
        .execute();
    }
  }
}
