import type { PickerAsset } from '@/lib/device/pickers/types';

interface LentFile extends PickerAsset {
  /** A copy that expo-share-intent's native side made, to delete once the app has its own. */
  spareCopy?: string;
}

/** Reads the value of the module's change event. A link or text has no files. */
export type FilesIn = (value: unknown) => LentFile[];

/** What to ask the module with after a link, or a start without one. Undefined when there is nothing to ask. */
export type RequestFor = (link: string | null) => string | undefined;
