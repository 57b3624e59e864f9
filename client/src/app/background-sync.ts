import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { isInOrganisation } from '@/lib/session';
import { useSession } from '@/lib/session/store';
import { raiseMissed } from '@/lib/subjects/notifications';
import { fetchNearest } from '@/lib/sync/fetch-ahead';
import { startApp } from './start';

const TASK = 'sync';
/** The least that Android allows. Either system may wait much longer. */
const EVERY_MINUTES = 15;

async function sync(): Promise<BackgroundTaskResult> {
  await startApp();
  if (!useSession.getState().token) await unregisterTaskAsync(TASK);
  if (!isInOrganisation(useSession.getState().me)) return BackgroundTaskResult.Success;
  await raiseMissed();
  await fetchNearest();
  return BackgroundTaskResult.Success;
}

/** Call as the bundle loads: the system may start the app for this task alone, and draw no screen. */
export function syncInBackground(): void {
  defineTask(TASK, () => sync().catch(() => BackgroundTaskResult.Failed));
  useSession.subscribe(({ me }, previous) => {
    if (!isInOrganisation(me) || isInOrganisation(previous.me)) return;
    // Where the system forbids it, the app still syncs whenever it is open.
    registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(() => undefined);
  });
}
