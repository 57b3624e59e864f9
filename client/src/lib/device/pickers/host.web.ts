import { describeBlob } from './picked-file';
import type { PickerHost } from './types';

/** A browser's own picker needs no permission, and only a phone's or tablet's offers the camera. */
export const pickerHost: PickerHost = {
  photoSources: 'capture' in HTMLInputElement.prototype ? ['library', 'camera'] : ['library'],
  isRefused: async () => false,
  askPermission: async () => true,
  // Safari's picker makes a JPEG by itself, and no other browser can read HEIC.
  viewable: async (photo) => photo,
  describe({ uri, file }) {
    URL.revokeObjectURL(uri);
    return describeBlob(file as File);
  },
};
