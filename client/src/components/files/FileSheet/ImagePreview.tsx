import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QueryState } from '@/components/QueryState';
import type { FileSummary } from '@/lib/subjects/files';
import { openedFileQuery } from '@/lib/subjects/files/copies';
import { Unreadable } from './Unreadable';

export function ImagePreview({ file }: { file: FileSummary }): ReactElement {
  const link = useQuery(openedFileQuery(file));
  const [brokenUri, setBrokenUri] = useState<string>();
  return (
    <QueryState query={link}>
      {(uri) =>
        uri === brokenUri ? (
          <Unreadable />
        ) : (
          <Image
            source={{ uri, cacheKey: file.id }}
            accessibilityLabel={file.name}
            contentFit="contain"
            cachePolicy="memory"
            onError={() => setBrokenUri(uri)}
            style={styles.image}
          />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({ image: { flex: 1 } });
