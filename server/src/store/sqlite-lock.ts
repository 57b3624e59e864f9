import Database from 'better-sqlite3';

/**
 * Keeps the embedded store to one process, since its changes reach no other's sockets.
 * The system frees a SQLite lock even after `kill -9`. Gives the function that releases it.
 */
export function lockEmbeddedStore(databasePath: string): () => void {
  const lock = new Database(`${databasePath}.lock`, { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw error;
    throw new Error('Another Crew Manager is using this DATA_DIR. Stop it first', { cause: error });
  }
  return () => lock.close();
}
