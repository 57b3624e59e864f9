import type { PickedFile } from './picked-file';

export type PhotoSource = 'library' | 'camera';

/** What expo's document and image pickers both give. */
export interface PickerAsset {
  uri: string;
  name?: string | null;
  mimeType?: string;
  file?: File;
}

export interface PickerHost {
  photoSources: PhotoSource[];
  isRefused(source: PhotoSource): Promise<boolean>;
  /** Asks the person only the first time. */
  askPermission(source: PhotoSource): Promise<boolean>;
  describe(asset: PickerAsset): PickedFile;
  /** A photo in a form that every device can show. */
  viewable(photo: PickerAsset): Promise<PickerAsset>;
}

interface FileDrop {
  /** For the view that takes dropped and pasted files. */
  ref?: (view: unknown) => (() => void) | undefined;
  /** Whether files are being dragged over it. */
  hovering: boolean;
}

export type UseFileDrop = (onFiles: (files: PickedFile[]) => void) => FileDrop;
