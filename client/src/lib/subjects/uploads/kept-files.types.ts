import type { PickedFile } from '@/lib/device/pickers/picked-file';

/** The app's own copies of files that wait to be uploaded. A key is a path, such as `user/organisation/id`. */
export interface KeptFiles {
  keep(key: string, source: PickedFile['source']): Promise<void>;
  find(key: string): Promise<PickedFile['source'] | undefined>;
  drop(key: string): Promise<void>;
  /** The folder ends with a slash. */
  dropFolder(folder: string): Promise<void>;
}
