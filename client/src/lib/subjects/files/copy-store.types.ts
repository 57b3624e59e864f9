import type { FileCopy } from '@crew/core/files/copies';
import type { FileSummary } from '.';

/** Where the device keeps the contents of files. A scope names an account in an organisation, and ends with a slash. */
export interface CopyStore {
  list(scope: string): Promise<FileCopy[]>;
  /** The address of a whole copy. */
  find(scope: string, file: FileSummary): Promise<string | undefined>;
  readText(scope: string, file: FileSummary, bytes: number): Promise<string>;
  /** Rejects, and keeps nothing, unless all of the file arrives. */
  download(scope: string, file: FileSummary, link: string, signal: AbortSignal): Promise<void>;
  keep(scope: string, file: FileSummary, pieces: Uint8Array<ArrayBuffer>[]): Promise<void>;
  drop(scope: string, id: string): Promise<void>;
  dropAll(scopePrefix: string): Promise<void>;
}
