import { rulesDiffer, type ZoneRules } from '@crew/core/time/zone-rules';
import { accountScope, CACHE_PREFIX } from '@/lib/device/storage';
import { deviceStorage } from '@/lib/device/storage/device';
import { queryClient } from '@/lib/sync/queries';
import { withoutStamp } from '@/lib/sync/queries/capped-storage';

/** Whether some data holds a record in a zone whose rules changed. */
type IsOutdated = (data: unknown) => boolean;

const ZONE_FIELDS = ['timezone', 'startTimezone', 'endTimezone'];

/** A zone is a fact about a record, so no query can declare its zones beforehand. */
function zonesIn(data: unknown): string[] {
  if (typeof data !== 'object' || data === null) return [];
  return Object.entries(data).flatMap(([field, value]: [string, unknown]) =>
    typeof value === 'string' && ZONE_FIELDS.includes(field) ? value : zonesIn(value),
  );
}

function resetOpenCopy(isOutdated: IsOutdated): void {
  const queries = queryClient.getQueryCache().getAll();
  const outdated = new Set(queries.filter(({ state }) => isOutdated(state.data)));
  const showIds = new Set<unknown>([...outdated].flatMap(({ meta }) => meta?.showId ?? []));
  void queryClient.resetQueries({
    predicate: (query) => outdated.has(query) || showIds.has(query.meta?.showId),
  });
}

/** Those of organisations that are not open. Only what can be fetched again is dropped. */
async function dropOtherCopies(isOutdated: IsOutdated): Promise<void> {
  const copies = (await deviceStorage.entries('')).flatMap(([key, stored]) => {
    const [scope = '', rest] = key.split(`/${CACHE_PREFIX}-`);
    return rest === undefined || `${scope}/`.endsWith(accountScope())
      ? []
      : { key, scope, json: withoutStamp(stored) };
  });
  const scopes = new Set(copies.filter(({ json }) => isOutdated(JSON.parse(json))).map(({ scope }) => scope));
  await Promise.all(
    copies.filter(({ scope }) => scopes.has(scope)).map(({ key }) => deviceStorage.remove(key)),
  );
}

/** The server has moved the times in a zone whose rules changed, and the device's copies would now read wrongly. */
export async function dropOutdatedShows(before: ZoneRules, after: ZoneRules): Promise<void> {
  if (before.version === after.version) return;
  const isOutdated: IsOutdated = (data) =>
    [...new Set(zonesIn(data))].some((zone) => rulesDiffer(before, after, zone, Date.now()));
  resetOpenCopy(isOutdated);
  await dropOtherCopies(isOutdated);
}
