import { previewKindOf, THUMBNAIL_LIMIT_BYTES } from '@crew/core/files/preview';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { radius, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import type { FileSummary } from '@/lib/subjects/files';
import { thumbnailQuery } from '@/lib/subjects/files/copies';

const ICONS: [RegExp, IconName][] = [
  [/^image\//, 'image'],
  [/^audio\//, 'music'],
  [/^video\//, 'film'],
  [/^text\/|pdf|json|document/, 'file-text'],
  [/zip|compressed|tar$/, 'archive'],
];

interface Props {
  /** Without an id, as before it is uploaded, it gets its type's icon. */
  file: Omit<FileSummary, 'id'> & { id?: string };
  /** 48 px square unless sized here. */
  style?: StyleProp<ViewStyle>;
}

export function hasThumbnail({ mimeType, sizeBytes }: Props['file']): boolean {
  return previewKindOf(mimeType) === 'image' && sizeBytes <= THUMBNAIL_LIMIT_BYTES;
}

/** Decoration beside a file's name: its picture, or an icon for its type. */
export function FileThumbnail({ file, style }: Props): ReactElement {
  const icon = ICONS.find(([type]) => type.test(file.mimeType))?.[1] ?? 'file';
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: useColors().actionTint }, style]}>
      <Icon name={icon} size={22} color="actionText" />
      {file.id !== undefined && hasThumbnail(file) && (
        <Picture key={file.id} file={{ ...file, id: file.id }} />
      )}
    </View>
  );
}

function Picture({ file }: { file: FileSummary }): ReactElement | null {
  const { data: uri } = useQuery(thumbnailQuery(file));
  if (!uri) return null;
  return (
    <Image source={{ uri, cacheKey: file.id }} alt="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: target.normal,
    height: target.normal,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    overflow: 'hidden',
  },
});
