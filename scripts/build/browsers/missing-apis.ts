import { createRequire } from 'node:module';
import type { BrowserName, CompatData, Identifier } from '@mdn/browser-compat-data';
import { OLDEST_BROWSERS } from './oldest';

export interface MissingApis {
  /** Such as `OffscreenCanvas`, `Object.groupBy` and `navigator.wakeLock`. */
  names: Set<string>;
  /** Such as `union`. A script does not say whose method it calls, so these are the names that nothing older has. */
  methods: Set<string>;
}

const INSTANCES: Record<string, string> = {
  Navigator: 'navigator',
  Document: 'document',
  Crypto: 'crypto',
  Screen: 'screen',
};
/** A method of any other interface can be reached only through a name that is checked, or is too rare to tell apart. */
const COMMON_INTERFACES =
  /^(Node|(HTML\w*)?Element|Blob|Request|Response|Headers|URL\w*|ReadableStream|Canvas\w+)$/;

function isInEvery({ __compat: facts }: Identifier): boolean {
  return Object.entries(OLDEST_BROWSERS).every(([browser, oldest]) =>
    [facts?.support[browser as BrowserName] ?? []]
      .flat()
      .some(
        ({ version_added: since, flags, prefix, alternative_name: otherName }) =>
          !flags && !prefix && !otherName && parseFloat(String(since).replace('≤', '')) <= oldest,
      ),
  );
}

/** Leaves out MDN's notes on events, options and the like, which are not names in a script. */
function membersOf(owner: Identifier): [string, Identifier][] {
  return Object.entries(owner as Record<string, Identifier>)
    .map(([name, member]): [string, Identifier] => [name.replace(/_static$/, ''), member])
    .filter(([name]) => /^[a-z\d]+$/i.test(name));
}

/** What at least one of the oldest browsers lacks, by MDN's compatibility data. */
export function listMissingApis(): MissingApis {
  const { api, javascript } = createRequire(import.meta.url)('@mdn/browser-compat-data') as CompatData;
  const builtins = membersOf(javascript.builtins as Identifier);
  const [names, methods, oldMethods] = [new Set<string>(), new Set<string>(), new Set<string>()];
  for (const [ownerName, owner] of [...builtins, ...membersOf(api)]) {
    if (!isInEvery(owner)) names.add(ownerName);
    const isCommon = builtins.some(([, each]) => each === owner) || COMMON_INTERFACES.test(ownerName);
    for (const [name, member] of membersOf(owner)) {
      if (isInEvery(member)) {
        oldMethods.add(name);
      } else if (isInEvery(owner)) {
        names.add(ownerName === 'Window' ? name : `${INSTANCES[ownerName] ?? ownerName}.${name}`);
        if (isCommon) methods.add(name);
      }
    }
  }
  return { names, methods: new Set([...methods].filter((name) => !oldMethods.has(name))) };
}
