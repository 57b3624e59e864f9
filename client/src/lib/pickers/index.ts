import { useQuery } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { queryClient } from '@/lib/queries';
import { pickerHost } from './host';
import type { PickedFile } from './picked-file';
import type { PhotoSource } from './types';

const permissionKey = (source: PhotoSource): string[] => ['photo-permission', source];

/** Empty when the person cancels. */
export async function pickDocuments({ multiple = true } = {}): Promise<PickedFile[]> {
  await pickerHost.menuClosed();
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map(pickerHost.describe);
}

export async function pickPhotos(source: PhotoSource): Promise<PickedFile[] | 'refused'> {
  if (!(await pickerHost.askPermission(source))) {
    queryClient.setQueryData(permissionKey(source), true);
    return 'refused';
  }
  await pickerHost.menuClosed();
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ mediaTypes: 'images', quality: 1 })
    : launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        quality: 1,
      }));
  return (assets ?? []).map((asset) => pickerHost.describe({ ...asset, name: asset.fileName }));
}

/** Read again on coming back to the front, which is how the device's settings are left. */
export function usePhotoSource(source: PhotoSource): 'offered' | 'refused' | 'absent' {
  const { data: refused } = useQuery({
    queryKey: permissionKey(source),
    queryFn: () => pickerHost.isRefused(source),
    staleTime: 0,
    meta: { persist: false },
  });
  if (!pickerHost.photoSources.includes(source)) return 'absent';
  return refused ? 'refused' : 'offered';
}
