import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { pickDocuments, pickPhotos, usePhotoSource } from '@/lib/device/pickers';
import type { PickedFile } from '@/lib/device/pickers/picked-file';
import type { PhotoSource } from '@/lib/device/pickers/types';
import { showFailure, showToast } from '@/lib/helpers/overlays';

const PHOTO_SOURCES = {
  library: { label: 'Photo library', icon: 'image', hint: 'To add photos, allow them in Settings' },
  camera: { label: 'Take a photo', icon: 'camera', hint: 'To take a photo, allow the camera in Settings' },
} as const;

interface Props {
  title: string;
  /** Called after the menu has closed, and not when the picker is cancelled. */
  onPicked: (files: PickedFile[]) => unknown;
  onClose: () => void;
}

const openSettings = (): void => void Linking.openSettings();

/** Where a file can come from. Mount it only while open. */
export function AttachMenu({ title, onPicked, onClose }: Props): ReactElement {
  const states = { library: usePhotoSource('library'), camera: usePhotoSource('camera') };

  function deliver(files: PickedFile[]): unknown {
    return files.length > 0 && onPicked(files);
  }

  async function choosePhotos(source: PhotoSource): Promise<unknown> {
    const picked = await pickPhotos(source);
    if (picked !== 'refused') return deliver(picked);
    return showToast(PHOTO_SOURCES[source].hint, { label: 'Open Settings', onPress: openSettings });
  }

  function photoAction(source: PhotoSource): MenuAction | false {
    const { label, icon, hint } = PHOTO_SOURCES[source];
    if (states[source] === 'absent') return false;
    if (states[source] === 'refused') return { label: hint, icon: 'settings', onPress: openSettings };
    return { label, icon, onPress: () => void choosePhotos(source).catch(showFailure) };
  }

  const chooseFiles = (): void => void pickDocuments().then(deliver).catch(showFailure);
  return (
    <ActionMenu
      title={title}
      onClose={onClose}
      actions={[
        { label: 'Choose files', icon: 'folder', onPress: chooseFiles },
        photoAction('library'),
        photoAction('camera'),
      ]}
    />
  );
}
