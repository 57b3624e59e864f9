import { rulesDiffer, type ZoneRules } from '@crew/core/time/zone-rules';
import type { Query } from '@tanstack/react-query';
import { queryClient } from '@/lib/queries';
import { showIdOf } from '@/lib/queries/changes';

function zonesIn(query: Query): string[] {
  const named = JSON.stringify(query.state.data ?? null).matchAll(/"timezone":"([^"]+)"/g);
  return [...new Set([...named].map(([, zone = '']) => zone))];
}

/** The server has moved the times in a zone whose rules changed, and the device's copies would now read wrongly. */
export function dropOutdatedShows(before: ZoneRules, after: ZoneRules): void {
  if (before.version === after.version) return;
  const outdated = new Set(
    queryClient
      .getQueryCache()
      .getAll()
      .filter((query) => zonesIn(query).some((zone) => rulesDiffer(before, after, zone, Date.now()))),
  );
  const showIds = new Set<unknown>([...outdated].flatMap((query) => showIdOf(query) ?? []));
  void queryClient.resetQueries({
    predicate: (query) => outdated.has(query) || showIds.has(query.queryKey[1]),
  });
}
