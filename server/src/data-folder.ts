import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export interface DataFolder {
  root: string;
  database: string;
  signingKey: string;
  files: string;
  /** Inside `files`, so that finishing an upload is a rename. */
  arrivingFiles: string;
  unsentMail: string;
  /** An empty file, which says that this folder's database is in PostgreSQL. */
  postgresMark: string;
}

export function dataFolderAt(root: string): DataFolder {
  return {
    root,
    database: join(root, 'crew.sqlite'),
    signingKey: join(root, 'signing.key'),
    files: join(root, 'files'),
    arrivingFiles: join(root, 'files', 'arriving'),
    unsentMail: join(root, 'unsent-mail'),
    postgresMark: join(root, 'uses-postgresql'),
  };
}

/** Creates whatever is missing, readable by the operator alone. */
export function prepareDataFolder(root: string): DataFolder {
  const folder = dataFolderAt(root);
  for (const path of [folder.arrivingFiles, folder.unsentMail])
    mkdirSync(path, { recursive: true, mode: 0o700 });
  return folder;
}

export function markAsUsingPostgres({ postgresMark }: DataFolder): void {
  if (!existsSync(postgresMark)) writeFileSync(postgresMark, '', { mode: 0o600, flush: true });
}

/** Refuses to go on with an embedded database that was left behind, or to begin an empty one. */
export function requireEmbedded({ root, postgresMark }: DataFolder): void {
  if (existsSync(postgresMark)) {
    throw new Error(`The database of ${root} is in PostgreSQL. Set DATABASE_URL to it`);
  }
}
