import { setZoneRules, zoneRules } from '@crew/core/time/zones';
import { firstReleaseRules } from '../../src/features/zones/first-release';
import { ShowDay } from '../schedule/show-day';

export const NOW = '2027-01-10T12:00:00Z';

/** By the older rules Vancouver is an hour further behind in winter. */
export const [OLDER, SHIPPED] = [firstReleaseRules(), zoneRules()];

export const showIn = (server, timezone, date = '2027-01-20') =>
  ShowDay.create(server, { date }, { timezone });

/** Restarts the server as a release with these rules. A test must end on the shipped ones. */
export async function restartOn(server, rules) {
  await server.pause();
  setZoneRules(rules);
  await server.resume();
}

/** Version 0.1 kept no record of its rules. */
export async function upgradeFromFirstRelease(server) {
  await server.context.store.db.deleteFrom('zoneRules').execute();
  await restartOn(server, SHIPPED);
}
