import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickerAsset } from './types';

const HEIC = /^image\/hei[cf]$/;
const QUALITY = 0.9;

/** Android's library hands over HEIC as it is, and most browsers cannot show that. */
export async function asJpegIfHeic(photo: PickerAsset): Promise<PickerAsset> {
  if (!HEIC.test(photo.mimeType ?? '')) return photo;
  const context = ImageManipulator.manipulate(photo.uri);
  try {
    const image = await context.renderAsync();
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })
      .finally(() => image.release());
    return { uri, name: photo.name?.replace(/(\.hei[cf])?$/i, '.jpg'), mimeType: 'image/jpeg' };
  } catch {
    // Android reads HEIC only from version 9. The photo can still be downloaded.
    return photo;
  } finally {
    context.release();
  }
}
