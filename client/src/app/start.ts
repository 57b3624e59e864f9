import { watchConnection } from '@/lib/connection/watch';
import { followLinks } from '@/lib/links';
import { restorePreferences } from '@/lib/preferences';
import { startSession } from '@/lib/session/lifecycle';
import { onAccountCleared } from '@/lib/storage';
import { clearKeptFiles } from '@/lib/uploads/clearing';
import { listenForShares } from '@/lib/share-in/listen';

let starting: Promise<void> | undefined;

async function readDevice(): Promise<void> {
  watchConnection();
  onAccountCleared(clearKeptFiles);
  await Promise.all([restorePreferences().catch(() => undefined), startSession()]);
  await followLinks();
  listenForShares();
}

/** Reads what the device remembers. It never waits on the network. */
export function startApp(): Promise<void> {
  return (starting ??= readDevice());
}
