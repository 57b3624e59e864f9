// WebKit freezes a page that is left, to have it ready for Back. A transaction that freezes with it keeps its lock,
// and the app never starts in the next page. So a page lets go of its transactions as it is
// left, and makes them again if it comes back. Other browsers finish them.
import { createStore, type UseStore } from 'idb-keyval';

const unfinished = new Set<IDBTransaction>();
const givenUp = new WeakSet<IDBTransaction>();
let pageBack: Promise<unknown> | undefined;

function letGo(event: Event): void {
  if (!(event as { persisted?: boolean }).persisted) return;
  pageBack = new Promise((resolve) => addEventListener('pageshow', resolve, { once: true })).then(
    () => (pageBack = undefined),
  );
  for (const transaction of unfinished) {
    try {
      transaction.abort();
      givenUp.add(transaction);
    } catch {
      // It is already committing, which needs no more from this page.
    }
  }
}

if ((navigator as { vendor?: string }).vendor?.startsWith('Apple')) addEventListener('pagehide', letGo);

export function openStore(databaseName: string, storeName: string): UseStore {
  const database = createStore(databaseName, storeName);
  return async function transact(mode, work) {
    if (pageBack) await pageBack;
    const made: IDBTransaction[] = [];
    try {
      return await database(mode, (store) => {
        made.push(store.transaction);
        unfinished.add(store.transaction);
        return work(store);
      });
    } catch (error) {
      if (made.some((transaction) => givenUp.has(transaction))) return transact(mode, work);
      throw error;
    } finally {
      for (const transaction of made) unfinished.delete(transaction);
    }
  } as UseStore;
}
