// Both functions run in the page.

/** Everything that the app has stored in this browser, as JSON. */
export async function readStorage() {
  const result = (request) =>
    new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
  const databases = [];
  for (const { name, version } of await indexedDB.databases()) {
    const database = await result(indexedDB.open(name));
    const [store] = database.objectStoreNames;
    const reading = database.transaction(store).objectStore(store);
    const [keys, values] = await Promise.all([result(reading.getAllKeys()), result(reading.getAll())]);
    const entries = [];
    for (const [index, value] of values.entries()) {
      const isFile = value instanceof File;
      const file = isFile && { name: value.name, type: value.type, text: await value.text() };
      entries.push({ key: keys[index], ...(isFile ? { file } : { value }) });
    }
    databases.push({ name, version, store, entries });
  }
  return { local: { ...localStorage }, databases };
}

export async function writeStorage({ local, databases }) {
  Object.assign(localStorage, local);
  for (const { name, version, store, entries } of databases) {
    const opening = indexedDB.open(name, version);
    opening.onupgradeneeded = () => {
      const writing = opening.result.createObjectStore(store);
      for (const { key, value, file } of entries)
        writing.put(file ? new File([file.text], file.name, file) : value, key);
    };
    await new Promise((resolve) => (opening.onsuccess = resolve));
    opening.result.close();
  }
}
