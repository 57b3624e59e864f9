// Builds the named targets, or both, where they are missing or stale.
import { buildIfStale } from './build/freshness';
import { server } from './build/server';
import { web } from './build/web';

const named = process.argv.slice(2);
for (const [name, target] of Object.entries({ server, web })) {
  if (named.length === 0 || named.includes(name)) await buildIfStale(target);
}
