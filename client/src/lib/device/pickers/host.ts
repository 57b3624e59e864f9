import { File } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { UNKNOWN_TYPE } from './picked-file';
import type { PickerHost } from './types';

// iOS dismisses a picker along with the modal that it was presented over.
const MODAL_CLOSING_MS = 300;

export const pickerHost: PickerHost = {
  photoSources: ['library', 'camera'],
  async isRefused(source) {
    const read = source === 'camera' ? getCameraPermissionsAsync : getMediaLibraryPermissionsAsync;
    return (await read()).status === 'denied';
  },
  async askPermission(source) {
    const ask = source === 'camera' ? requestCameraPermissionsAsync : requestMediaLibraryPermissionsAsync;
    return (await ask()).granted;
  },
  menuClosed: () => new Promise((resolve) => setTimeout(resolve, MODAL_CLOSING_MS)),
  describe({ uri, name, mimeType }) {
    const file = new File(uri);
    return { name: name || file.name, mimeType: mimeType || UNKNOWN_TYPE, sizeBytes: file.size, source: uri };
  },
};
