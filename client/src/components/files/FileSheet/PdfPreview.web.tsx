import { counted } from '@crew/core/counted';
import { useQuery } from '@tanstack/react-query';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { QueryState } from '@/components/QueryState';
import { Loading } from '@/components/QueryState/Loading';
import { Row } from '@/components/Row';
import { WithCode } from '@/components/WithCode';
import { space } from '@/constants/layout';
import type { FileSummary } from '@/lib/subjects/files';
import { openedFileQuery } from '@/lib/subjects/files/copies';
import { openPdf, pdfCode } from './pdf-js.web';
import { PdfPage } from './PdfPage.web';
import { Unreadable } from './Unreadable';

const CLOSEST_ZOOM = 3;

/** Drawn with PDF.js, since a phone's browser shows no PDF inside a page, or only its first sheet. */
export function PdfPreview({ file }: { file: FileSummary }): ReactElement {
  const address = useQuery(openedFileQuery(file));
  return (
    <QueryState query={address}>
      {(url) => <WithCode code={pdfCode}>{() => <PdfPages url={url} name={file.name} />}</WithCode>}
    </QueryState>
  );
}

function PdfPages({ url, name }: { url: string; name: string }): ReactElement {
  const [pdf, setPdf] = useState<PDFDocumentProxy | 'unreadable'>();
  const [zoom, setZoom] = useState(1);

  useEffect(() => {
    const open = new AbortController();
    openPdf(url, open.signal).then(setPdf, () => open.signal.aborted || setPdf('unreadable'));
    return () => open.abort();
  }, [url]);

  if (!pdf) return <Loading />;
  if (pdf === 'unreadable') return <Unreadable />;
  return (
    <>
      <Row style={styles.tools}>
        <Label variant="meta" style={styles.count}>
          {counted(pdf.numPages, 'page')}
        </Label>
        <IconButton
          icon="zoom-out"
          label="Zoom out"
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          icon="zoom-in"
          label="Zoom in"
          disabled={zoom === CLOSEST_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </Row>
      <div role="document" aria-label={name} tabIndex={0} style={{ flex: '1 1 0', overflow: 'auto' }}>
        <View style={[styles.pages, { width: `${zoom * 100}%` }]}>
          {Array.from({ length: pdf.numPages }, (_, index) => (
            <PdfPage key={index} pdf={pdf} number={index + 1} />
          ))}
        </View>
      </div>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { paddingLeft: space.gutter },
  count: { flex: 1 },
  pages: { gap: space.sm, paddingHorizontal: space.sm, paddingBottom: space.sm },
});
