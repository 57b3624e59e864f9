import { TEXT_PREVIEW_BYTES } from '@crew/core/files/preview';
import { formatSize } from '@crew/core/files/size';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Label } from '@/components/Label';
import { QueryState } from '@/components/QueryState';
import { space } from '@/constants/layout';
import type { FileSummary } from '@/lib/subjects/files';
import { fileTextQuery } from '@/lib/subjects/files/copies';

export function TextPreview({ file }: { file: FileSummary }): ReactElement {
  return (
    <QueryState query={useQuery(fileTextQuery(file))}>
      {(text) => (
        <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
          {file.sizeBytes > TEXT_PREVIEW_BYTES && (
            <Banner
              tone="info"
              message={`This is the first ${formatSize(TEXT_PREVIEW_BYTES)} of the file.`}
            />
          )}
          <Label color={text ? 'strong' : 'muted'} selectable>
            {text || 'This file is empty.'}
          </Label>
        </ScrollView>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ page: { gap: space.md, padding: space.gutter } });
