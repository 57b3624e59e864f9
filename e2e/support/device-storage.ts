import { expect, type Page } from '@playwright/test';

/** The keys in the app's own store on this device that contain the text. */
export async function storedKeys(page: Page, containing: string) {
  const keys = await page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    // Opening it before the app has would create it without its store.
    if (!(await indexedDB.databases()).some(({ name }) => name === 'crew-manager')) return [];
    const database = await result(indexedDB.open('crew-manager'));
    const found = await result(database.transaction('entries').objectStore('entries').getAllKeys());
    database.close();
    return found.map(String);
  });
  return keys.filter((key) => key.includes(containing));
}

/** Makes every read and write of the store wait, as a long write does. Resolves to the way to end that. */
export async function holdStore(page: Page) {
  const hold = await page.evaluateHandle(async () => {
    const opening = indexedDB.open('crew-manager');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const store = opening.result.transaction('entries', 'readwrite').objectStore('entries');
    const state = { held: true };
    const keepBusy = () => state.held && (store.count('').onsuccess = keepBusy);
    keepBusy();
    return state;
  });
  return () => hold.evaluate((state) => (state.held = false));
}

/** Runs in the page. */
export const everythingStored = () =>
  new Promise<string>((resolve) => {
    const opening = indexedDB.open('crew-manager');
    opening.onsuccess = () => {
      const reading = opening.result.transaction('entries').objectStore('entries').getAll();
      reading.onsuccess = () => resolve([...reading.result, ...Object.values(localStorage)].join());
    };
  });

/** Waits until the device has stored this text. The app must be on screen first, or this creates its database. */
export async function expectStored(page: Page, text: string, stored = true) {
  await expect.poll(async () => (await page.evaluate(everythingStored)).includes(text)).toBe(stored);
}
