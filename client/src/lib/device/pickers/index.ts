import { useQuery } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { withSystemSheet } from '@/lib/helpers/modal-turns';
import { keepData } from '@/lib/sync/queries';
import { declareQuery, TRANSIENT, type DeclaredQuery } from '@/lib/sync/queries/declaration';
import { pickerHost } from './host';
import type { PickedFile } from './picked-file';
import type { PhotoSource } from './types';

const refusalOf = (source: PhotoSource): DeclaredQuery =>
  declareQuery(['photo-permission', source], TRANSIENT);

/** Empty when the person cancels. */
export async function pickDocuments({ multiple = true } = {}): Promise<PickedFile[]> {
  const { assets } = await withSystemSheet(() => getDocumentAsync({ multiple, base64: false }));
  return (assets ?? []).map(pickerHost.describe);
}

export async function pickPhotos(source: PhotoSource): Promise<PickedFile[] | 'refused'> {
  if (!(await pickerHost.askPermission(source))) {
    keepData(refusalOf(source), true);
    return 'refused';
  }
  const { assets } = await withSystemSheet(() =>
    source === 'camera'
      ? launchCameraAsync({ mediaTypes: 'images', quality: 1 })
      : launchImageLibraryAsync({
          mediaTypes: ['images', 'videos'],
          allowsMultipleSelection: true,
          quality: 1,
          // An iPhone otherwise hands over HEIC, which most browsers cannot show.
          preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
        }),
  );
  const photos: PickedFile[] = [];
  // One at a time, since converting holds a whole photo in memory.
  for (const asset of assets ?? [])
    photos.push(pickerHost.describe(await pickerHost.viewable({ ...asset, name: asset.fileName })));
  return photos;
}

/** Read again on coming back to the front, which is how the device's settings are left. */
export function usePhotoSource(source: PhotoSource): 'offered' | 'refused' | 'absent' {
  const { data: refused } = useQuery({
    ...refusalOf(source),
    queryFn: () => pickerHost.isRefused(source),
    staleTime: 0,
  });
  if (!pickerHost.photoSources.includes(source)) return 'absent';
  return refused ? 'refused' : 'offered';
}
