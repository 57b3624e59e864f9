import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/QueryState';
import { fileLinkQuery, type FileSummary } from '@/lib/files';

export function PdfPreview({ file }: { file: FileSummary }): ReactElement {
  return (
    <QueryState query={useQuery(fileLinkQuery(file.id))}>
      {(uri) => <iframe title={file.name} src={uri} style={{ flex: 1, border: 0 }} />}
    </QueryState>
  );
}
