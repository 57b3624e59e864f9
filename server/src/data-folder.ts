import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

export interface DataFolder {
  root: string;
  database: string;
  signingKey: string;
  files: string;
  /** Inside `files`, so that finishing an upload is a rename. */
  arrivingFiles: string;
  unsentMail: string;
}

export function dataFolderAt(root: string): DataFolder {
  return {
    root,
    database: join(root, 'crew.sqlite'),
    signingKey: join(root, 'signing.key'),
    files: join(root, 'files'),
    arrivingFiles: join(root, 'files', 'arriving'),
    unsentMail: join(root, 'unsent-mail'),
  };
}

/** Creates whatever is missing, readable by the operator alone. */
export function prepareDataFolder(root: string): DataFolder {
  const folder = dataFolderAt(root);
  for (const path of [folder.arrivingFiles, folder.unsentMail])
    mkdirSync(path, { recursive: true, mode: 0o700 });
  return folder;
}
