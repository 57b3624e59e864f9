import { File } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { asJpegIfHeic } from './as-jpeg';
import { UNKNOWN_TYPE } from './picked-file';
import type { PickerHost } from './types';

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
  viewable: asJpegIfHeic,
  describe({ uri, name, mimeType }) {
    const file = new File(uri);
    return { name: name || file.name, mimeType: mimeType || UNKNOWN_TYPE, sizeBytes: file.size, source: uri };
  },
};
