import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import { QueryState } from '@/components/QueryState';
import { useColors } from '@/constants/theme';
import type { FileSummary } from '@/lib/subjects/files';
import { requireCopy } from '@/lib/subjects/files/copies';
import { declareQuery, TRANSIENT } from '@/lib/sync/queries/declaration';
import { Unreadable } from './Unreadable';

/** On Android the view strips `file://` and opens the rest as a path. On iOS it reads a URL. */
const sourceOf = (uri: string): string => (Platform.OS === 'android' ? decodeURIComponent(uri) : uri);

export function PdfPreview({ file }: { file: FileSummary }): ReactElement {
  const colors = useColors();
  const [broken, setBroken] = useState(false);
  const copy = useQuery({
    ...declareQuery(['file-copy', file.id], TRANSIENT),
    queryFn: ({ signal }) => requireCopy(file, signal),
    gcTime: 0,
  });
  if (broken) return <Unreadable />;
  return (
    <QueryState query={copy}>
      {(uri) => (
        <PdfRendererView
          source={sourceOf(uri)}
          onError={() => setBroken(true)}
          style={[styles.pages, { backgroundColor: colors.inset }]}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
